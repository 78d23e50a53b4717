import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { GRID_CELL_RATIO, type Point } from "@/lib/queue/grid";
import type { QueuedPost } from "@/lib/queue/records";

import { PostThumbnail } from "./PostThumbnail";

interface DragPreviewProps {
  post: QueuedPost;
  /** Where the drag started, relative to the parent. */
  origin: Point;
  width: number;
  translation: SharedValue<Point>;
}

/** The dragged photo. It is drawn above the list, because a cell cannot overlap later cells. */
export function DragPreview({ post, origin, width, translation }: DragPreviewProps): ReactNode {
  const motionStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    // Smaller than a cell, so that the highlight of the cell beneath stays visible.
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 0.8 }] };
  });
  return (
    <Animated.View
      testID="drag-preview"
      style={[styles.preview, { left: origin.x, top: origin.y, width }, motionStyle]}
    >
      <PostThumbnail post={post} className="flex-1 rounded-thumbnail border-2 border-white" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: "absolute", aspectRatio: GRID_CELL_RATIO, pointerEvents: "none" },
});
