import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeControl } from "@/components/editor/DateTimeControl";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { getDisplayDate } from "@/lib/planning/localTime";
import { DEFAULT_TIME } from "@/lib/planning/postingSchedule";
import { MAX_LEAD_DAYS } from "@/lib/queue/postRules";

interface BulkStartFieldProps {
  firstDay: Date;
  now: Date;
  hasPostingTimes: boolean;
  onChange(firstDay: Date): void;
}

export function BulkStartField({
  firstDay,
  now,
  hasPostingTimes,
  onChange,
}: BulkStartFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return (
    <Card className="flex-row items-center gap-3 py-2 pl-3 pr-2">
      <View className="flex-1">
        <Text variant="label">{t("planning.bulk.start")}</Text>
        <Text variant="footnote" tone="tertiary">
          {hasPostingTimes
            ? t("planning.bulk.postingTimes")
            : t("planning.bulk.daily", { time: formatTime(getDisplayDate(DEFAULT_TIME)) })}
        </Text>
      </View>
      <DateTimeControl
        mode="date"
        label={t("planning.bulk.start")}
        value={firstDay}
        minimumDate={startOfDay(now)}
        maximumDate={addDays(now, MAX_LEAD_DAYS)}
        onChange={onChange}
      />
    </Card>
  );
}
