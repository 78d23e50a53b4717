import { getUnixTime } from "date-fns";

import type { PendingAction } from "./records";
import type { Relationship } from "./relationship";
import { type RowSet, withoutHandles, withRows } from "./rowSet";
import { getPersonRows, LIST_NAMES, type ListName, type SnapshotLists } from "./snapshotLists";
import { findRelation } from "./sortedRelations";

/** The five lists of a profile with its pending actions applied. */
export interface ProfileLists extends Record<ListName, RowSet> {
  pendingActionsByHandle: ReadonlyMap<string, PendingAction>;
}

/** `pendingActions` belong to the profile of `snapshotLists`, and have one entry per handle. */
export function applyPendingActions(
  snapshotLists: SnapshotLists,
  pendingActions: readonly PendingAction[],
): ProfileLists {
  const pendingHandles = new Set(pendingActions.map((action) => action.targetHandle));
  const pendingRows = pendingActions.map(({ targetHandle: handle, kind, confirmedAt }) =>
    getPersonRows(
      findRelation(snapshotLists.followedBy.relations, handle),
      kind === "follow" ? { handle, since: getUnixTime(confirmedAt) } : undefined,
    ),
  );
  const lists: ProfileLists = {
    ...snapshotLists,
    pendingActionsByHandle: new Map(pendingActions.map((action) => [action.targetHandle, action])),
  };
  // The owner's actions do not change who follows them.
  for (const listName of LIST_NAMES.filter((name) => name !== "followedBy")) {
    const addedRows = pendingRows.flatMap((rows) => rows[listName] ?? []);
    lists[listName] = withRows(withoutHandles(snapshotLists[listName], pendingHandles), addedRows);
  }
  return lists;
}

export function getRelationship(lists: ProfileLists, handle: string): Relationship {
  const action = lists.pendingActionsByHandle.get(handle);
  const isFollowedInExport = findRelation(lists.follows.relations, handle) !== undefined;
  return {
    isFollower: findRelation(lists.followedBy.relations, handle) !== undefined,
    isFollowed: action ? action.kind === "follow" : isFollowedInExport,
  };
}
