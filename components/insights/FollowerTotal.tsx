import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { getFollowerTrend } from "@/lib/relations/insights";
import type { ImportCount } from "@/lib/relations/records";

interface FollowerTotalProps {
  total: number;
  importCounts: readonly ImportCount[];
}

export function FollowerTotal({ total, importCounts }: FollowerTotalProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatter();
  const trend = getFollowerTrend(importCounts);

  return (
    <View>
      <Text variant="label" tone="secondary">
        {t("insights.followers")}
      </Text>
      <Text isNumeric variant="total">
        {formatNumber(total)}
      </Text>
      {trend && (
        <Text tone="accent">
          {t(`insights.trend.${trend.direction}`, {
            difference: formatNumber(trend.difference),
            date: formatDate(trend.comparedWith),
          })}
        </Text>
      )}
    </View>
  );
}
