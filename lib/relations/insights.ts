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
import { countDatedRelations, getOldestDate, type SortedRelations } from "./sortedRelations";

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
export function getFollowBackRate({ follows, mutual }: ProfileLists): number | null {
  return follows.count === 0 ? null : mutual.count / follows.count;
}

/** Returns every month from the oldest follower's to that of `captureTime`, oldest first. */
export function countFollowersByMonth(followers: SortedRelations, captureTime: Date): MonthCount[] {
  const oldestSince = getOldestDate(followers);
  if (oldestSince === null) {
    return [];
  }
  const countSince = (date: Date): number => countDatedRelations(followers, getUnixTime(date));
  const start = min([
    max([fromUnixTime(oldestSince), EARLIEST_MONTH]),
    subMonths(captureTime, MIN_MONTH_COUNT - 1),
  ]);
  return eachMonthOfInterval({ start, end: captureTime }).map((month) => ({
    month,
    count: countSince(month) - countSince(addMonths(month, 1)),
  }));
}
