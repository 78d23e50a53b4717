import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { GRID_CELL_RATIO, type Point } from "@/lib/queue/grid";
import type { PostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { PostThumbnail } from "./PostThumbnail";
import { usePostLabel } from "./usePostLabel";

const LONG_PRESS_MS = 250;
/** After the long press, which keeps the release from also counting as a tap. */
const DRAG_DELAY_MS = LONG_PRESS_MS + 50;

export interface GridCellProps {
  post: QueuedPost;
  status: PostStatus;
  /** The role of the cell in the swap that is in progress. */
  swapRole: "participant" | "unavailable" | null;
  /** Follows the finger on the UI thread during a drag. */
  dragTranslation: SharedValue<Point>;
  onPress(): void;
  onSelect(): void;
  onDragStart(): void;
  onDragMove(translation: Point): void;
  /** `translation` is null when the system cancelled the drag. */
  onDragEnd(translation: Point | null): void;
}

function TimeLabel({ post, status }: Pick<GridCellProps, "post" | "status">): ReactNode {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatter();
  const isDue = status === "due";
  const tone = isDue ? "inverse" : "primary";
  return (
    <View
      className={`absolute bottom-2 left-2 max-w-[88%] flex-row items-center gap-1 rounded-full py-0.5 pl-1.5 pr-2 ${isDue ? "bg-warning" : "bg-black/70"}`}
    >
      <Icon name={isDue ? "notifications" : "time-outline"} size={12} tone={tone} />
      <Text
        variant="badge"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {isDue ? t("queue.status.due") : formatDayMonth(post.scheduledAt)}
      </Text>
    </View>
  );
}

export function GridCell({
  post,
  status,
  swapRole,
  dragTranslation,
  onPress,
  onSelect,
  onDragStart,
  onDragMove,
  onDragEnd,
}: GridCellProps): ReactNode {
  const { t } = useTranslation();
  const isSwappable = status === "scheduled";

  const dragGesture = usePanGesture({
    enabled: isSwappable,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      dragTranslation.set({ x: 0, y: 0 });
      scheduleOnRN(onDragStart);
    },
    onUpdate: ({ translationX: x, translationY: y }) => {
      dragTranslation.set({ x, y });
      scheduleOnRN(onDragMove, { x, y });
    },
    onDeactivate: ({ translationX: x, translationY: y, canceled }) => {
      scheduleOnRN(onDragEnd, canceled ? null : { x, y });
    },
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={{ aspectRatio: GRID_CELL_RATIO }}>
        <Touchable
          aria-label={usePostLabel(post, status)}
          accessibilityActions={isSwappable ? [{ name: "swap", label: t("queue.grid.swap") }] : []}
          onAccessibilityAction={(event) => event.nativeEvent.actionName === "swap" && onSelect()}
          disabled={swapRole === "unavailable"}
          delayLongPress={LONG_PRESS_MS}
          onLongPress={isSwappable ? onSelect : undefined}
          onPress={onPress}
          className="flex-1 p-px"
        >
          <PostThumbnail
            post={post}
            className={`flex-1 ${swapRole === "unavailable" ? "opacity-30" : ""}`}
          />
          {status !== "posted" && <TimeLabel post={post} status={status} />}
          {swapRole === "participant" && (
            <View className="absolute inset-px items-center justify-center border-[3px] border-accent-400 bg-black/40">
              <Icon name="swap-horizontal" size={28} />
            </View>
          )}
        </Touchable>
      </View>
    </GestureDetector>
  );
}
