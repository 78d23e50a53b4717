import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/components/ui/tones";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { QueuedPost } from "@/lib/queue/records";

import { ProfileDot } from "./ProfileDot";

/** What fits into a cell of the narrowest phone, next to a plus sign for the rest. */
const MAX_DOT_COUNT = 4;

interface CalendarDayProps {
  day: Date;
  posts: readonly QueuedPost[];
  isSelected: boolean;
  isToday: boolean;
  isOutsideMonth: boolean;
  onSelect(day: Date): void;
}

function getNumberTone({ isSelected, isToday, isOutsideMonth }: CalendarDayProps): Tone {
  if (isSelected) {
    return "inverse";
  }
  if (isToday) {
    return "accent";
  }
  return isOutsideMonth ? "tertiary" : "primary";
}

export function CalendarDay(props: CalendarDayProps): ReactNode {
  const { day, posts, isSelected, isToday, onSelect } = props;
  const { t } = useTranslation();
  const { formatPattern, formatWeekdayDate } = useFormatter();
  const unselectedClass = isToday ? "bg-accent-500/15" : "";

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatWeekdayDate(day)}, ${t("queue.postCount", { count: posts.length })}`}
      feedback="selection"
      className="h-[50px] flex-1 items-center"
      onPress={() => onSelect(day)}
    >
      <View
        className={`size-8 items-center justify-center rounded-full ${isSelected ? "bg-accent-400" : unselectedClass}`}
      >
        <Text isNumeric variant="row" tone={getNumberTone(props)} maxFontSizeMultiplier={1.3}>
          {formatPattern(day, "d")}
        </Text>
      </View>
      <View className="h-2.5 flex-row items-center gap-0.5">
        {posts.slice(0, MAX_DOT_COUNT).map((post) => (
          <ProfileDot key={post.id} profileId={post.profileId} />
        ))}
        {posts.length > MAX_DOT_COUNT && <Icon name="add" size={10} tone="secondary" />}
      </View>
    </Touchable>
  );
}
