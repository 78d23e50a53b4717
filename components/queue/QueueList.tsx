import { FlashList } from "@shopify/flash-list";
import { isSameDay } from "date-fns/isSameDay";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useBottomInset } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { type AgendaHeader, buildAgenda } from "@/lib/queue/agenda";
import { getPostTime } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { ListHeading } from "./ListHeading";
import { PostRow } from "./PostRow";

function AgendaHeading({
  header: { status, month, postCount },
}: {
  header: AgendaHeader;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatter();
  if (month === null) {
    return <ListHeading tone="warning" title={t("queue.sections.due")} postCount={postCount} />;
  }
  const monthName = formatPattern(month, "LLLL y");
  const title = status === "posted" ? t("queue.sections.posted", { month: monthName }) : monthName;
  return <ListHeading title={title} postCount={postCount} />;
}

function DayLabel({ time, now }: { time: string; now: Date }): ReactNode {
  const { formatPattern } = useFormatter();
  const isToday = isSameDay(time, now);
  return (
    <>
      <Text
        isNumeric
        variant="section"
        tone={isToday ? "accent" : "primary"}
        maxFontSizeMultiplier={1.3}
      >
        {formatPattern(time, "d")}
      </Text>
      <Text
        variant="badge"
        tone={isToday ? "accent" : "tertiary"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        className="uppercase"
      >
        {formatPattern(time, "EEE").slice(0, 3)}
      </Text>
    </>
  );
}

interface QueueListProps {
  posts: readonly QueuedPost[];
  now: Date;
  /** Scrolls with the list, above it. */
  header: ReactElement;
}

export function QueueList({ posts, now, header }: QueueListProps): ReactNode {
  const bottomInset = useBottomInset();
  const items = useMemo(() => buildAgenda(posts, now), [posts, now]);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // By default, a post that becomes due would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: bottomInset + 24 }}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        item.type === "header" ? (
          <AgendaHeading header={item} />
        ) : (
          <View className="flex-row px-gutter">
            <View aria-hidden className="w-11 pt-2">
              {item.isFirstOfDay && <DayLabel time={getPostTime(item.post)} now={now} />}
            </View>
            <View className="flex-1">
              <PostRow post={item.post} status={item.status} />
            </View>
          </View>
        )
      }
    />
  );
}
