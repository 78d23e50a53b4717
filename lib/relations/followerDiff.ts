import { createSetInSlices, filterInSlices } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import { type DateRange, TIME_ZONE_MARGIN_SECONDS } from "./dateRange";
import type { Relation } from "./relation";

export interface FollowerDiff {
  gained: readonly Relation[];
  lost: readonly Relation[];
}

/** Resolves to the followers of `source` that `other` lacks. */
export async function findMissingFollowers(
  source: readonly Relation[],
  other: readonly Relation[],
  slicer: TimeSlicer,
): Promise<Relation[]> {
  const otherHandles = await createSetInSlices(other, slicer, (row) => row.handle);
  return filterInSlices(source, slicer, (row) => !otherHandles.has(row.handle));
}

/** Resolves to the followers that an export lacks although its date range covers them. */
export async function selectCoveredFollowers(
  source: { missingFollowers: readonly Relation[]; followerRange: DateRange | null },
  isPartial: boolean,
  slicer: TimeSlicer,
): Promise<readonly Relation[]> {
  if (!isPartial) {
    return source.missingFollowers;
  }
  const coverageStart = (source.followerRange?.oldest ?? Infinity) + TIME_ZONE_MARGIN_SECONDS;
  const isCovered = ({ since }: Relation): boolean => since !== null && since >= coverageStart;
  return filterInSlices(source.missingFollowers, slicer, isCovered);
}
