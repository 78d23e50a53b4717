import type { Locale } from "date-fns";
import { addDays } from "date-fns/addDays";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMonth } from "date-fns/startOfMonth";

import { getPostTime, MAX_LEAD_DAYS, sortPostsByTime } from "./postRules";
import type { QueuedPost } from "./records";

export type CalendarSpan = "week" | "month";

/** Equal for all instants of one local day. */
export function getDayKey(time: Date | string): number {
  return startOfDay(time).getTime();
}

/** By `getDayKey`, each day's posts earliest first. */
export function groupPostsByDay(posts: readonly QueuedPost[]): Map<number, QueuedPost[]> {
  const postsByDay = new Map<number, QueuedPost[]>();
  for (const post of sortPostsByTime(posts)) {
    const key = getDayKey(getPostTime(post));
    postsByDay.set(key, [...(postsByDay.get(key) ?? []), post]);
  }
  return postsByDay;
}

/** Returns the full weeks that cover the week or month of `day`. `locale` sets the first weekday. */
export function listCalendarWeeks(day: Date, span: CalendarSpan, locale: Locale): Date[][] {
  const interval =
    span === "week" ? { start: day, end: day } : { start: startOfMonth(day), end: endOfMonth(day) };
  return eachWeekOfInterval(interval, { locale }).map((firstDay) =>
    Array.from({ length: 7 }, (_, index) => addDays(firstDay, index)),
  );
}

export function canScheduleOnDay(day: Date, now: Date): boolean {
  const key = getDayKey(day);
  return key >= getDayKey(now) && key <= getDayKey(addDays(now, MAX_LEAD_DAYS));
}
