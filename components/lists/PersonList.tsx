import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { useBottomInset } from "@/components/ui/Screen";
import type { Profile } from "@/lib/profiles/records";
import { getRelationship, type ProfileLists } from "@/lib/relations/profileLists";
import type { Relation } from "@/lib/relations/relation";
import { getReviewListName, type Relationship } from "@/lib/relations/relationship";
import { type OrderedRows, takeRows } from "@/lib/relations/rowSet";
import { useListDecisions } from "@/lib/relations/useListDecisions";
import { GUTTER } from "@/lib/theme/metrics";

import { PersonRow, type PersonRowProps } from "./PersonRow";
import { ProfileActionSheet } from "./ProfileActionSheet";

/** FlashList computes a layout for every item of its data, so it gets the rows in pages. */
const PAGE_SIZE = 200;
/** Below this width, in points at the default text size, the handle needs the avatar's space. */
const MIN_WIDTH_WITH_AVATARS = 340;

interface PersonListProps {
  profile: Profile;
  lists: ProfileLists;
  rows: OrderedRows;
  /** The list returns to its first row when this changes. */
  viewKey: string;
  /** In a list of followers, someone who is followed back gets a "Following" button. */
  isFollowerList: boolean;
  dateMessageKey: PersonRowProps["dateMessageKey"];
  header: ReactElement;
  emptyState: ReactElement;
  footer?: ReactElement | false;
}

function getRowKey(row: Relation): string {
  return row.handle;
}

/** People with their action buttons, and the sheet that those open. */
export function PersonList({
  profile,
  lists,
  rows,
  viewKey,
  isFollowerList,
  dateMessageKey,
  header,
  emptyState,
  footer,
}: PersonListProps): ReactNode {
  const bottomInset = useBottomInset();
  const { width, fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Relation>>(null);
  const [selectedHandle, setSelectedHandle] = useState<string | null>(null);
  const [paging, setPaging] = useState({ viewKey, rowCount: PAGE_SIZE });
  if (paging.viewKey !== viewKey) {
    setPaging({ viewKey, rowCount: PAGE_SIZE });
  }
  const pagedRows = useMemo(() => takeRows(rows, paging.rowCount), [rows, paging.rowCount]);
  const decisions = {
    fans: useListDecisions(profile.id, "fans"),
    nonFollowers: useListDecisions(profile.id, "nonFollowers"),
  };

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [viewKey]);

  function getMark(handle: string, relationship: Relationship): PersonRowProps["mark"] {
    const pendingAction = lists.pendingActionsByHandle.get(handle);
    const listName = getReviewListName(relationship);
    if (pendingAction !== undefined || listName === null) {
      return pendingAction?.kind;
    }
    if (decisions[listName].keptHandles.has(handle)) {
      return "kept";
    }
    return decisions[listName].unavailableHandles.has(handle) ? "unavailable" : undefined;
  }

  function renderRow({ item: { handle, since } }: { item: Relation }): ReactElement {
    const relationship = getRelationship(lists, handle);
    const followedAction = isFollowerList ? "following" : "unfollow";
    return (
      <PersonRow
        handle={handle}
        since={since}
        dateMessageKey={dateMessageKey}
        action={relationship.isFollowed ? followedAction : "follow"}
        mark={getMark(handle, relationship)}
        hasAvatar={width / fontScale >= MIN_WIDTH_WITH_AVATARS}
        onSelect={setSelectedHandle}
      />
    );
  }

  return (
    <>
      <FlashList
        ref={list}
        data={pagedRows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer || null}
        // FlashList would otherwise follow the first visible row to its index in the next order.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset + 24 }}
        onEndReachedThreshold={4}
        onEndReached={() => setPaging({ viewKey, rowCount: pagedRows.length + PAGE_SIZE })}
      />
      {selectedHandle !== null && (
        <ProfileActionSheet
          profile={profile}
          handle={selectedHandle}
          relationship={getRelationship(lists, selectedHandle)}
          onClose={() => setSelectedHandle(null)}
        />
      )}
    </>
  );
}
