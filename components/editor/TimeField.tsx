import { addDays } from "date-fns/addDays";
import { isEqual } from "date-fns/isEqual";
import { min } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ErrorText } from "@/components/ui/ErrorText";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { getTimeOfDay, resolveLocalTime } from "@/lib/planning/localTime";
import { MAX_LEAD_DAYS } from "@/lib/queue/postRules";

import { ChipRow } from "./ChipRow";
import { DateTimeControl } from "./DateTimeControl";
import { useDayLabel } from "./useDayLabel";

/** States the resolved time, which differs from the picked one when DST skips that. */
function TimeSummary({ time, now }: { time: Date; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime, formatRelative, formatPattern } = useFormatter();
  const values = { date: formatWeekdayDate(time), time: formatTime(time) };
  const hasClockChange = time.getTimezoneOffset() !== now.getTimezoneOffset();
  return (
    <View>
      <Text variant="detail" tone="tertiary">
        {t("editor.time.summary", { ...values, distance: formatRelative(time, now) })}
      </Text>
      {hasClockChange && (
        <Text variant="detail" tone="tertiary">
          {t("editor.time.clockChange", { offset: formatPattern(time, "O") })}
        </Text>
      )}
    </View>
  );
}

interface TimeFieldProps {
  time: Date;
  now: Date;
  quickChoices: readonly Date[];
  error: string | null;
  onChange(time: Date): void;
}

export function TimeField({ time, now, quickChoices, error, onChange }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const getDayLabel = useDayLabel(now);

  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary">
        {t("editor.time.label")}
      </Text>
      <ChipRow role="radiogroup" label={t("editor.time.quickChoices")}>
        {quickChoices.map((choice) => (
          <Chip
            key={choice.getTime()}
            role="radio"
            label={`${getDayLabel(choice)}, ${formatTime(choice)}`}
            isSelected={isEqual(choice, time)}
            onPress={() => onChange(choice)}
          />
        ))}
      </ChipRow>
      <Card className="min-h-[62px] flex-row items-center gap-2 py-2 pl-3 pr-2">
        <Icon name="alarm-outline" tone={error === null ? "accent" : "danger"} />
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-2">
          <DateTimeControl
            mode="date"
            label={t("editor.time.date")}
            value={time}
            // iOS would display the minimum instead of the date of an overdue post.
            minimumDate={startOfDay(min([now, time]))}
            maximumDate={addDays(now, MAX_LEAD_DAYS)}
            onChange={(day) => onChange(resolveLocalTime(day, getTimeOfDay(time)))}
          />
          <DateTimeControl
            mode="time"
            label={t("editor.time.time")}
            value={time}
            onChange={(value) => onChange(resolveLocalTime(time, getTimeOfDay(value)))}
          />
        </View>
      </Card>
      {error === null ? <TimeSummary time={time} now={now} /> : <ErrorText message={error} />}
    </View>
  );
}
