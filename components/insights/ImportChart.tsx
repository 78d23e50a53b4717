import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { ImportCount } from "@/lib/relations/records";

import { FollowerChart } from "./FollowerChart";

export function ImportChart({ importCounts }: { importCounts: readonly ImportCount[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth } = useFormatter();
  const bars = [...importCounts]
    .sort((left, right) => Date.parse(left.capturedAt) - Date.parse(right.capturedAt))
    .map(({ capturedAt, followerCount, hasPartialDateRange }) => {
      const date = formatDate(capturedAt);
      return {
        name: hasPartialDateRange ? t("insights.imports.partial", { date }) : date,
        axisLabel: formatDayMonth(capturedAt),
        followerCount,
      };
    });

  return (
    <Section
      title={t("insights.imports.title")}
      footnote={bars.length === 1 ? t("insights.imports.first") : undefined}
    >
      <FollowerChart bars={bars} />
    </Section>
  );
}
