import { createSetInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import type { Relation } from "./relation";
import { filterRelations, getOldestDate, type SortedRelations } from "./sortedRelations";

export interface ImportedFollowers {
  followers: SortedRelations;
  hasPartialDateRange: boolean;
}

export interface FollowerDiff {
  gained: SortedRelations;
  lost: SortedRelations;
}

/** The earliest follow date, in Unix seconds, from which the list is known to be complete. */
function getCoverageStart({ followers, hasPartialDateRange }: ImportedFollowers): number {
  return hasPartialDateRange ? (getOldestDate(followers) ?? Infinity) : -Infinity;
}

/** The followers of `source` that `other` lacks although its date range covers them. */
async function findMissingFollowers(
  source: ImportedFollowers,
  other: ImportedFollowers,
  slicer: TimeSlicer,
): Promise<SortedRelations> {
  const coverageStart = getCoverageStart(other);
  const otherHandles = await createSetInSlices(other.followers.byName, slicer, (row) => row.handle);
  const isMissing = ({ handle, since }: Relation): boolean =>
    !otherHandles.has(handle) && (since ?? -Infinity) >= coverageStart;
  return filterRelations(source.followers, slicer, isMissing);
}

export async function diffFollowers(
  previous: ImportedFollowers,
  current: ImportedFollowers,
  slicer: TimeSlicer,
): Promise<FollowerDiff> {
  return {
    gained: await findMissingFollowers(current, previous, slicer),
    lost: await findMissingFollowers(previous, current, slicer),
  };
}
