import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { canScheduleOnDay, getDayKey, groupPostsByDay } from "@/lib/queue/calendar";
import { getPostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { CalendarDayPicker } from "./CalendarDayPicker";
import { ListHeading } from "./ListHeading";
import { openEditor } from "./navigation";
import { PostRow } from "./PostRow";

interface QueueCalendarProps {
  posts: readonly QueuedPost[];
  now: Date;
  /** Scrolls with the calendar, above it. */
  header: ReactElement;
}

export function QueueCalendar({ posts, now, header }: QueueCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const bottomInset = useBottomInset();
  const [selectedDay, setSelectedDay] = useState(now);
  const postsByDay = groupPostsByDay(posts);
  const dayPosts = postsByDay.get(getDayKey(selectedDay)) ?? [];

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: bottomInset + 24 }}>
      {header}
      <CalendarDayPicker
        selectedDay={selectedDay}
        now={now}
        postsByDay={postsByDay}
        onSelect={setSelectedDay}
      />
      <ListHeading title={formatWeekdayDate(selectedDay)} postCount={dayPosts.length} />
      <View className="px-gutter">
        {dayPosts.map((post) => (
          <PostRow key={post.id} post={post} status={getPostStatus(post, now)} />
        ))}
      </View>
      {dayPosts.length === 0 && (
        <Text tone="tertiary" className="px-gutter py-6 text-center">
          {t("queue.calendar.emptyDay")}
        </Text>
      )}
      {canScheduleOnDay(selectedDay, now) && (
        <Button
          variant="secondary"
          size="compact"
          icon="add"
          label={t("queue.calendar.add")}
          className="mx-gutter mt-2"
          onPress={() => openEditor({ date: lightFormat(selectedDay, "yyyy-MM-dd") })}
        />
      )}
    </ScrollView>
  );
}
