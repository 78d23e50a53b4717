import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { useBottomInset } from "@/components/ui/Screen";
import {
  getCellOrigin,
  getDropIndex,
  GRID_COLUMN_COUNT,
  type Point,
  sortPostsForGrid,
} from "@/lib/queue/grid";
import { filterPostsByStatus, getPostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";
import { useServices } from "@/lib/services/ServicesContext";

import { DragPreview } from "./DragPreview";
import { GridCell, type GridCellProps } from "./GridCell";
import { GridHint } from "./GridHint";
import { openPost } from "./navigation";
import { useSwapPosts } from "./useSwapPosts";

/**
 * One profile's posts as Instagram will show them. Holding a scheduled post selects it; dropping
 * it on another, or tapping another, swaps their times.
 */
export function QueueGrid({ posts, now }: { posts: readonly QueuedPost[]; now: Date }): ReactNode {
  const { haptics } = useServices();
  const bottomInset = useBottomInset();
  const cellWidth = useWindowDimensions().width / GRID_COLUMN_COUNT;
  const swapPosts = useSwapPosts();
  const list = useRef<FlashListRef<QueuedPost>>(null);
  const dragTranslation = useSharedValue<Point>({ x: 0, y: 0 });
  const [sourceId, setSourceId] = useState<string | null>(null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const [dragOrigin, setDragOrigin] = useState<Point | null>(null);

  const sortedPosts = useMemo(() => sortPostsForGrid(posts), [posts]);
  const scheduledPosts = useMemo(() => filterPostsByStatus(posts, "scheduled", now), [posts, now]);
  const source = scheduledPosts.find((post) => post.id === sourceId);

  function findDropTarget(index: number, translation: Point): QueuedPost | undefined {
    const dropIndex = getDropIndex(index, translation, cellWidth);
    return scheduledPosts.find((post) => dropIndex !== null && post === sortedPosts[dropIndex]);
  }

  function finishSwap(first: QueuedPost, second: QueuedPost | undefined): void {
    setSourceId(null);
    if (second !== undefined && second !== first) {
      swapPosts(first.id, second.id);
    }
  }

  function startDrag(post: QueuedPost, index: number): void {
    haptics.playFeedback("selection");
    const { x, y } = getCellOrigin(index, cellWidth);
    setSourceId(post.id);
    setDragOrigin({ x, y: y - (list.current?.getAbsoluteLastScrollOffset() ?? 0) });
  }

  function endDrag(post: QueuedPost, target: QueuedPost | undefined): void {
    setDragOrigin(null);
    setTargetId(null);
    // A post released on its own cell stays selected, so the owner can scroll to a distant target.
    if (target !== post) {
      finishSwap(post, target);
    }
  }

  function getSwapRole(post: QueuedPost): GridCellProps["swapRole"] {
    if (source === undefined) {
      return null;
    }
    if (post === source || post.id === targetId) {
      return "participant";
    }
    return scheduledPosts.includes(post) ? null : "unavailable";
  }

  return (
    <>
      <GridHint
        canSwap={scheduledPosts.length > 1}
        isChoosingTarget={source !== undefined}
        onCancel={() => setSourceId(null)}
      />
      <View className="flex-1">
        <FlashList
          ref={list}
          data={sortedPosts}
          numColumns={GRID_COLUMN_COUNT}
          keyExtractor={(post) => post.id}
          // By default, the list would scroll along with the first visible post when it is swapped.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomInset }}
          renderItem={({ item: post, index }) => (
            <GridCell
              post={post}
              status={getPostStatus(post, now)}
              swapRole={getSwapRole(post)}
              dragTranslation={dragTranslation}
              onPress={() => (source ? finishSwap(source, post) : openPost(post.id))}
              onSelect={() => setSourceId(post.id)}
              onDragStart={() => startDrag(post, index)}
              onDragMove={(translation) =>
                setTargetId(findDropTarget(index, translation)?.id ?? null)
              }
              onDragEnd={(translation) =>
                endDrag(post, translation ? findDropTarget(index, translation) : undefined)
              }
            />
          )}
        />
        {source && dragOrigin && (
          <DragPreview
            post={source}
            origin={dragOrigin}
            width={cellWidth}
            translation={dragTranslation}
          />
        )}
      </View>
    </>
  );
}
