import { add } from "date-fns/add";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMonth } from "date-fns/isSameMonth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { type CalendarSpan, getDayKey, listCalendarWeeks } from "@/lib/queue/calendar";
import type { QueuedPost } from "@/lib/queue/records";

import { CalendarDay } from "./CalendarDay";

interface CalendarDayPickerProps {
  selectedDay: Date;
  now: Date;
  postsByDay: ReadonlyMap<number, readonly QueuedPost[]>;
  onSelect(day: Date): void;
}

/** The week of `selectedDay`, which expands to its month. */
export function CalendarDayPicker({
  selectedDay,
  now,
  postsByDay,
  onSelect,
}: CalendarDayPickerProps): ReactNode {
  const { t } = useTranslation();
  const { dateLocale, formatPattern } = useFormatter();
  const [span, setSpan] = useState<CalendarSpan>("week");
  const isMonth = span === "month";
  const weeks = listCalendarWeeks(selectedDay, span, dateLocale);
  const monthName = formatPattern(selectedDay, "LLLL y");

  function moveSelection(spanCount: number): void {
    onSelect(add(selectedDay, isMonth ? { months: spanCount } : { weeks: spanCount }));
  }

  return (
    <View className="px-1.5 pt-1">
      <View className="flex-row items-center pl-3.5">
        <Touchable
          aria-expanded={isMonth}
          aria-label={`${monthName}, ${t(`queue.calendar.${span}.toggle`)}`}
          className="min-h-11 flex-1 flex-row items-center gap-1.5"
          onPress={() => setSpan(isMonth ? "week" : "month")}
        >
          <Text variant="row" numberOfLines={1} className="shrink capitalize">
            {monthName}
          </Text>
          <Icon name={isMonth ? "chevron-up" : "chevron-down"} size={16} tone="accent" />
        </Touchable>
        {!isSameDay(selectedDay, now) && (
          <Button
            variant="link"
            size="compact"
            label={t("queue.today")}
            onPress={() => onSelect(now)}
          />
        )}
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t(`queue.calendar.${span}.previous`)}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t(`queue.calendar.${span}.next`)}
          onPress={() => moveSelection(1)}
        />
      </View>
      <View aria-hidden className="mb-1.5 flex-row">
        {weeks[0]?.map((day) => (
          <Text
            key={day.getDay()}
            variant="footnote"
            tone="tertiary"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center capitalize"
          >
            {formatPattern(day, "EEE").slice(0, 3)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={monthName}>
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {days.map((day) => (
              <CalendarDay
                key={getDayKey(day)}
                day={day}
                posts={postsByDay.get(getDayKey(day)) ?? []}
                isSelected={isSameDay(day, selectedDay)}
                isToday={isSameDay(day, now)}
                isOutsideMonth={isMonth && !isSameMonth(day, selectedDay)}
                onSelect={onSelect}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
