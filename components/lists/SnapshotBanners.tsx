import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Snapshot } from "@/lib/relations/records";
import { getCaptureTime, isSnapshotStale } from "@/lib/relations/snapshotRules";

import { openImport } from "./SnapshotStates";

/** Warns about the reasons why the lists of `snapshot` can be wrong. */
export function SnapshotBanners({ snapshot, now }: { snapshot: Snapshot; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isStale = isSnapshotStale(snapshot, now);
  const action = { label: t("lists.importAgain"), onPress: () => openImport(snapshot.profileId) };

  if (!isStale && !snapshot.hasPartialDateRange) {
    return null;
  }
  return (
    <View className="mt-3 gap-2.5">
      {snapshot.hasPartialDateRange && (
        <Banner
          tone="warning"
          title={t("lists.partialRange.title")}
          message={t("lists.partialRange.message")}
          action={isStale ? undefined : action}
        />
      )}
      {isStale && (
        <Banner
          tone="warning"
          icon="time"
          title={t("lists.stale.title")}
          message={t("lists.stale.message", { date: formatDate(getCaptureTime(snapshot)) })}
          action={action}
        />
      )}
    </View>
  );
}
