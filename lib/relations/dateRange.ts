import { secondsInDay } from "date-fns/constants";

import { forEachBatch } from "@/lib/async/slicedArrays";
import type { TimeSlicer } from "@/lib/async/timeSlicer";

import type { Relation } from "./relation";

/** Instagram's default range is one year; the rest is a margin. */
export const MAX_PARTIAL_RANGE_SECONDS = 370 * secondsInDay;
/** An HTML export prints its dates in an unknown time zone, so they differ from JSON's by hours. */
export const TIME_ZONE_MARGIN_SECONDS = secondsInDay;

/** In Unix seconds. */
export interface DateRange {
  oldest: number;
  newest: number;
}

/** Resolves to null when no relation has a date. */
export async function getDateRange(
  relations: readonly Relation[],
  slicer: TimeSlicer,
): Promise<DateRange | null> {
  let oldest = Infinity;
  let newest = -Infinity;
  await forEachBatch(relations, slicer, (batch) => {
    for (const { since } of batch) {
      if (since !== null) {
        oldest = since < oldest ? since : oldest;
        newest = since > newest ? since : newest;
      }
    }
  });
  return oldest <= newest ? { oldest, newest } : null;
}

export function joinDateRanges(left: DateRange | null, right: DateRange | null): DateRange | null {
  if (left === null || right === null) {
    return left ?? right;
  }
  return {
    oldest: Math.min(left.oldest, right.oldest),
    newest: Math.max(left.newest, right.newest),
  };
}
