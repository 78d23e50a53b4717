import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfWeek } from "date-fns/endOfWeek";
import { startOfWeek } from "date-fns/startOfWeek";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeControl } from "@/components/editor/DateTimeControl";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useShowError } from "@/components/ui/useShowError";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { getDisplayDate, getTimeOfDay } from "@/lib/planning/localTime";
import { ALL_WEEKDAYS } from "@/lib/planning/postingSchedule";
import type { PostingTime } from "@/lib/planning/records";
import {
  removePostingTime,
  setPostingTime,
  togglePostingWeekday,
} from "@/lib/planning/scheduleCommands";
import { useOwnerScope } from "@/lib/storage/ownerScope";

interface WeekdayToggleProps {
  day: Date;
  isSelected: boolean;
  onPress(): void;
}

function WeekdayToggle({ day, isSelected, onPress }: WeekdayToggleProps): ReactNode {
  const { formatPattern } = useFormatter();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatPattern(day, "cccc")}
      feedback="selection"
      className="min-h-11 min-w-11 max-w-14 flex-1 justify-center px-0.5"
      onPress={onPress}
    >
      <View
        className={`min-h-10 items-center justify-center rounded-thumbnail border ${isSelected ? "border-accent-400 bg-accent-500/15" : "border-transparent bg-raised"}`}
      >
        <Text variant="badge" tone={isSelected ? "accent" : "tertiary"} maxFontSizeMultiplier={1.3}>
          {formatPattern(day, "cccccc")}
        </Text>
      </View>
    </Touchable>
  );
}

interface PostingTimeCardProps {
  profileId: string;
  time: PostingTime;
}

/** Saves each change at once. Changes bypass useAction, which would drop a quick second tap. */
export function PostingTimeCard({ profileId, time }: PostingTimeCardProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showError = useShowError();
  const { dateLocale: locale, formatTime } = useFormatter();
  const date = getDisplayDate(time);
  const week = { start: startOfWeek(date, { locale }), end: endOfWeek(date, { locale }) };

  function getFrequencyText(): string {
    const count = time.weekdays.length;
    if (count === 0) {
      return t("planning.times.never");
    }
    return count === ALL_WEEKDAYS.length
      ? t("planning.times.daily")
      : t("planning.times.weekly", { count });
  }

  return (
    <Card role="group" aria-label={formatTime(date)} className="gap-2 p-2.5">
      <View className="flex-row items-center gap-3 pl-0.5">
        <DateTimeControl
          mode="time"
          label={t("editor.time.time")}
          value={date}
          onChange={(value) =>
            setPostingTime(scope, profileId, time.id, getTimeOfDay(value)).catch(showError)
          }
        />
        <Text variant="detail" tone="secondary" className="flex-1">
          {getFrequencyText()}
        </Text>
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={t("planning.times.remove", { time: formatTime(date) })}
          onPress={() => removePostingTime(scope, profileId, time.id).catch(showError)}
        />
      </View>
      <View className="flex-row flex-wrap">
        {eachDayOfInterval(week).map((day) => (
          <WeekdayToggle
            key={day.getDay()}
            day={day}
            isSelected={time.weekdays.includes(day.getDay())}
            onPress={() =>
              togglePostingWeekday(scope, profileId, time.id, day.getDay()).catch(showError)
            }
          />
        ))}
      </View>
    </Card>
  );
}
