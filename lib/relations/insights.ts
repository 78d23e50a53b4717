import {
  addMonths,
  eachMonthOfInterval,
  fromUnixTime,
  getUnixTime,
  max,
  min,
  subMonths,
} from "date-fns";

import type { ProfileLists } from "./profileLists";
import type { ImportCount } from "./records";
import type { Relation } from "./relation";
import { countDatedRelations, countLeadingRelations } from "./sortedRelations";

const MIN_MONTH_COUNT = 6;
/** Instagram opened in October 2010, so an earlier date is an error in the export. */
const EARLIEST_MONTH = new Date(2010, 9);

export interface MonthCount {
  /** The first instant of the month in the phone's time zone. */
  month: Date;
  count: number;
}

export interface FollowerTrend {
  direction: "more" | "fewer" | "same";
  difference: number;
  /** The ISO instant of the earlier count. */
  comparedWith: string;
}

/** Compares the last import with the one before it. A partial date range makes counts too low. */
export function getFollowerTrend(importCounts: readonly ImportCount[]): FollowerTrend | null {
  const current = importCounts.at(-1);
  if (current === undefined || current.hasPartialDateRange) {
    return null;
  }
  const previous = importCounts
    .filter((record) => !record.hasPartialDateRange && record.capturedAt < current.capturedAt)
    .at(-1);
  if (previous === undefined) {
    return null;
  }
  const change = current.followerCount - previous.followerCount;
  return {
    direction: change === 0 ? "same" : change > 0 ? "more" : "fewer",
    difference: Math.abs(change),
    comparedWith: previous.capturedAt,
  };
}

/** The fraction of followed people who follow back, or null when the profile follows nobody. */
export function getFollowBackRate({ counts }: ProfileLists): number | null {
  return counts.follows === 0 ? null : counts.mutual / counts.follows;
}

/** Returns every month from the oldest follower's to that of `captureTime`, oldest first. */
export function countFollowersByMonth(
  newestFirst: readonly Relation[],
  captureTime: Date,
): MonthCount[] {
  const oldestSince = newestFirst[countDatedRelations(newestFirst) - 1]?.since ?? null;
  if (oldestSince === null) {
    return [];
  }
  const countSince = (date: Date): number => {
    const startTime = getUnixTime(date);
    return countLeadingRelations(newestFirst, ({ since }) => since !== null && since >= startTime);
  };
  const start = min([
    max([fromUnixTime(oldestSince), EARLIEST_MONTH]),
    subMonths(captureTime, MIN_MONTH_COUNT - 1),
  ]);
  return eachMonthOfInterval({ start, end: captureTime }).map((month) => ({
    month,
    count: countSince(month) - countSince(addMonths(month, 1)),
  }));
}
