import { filterInSlices, sortInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import type { Relation } from "./relation";

/** The same relations in two orders, so that no interaction has to sort a long list. */
export interface SortedRelations {
  byName: readonly Relation[];
  byDate: readonly Relation[];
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

/** Binary search. `isBefore` must be true for a prefix of `relations` and false for the rest. */
export function countLeadingRelations(
  relations: readonly Relation[],
  isBefore: (relation: Relation) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = relations.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(relations[middleIndex] as Relation)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

export function countDatedRelations(byDate: readonly Relation[]): number {
  return countLeadingRelations(byDate, (relation) => relation.since !== null);
}

export function findRelation({ byName }: SortedRelations, handle: string): Relation | undefined {
  const candidate = byName[countLeadingRelations(byName, (relation) => relation.handle < handle)];
  return candidate?.handle === handle ? candidate : undefined;
}

export async function sortRelations(
  relations: readonly Relation[],
  slicer: TimeSlicer,
): Promise<SortedRelations> {
  return {
    byName: await sortInSlices(relations, slicer, compareByName),
    byDate: await sortInSlices(relations, slicer, compareByDate),
  };
}

export async function filterRelations(
  relations: SortedRelations,
  slicer: TimeSlicer,
  isIncluded: (relation: Relation) => boolean,
): Promise<SortedRelations> {
  return {
    byName: await filterInSlices(relations.byName, slicer, isIncluded),
    byDate: await filterInSlices(relations.byDate, slicer, isIncluded),
  };
}
