import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { countFollowersByMonth } from "@/lib/relations/insights";
import type { ProfileLists } from "@/lib/relations/profileLists";
import type { Snapshot } from "@/lib/relations/records";
import { getCaptureTime } from "@/lib/relations/snapshotRules";
import { countDatedRelations } from "@/lib/relations/sortedRelations";

import { FollowerChart } from "./FollowerChart";

interface MonthChartProps {
  lists: ProfileLists;
  snapshot: Snapshot;
}

export function MonthChart({ lists, snapshot }: MonthChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  const followers = lists.followedBy.relations;
  const undatedCount = followers.byName.length - countDatedRelations(followers);
  const months = countFollowersByMonth(followers, new Date(getCaptureTime(snapshot)));

  if (months.length === 0) {
    return (
      <Section title={t("insights.months.title")}>
        <Text tone="secondary">{t("insights.months.empty")}</Text>
      </Section>
    );
  }
  const bars = months.map(({ month, count }, index) => ({
    name: formatPattern(month, "LLLL yyyy"),
    axisLabel: formatPattern(month, index === 0 || month.getMonth() === 0 ? "LLL'\n'yyyy" : "LLL"),
    followerCount: count,
  }));
  const footnotes = [
    t("insights.months.footnote"),
    ...(undatedCount > 0 ? [t("insights.months.undated", { count: undatedCount })] : []),
  ];
  return (
    <Section title={t("insights.months.title")} footnote={footnotes.join(" ")}>
      <FollowerChart bars={bars} />
    </Section>
  );
}
