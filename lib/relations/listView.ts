import { getUnixTime, subDays } from "date-fns";

import { normalizeHandle } from "@/lib/profiles/handle";

import type { ProfileLists } from "./profileLists";
import {
  filterRowSet,
  type OrderedRows,
  orderRows,
  ROW_COMPARATORS,
  type RowSet,
  type SortOrder,
  takeRows,
  withoutHandles,
} from "./rowSet";
import type { ListName } from "./snapshotLists";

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
  rows: OrderedRows;
  /** Whether `rows` holds only the newest followers. */
  isLimited: boolean;
  /** The number of rows that match the search but not the filters. */
  hiddenCount: number;
}

export function withoutRecentFollows(rowSet: RowSet, now: Date): RowSet {
  const recentStart = getUnixTime(subDays(now, RECENT_FOLLOW_DAYS));
  return filterRowSet(rowSet, ({ since }) => since === null || since < recentStart);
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
    lists.followedBy.count > RECENT_FOLLOWER_COUNT;
  if (isLimited) {
    const rows = takeRows(orderRows(lists.followedBy, "newest"), RECENT_FOLLOWER_COUNT);
    return { rows: rows.sort(ROW_COMPARATORS[view.order]), isLimited, hiddenCount: 0 };
  }

  const list = lists[view.listName];
  const matches = query === "" ? list : filterRowSet(list, (row) => row.handle.includes(query));
  let visible = matches;
  if (view.listName === "nonFollowers" && view.hidesKept) {
    visible = withoutHandles(visible, keptHandles);
  }
  if (view.listName === "nonFollowers" && view.hidesRecentFollows) {
    visible = withoutRecentFollows(visible, now);
  }
  const hiddenCount = matches.count - visible.count;
  return { rows: orderRows(visible, view.order), isLimited, hiddenCount };
}
