import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { SnapshotDiff } from "@/lib/relations/records";
import { findSnapshotDiff } from "@/lib/relations/snapshotRules";
import { useOwnerData } from "@/lib/storage/ownerScope";

/** Longer numbers would crowd out the title on a small phone. */
const MAX_SHOWN_COUNT = 999;

function ChangeCounts({ diff, onPress }: { diff: SnapshotDiff; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { gained, lost } = diff;
  const formatCount = (count: number): string =>
    count > MAX_SHOWN_COUNT ? `${formatNumber(MAX_SHOWN_COUNT)}+` : formatNumber(count);

  const gainedText = `+${formatCount(gained.count)}`;
  const lostText = `−${formatCount(lost.count)}`;
  const description = t("insights.changes.label", {
    gained: formatNumber(gained.count),
    lost: formatNumber(lost.count),
  });

  return (
    <Touchable
      // Voice control finds a button by its visible text, so the name includes it.
      aria-label={`${description} (${gainedText} ${lostText})`}
      onPress={onPress}
      className="h-11 flex-row items-center gap-2 rounded-full border border-white/[0.12] bg-white/[0.07] px-3.5"
    >
      <Text isNumeric variant="label" tone="success" maxFontSizeMultiplier={1.2}>
        {gainedText}
      </Text>
      <Text isNumeric variant="label" tone="warning" maxFontSizeMultiplier={1.2}>
        {lostText}
      </Text>
    </Touchable>
  );
}

export function ListsHeaderActions({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const diff = useOwnerData((data) => findSnapshotDiff(data, profileId));
  const openChanges = (): void => router.navigate(`/changes/${profileId}`);

  return (
    <>
      {diff ? (
        <ChangeCounts diff={diff} onPress={openChanges} />
      ) : (
        <IconButton icon="time-outline" label={t("insights.changes.title")} onPress={openChanges} />
      )}
      <IconButton
        icon="stats-chart"
        label={t("insights.title")}
        onPress={() => router.navigate(`/insights/${profileId}`)}
      />
    </>
  );
}
