import { getUnixTime } from "date-fns";

import type { Comparator } from "@/lib/async/slicedArrays";

import type { PendingAction } from "./records";
import type { Relation } from "./relation";
import type { Relationship } from "./relationship";
import { getPersonRows, LIST_NAMES, type ListName, type SnapshotLists } from "./snapshotLists";
import {
  compareByDate,
  compareByName,
  countDatedRelations,
  countLeadingRelations,
  findRelation,
  listByDate,
  type RelationPredicate,
  type SortedRelations,
} from "./sortedRelations";

export const SORT_ORDERS = ["newest", "oldest", "name"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

interface RowEdit {
  row: Relation;
  isRemoval: boolean;
}

/** The five lists of a profile with its pending actions applied. */
export interface ProfileLists {
  counts: Record<ListName, number>;
  /** Rows without a date are last in both date orders. */
  getRows(
    listName: ListName,
    order: SortOrder,
    isIncluded?: RelationPredicate,
  ): readonly Relation[];
  getRelationship(handle: string): Relationship;
  getPendingAction(handle: string): PendingAction | undefined;
}

/** Copies the rows between the edits as whole segments, which is much faster than a filter. */
function applyEdits(
  rows: readonly Relation[],
  edits: readonly RowEdit[],
  compare: Comparator<Relation>,
): readonly Relation[] {
  const segments: Relation[][] = [];
  let startIndex = 0;
  for (const edit of [...edits].sort((left, right) => compare(left.row, right.row))) {
    const editIndex = countLeadingRelations(rows, (row) => compare(row, edit.row) < 0);
    segments.push(rows.slice(startIndex, editIndex), edit.isRemoval ? [] : [edit.row]);
    startIndex = Math.max(startIndex, edit.isRemoval ? editIndex + 1 : editIndex);
  }
  return ([] as Relation[]).concat(...segments, rows.slice(startIndex));
}

export function reverseDatedRows(newestFirst: readonly Relation[]): Relation[] {
  const datedCount = countDatedRelations(newestFirst);
  return newestFirst.slice(0, datedCount).reverse().concat(newestFirst.slice(datedCount));
}

function getEditedRows(
  list: SortedRelations,
  allEdits: readonly RowEdit[],
  order: SortOrder,
  isIncluded?: RelationPredicate,
): readonly Relation[] {
  const edits = isIncluded ? allEdits.filter((edit) => isIncluded(edit.row)) : allEdits;
  if (order === "name") {
    const byName = isIncluded ? list.byName.filter(isIncluded) : list.byName;
    return applyEdits(byName, edits, compareByName);
  }
  const newestFirst = applyEdits(listByDate(list, isIncluded), edits, compareByDate);
  return order === "newest" ? newestFirst : reverseDatedRows(newestFirst);
}

function mapListNames<Value>(getValue: (listName: ListName) => Value): Record<ListName, Value> {
  const entries = LIST_NAMES.map((listName) => [listName, getValue(listName)]);
  return Object.fromEntries(entries) as Record<ListName, Value>;
}

/** `pendingActions` belong to the profile of `snapshotLists`, and have one entry per handle. */
export function applyPendingActions(
  snapshotLists: SnapshotLists,
  pendingActions: readonly PendingAction[],
): ProfileLists {
  const { followedBy, follows } = snapshotLists;
  const actionsByHandle = new Map(pendingActions.map((action) => [action.targetHandle, action]));
  const edits = mapListNames((): RowEdit[] => []);
  const counts = mapListNames((listName) => snapshotLists[listName].byName.length);

  for (const { targetHandle: handle, kind, confirmedAt } of pendingActions) {
    const follower = findRelation(followedBy, handle);
    const following = kind === "follow" ? { handle, since: getUnixTime(confirmedAt) } : undefined;
    const previousRows = getPersonRows(follower, findRelation(follows, handle));
    const currentRows = getPersonRows(follower, following);
    for (const listName of LIST_NAMES) {
      const previousRow = previousRows[listName];
      const currentRow = currentRows[listName];
      if (previousRow !== undefined && previousRow !== currentRow) {
        edits[listName].push({ row: previousRow, isRemoval: true });
        counts[listName] -= 1;
      }
      if (currentRow !== undefined && currentRow !== previousRow) {
        edits[listName].push({ row: currentRow, isRemoval: false });
        counts[listName] += 1;
      }
    }
  }

  return {
    counts,
    getRows: (listName, order, isIncluded) =>
      getEditedRows(snapshotLists[listName], edits[listName], order, isIncluded),
    getRelationship(handle) {
      const action = actionsByHandle.get(handle);
      return {
        isFollower: findRelation(followedBy, handle) !== undefined,
        isFollowed: action ? action.kind === "follow" : findRelation(follows, handle) !== undefined,
      };
    },
    getPendingAction: (handle) => actionsByHandle.get(handle),
  };
}
