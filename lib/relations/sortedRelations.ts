import { forEachBatch, mapInSlices, sortInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import type { Relation } from "./relation";

export type RelationPredicate = (relation: Relation) => boolean;

/** Relations with both of their orders, so that no interaction has to sort a long list. */
export interface SortedRelations {
  byName: readonly Relation[];
  /** The indexes of `byName`, in the order of `compareByDate`. */
  dateOrder: readonly number[];
}

/** Handles are ASCII, and `localeCompare` is six times slower than `<` on Hermes. */
export function compareByName(left: { handle: string }, right: { handle: string }): number {
  return left.handle < right.handle ? -1 : left.handle > right.handle ? 1 : 0;
}

/** Newest first, then relations without a date. Equal dates are ordered by name. */
export function compareByDate(left: Relation, right: Relation): number {
  if (left.since === right.since) {
    return compareByName(left, right);
  }
  return (right.since ?? -Infinity) - (left.since ?? -Infinity);
}

/** Binary search. `isBefore` must be true for a prefix of `items` and false for the rest. */
function countLeadingItems<Item>(
  items: readonly Item[],
  isBefore: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(items[middleIndex] as Item)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Counts the relations that have a date, or only those from `minSince` on. */
export function countDatedRelations(
  { byName, dateOrder }: SortedRelations,
  minSince = -Infinity,
): number {
  return countLeadingItems(dateOrder, (index) => {
    const since = byName[index]?.since ?? null;
    return since !== null && since >= minSince;
  });
}

export function getOldestDate(relations: SortedRelations): number | null {
  const index = relations.dateOrder[countDatedRelations(relations) - 1];
  return relations.byName[index ?? -1]?.since ?? null;
}

/** Returns the index in `byName`, or -1. */
export function findNameIndex({ byName }: SortedRelations, handle: string): number {
  const index = countLeadingItems(byName, (relation) => relation.handle < handle);
  return byName[index]?.handle === handle ? index : -1;
}

export function findRelation(relations: SortedRelations, handle: string): Relation | undefined {
  return relations.byName[findNameIndex(relations, handle)];
}

export async function sortRelations(
  relations: readonly Relation[],
  slicer: TimeSlicer,
): Promise<SortedRelations> {
  const entries = await mapInSlices(relations, slicer, ({ handle, since }) => ({
    handle,
    since,
    nameIndex: 0,
  }));
  const byName: Relation[] = [];
  await forEachBatch(await sortInSlices(entries, slicer, compareByName), slicer, (batch) => {
    for (const entry of batch) {
      entry.nameIndex = byName.length;
      byName.push({ handle: entry.handle, since: entry.since });
    }
  });
  const entriesByDate = await sortInSlices(entries, slicer, compareByDate);
  return {
    byName,
    dateOrder: await mapInSlices(entriesByDate, slicer, (entry) => entry.nameIndex),
  };
}
