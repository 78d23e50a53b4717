import { getUnixTime, subDays } from "date-fns";

import { normalizeHandle } from "@/lib/profiles/handle";

import { type ProfileLists, reverseDatedRows, type SortOrder } from "./profileLists";
import type { Relation } from "./relation";
import type { ListName } from "./snapshotLists";
import { compareByName } from "./sortedRelations";

export const RECENT_FOLLOWER_COUNT = 100;
export const RECENT_FOLLOW_DAYS = 7;

/** The owner's choices on the Lists screen. */
export interface ListView {
  listName: ListName;
  order: SortOrder;
  /** The search text, as typed. */
  query: string;
  /** Applies to Followed By. */
  showsAllFollowers: boolean;
  /** Applies to Non Followers. */
  hidesKept: boolean;
  /** Applies to Non Followers. */
  hidesRecentFollows: boolean;
}

export const DEFAULT_LIST_OPTIONS: Omit<ListView, "listName"> = {
  order: "newest",
  query: "",
  showsAllFollowers: false,
  hidesKept: false,
  hidesRecentFollows: false,
};

export interface VisibleRows {
  rows: readonly Relation[];
  /** Whether `rows` holds only the newest followers. */
  isLimited: boolean;
  /** The number of rows that match the search but not the filters. */
  hiddenCount: number;
}

export function excludeRecentFollows(rows: readonly Relation[], now: Date): Relation[] {
  const recentStart = getUnixTime(subDays(now, RECENT_FOLLOW_DAYS));
  return rows.filter(({ since }) => since === null || since < recentStart);
}

function selectRecentFollowers(lists: ProfileLists, order: SortOrder): Relation[] {
  const rows = lists.getRows("followedBy", "newest").slice(0, RECENT_FOLLOWER_COUNT);
  if (order === "name") {
    return rows.sort(compareByName);
  }
  return order === "newest" ? rows : reverseDatedRows(rows);
}

export function selectVisibleRows(
  lists: ProfileLists,
  view: ListView,
  keptHandles: ReadonlySet<string>,
  now: Date,
): VisibleRows {
  const query = normalizeHandle(view.query);
  const isLimited =
    view.listName === "followedBy" &&
    query === "" &&
    !view.showsAllFollowers &&
    lists.counts.followedBy > RECENT_FOLLOWER_COUNT;
  if (isLimited) {
    return { rows: selectRecentFollowers(lists, view.order), isLimited, hiddenCount: 0 };
  }

  const isMatch = (row: Relation): boolean => row.handle.includes(query);
  const matches = lists.getRows(view.listName, view.order, query === "" ? undefined : isMatch);
  let rows = matches;
  if (view.listName === "nonFollowers" && view.hidesKept) {
    rows = rows.filter((row) => !keptHandles.has(row.handle));
  }
  if (view.listName === "nonFollowers" && view.hidesRecentFollows) {
    rows = excludeRecentFollows(rows, now);
  }
  return { rows, isLimited, hiddenCount: matches.length - rows.length };
}
