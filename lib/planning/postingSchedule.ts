import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isSameDay } from "date-fns/isSameDay";
import { isSameMinute } from "date-fns/isSameMinute";
import { max } from "date-fns/max";
import { roundToNearestHours } from "date-fns/roundToNearestHours";

import { MAX_LEAD_DAYS, validateScheduledAt } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { resolveLocalTime, type TimeOfDay } from "./localTime";
import type { PostingSchedule, PostingTime } from "./records";

export const MAX_POSTING_TIME_COUNT = 8;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** The daily time of a profile without posting times. */
export const DEFAULT_TIME: TimeOfDay = { hours: 9, minutes: 0 };

const QUICK_CHOICE_COUNT = 4;
/** The quick choices of a profile without posting times. */
const COMMON_TIMES = [9, 12, 18].map((hours) => ({ hours, minutes: 0, weekdays: ALL_WEEKDAYS }));

type WeeklyTime = Omit<PostingTime, "id">;

/** What decides the free times of one profile. */
export interface ProfilePlan {
  /** Only those with at least one weekday. */
  postingTimes: readonly WeeklyTime[];
  /** The times of the profile's posts that are not posted yet. */
  occupiedTimes: readonly Date[];
}

export function findPostingSchedule(
  schedules: readonly PostingSchedule[],
  profileId: string,
): PostingSchedule | undefined {
  return schedules.find((schedule) => schedule.profileId === profileId);
}

export function getProfilePlan(
  schedules: readonly PostingSchedule[],
  posts: readonly QueuedPost[],
  profileId: string,
): ProfilePlan {
  const times = findPostingSchedule(schedules, profileId)?.times ?? [];
  return {
    postingTimes: times.filter(({ weekdays }) => weekdays.length > 0),
    occupiedTimes: posts
      .filter((post) => post.profileId === profileId && post.status !== "posted")
      .map((post) => new Date(post.scheduledAt)),
  };
}

/** Sorted and distinct: equal posting times, or two around a DST gap, resolve to one instant. */
function listTimesOnDay(postingTimes: readonly WeeklyTime[], day: Date): Date[] {
  const timestamps = postingTimes
    .filter(({ weekdays }) => weekdays.includes(day.getDay()))
    .map((time) => resolveLocalTime(day, time).getTime());
  return [...new Set(timestamps)].sort((a, b) => a - b).map((timestamp) => new Date(timestamp));
}

/** Without posting times, a day has one time, unless it already has a post. */
function listFreeTimesOnDay({ postingTimes, occupiedTimes }: ProfilePlan, day: Date): Date[] {
  if (postingTimes.length === 0) {
    const hasPost = occupiedTimes.some((time) => isSameDay(time, day));
    return hasPost ? [] : [resolveLocalTime(day, DEFAULT_TIME)];
  }
  return listTimesOnDay(postingTimes, day).filter(
    (time) => !occupiedTimes.some((occupiedTime) => isSameMinute(occupiedTime, time)),
  );
}

/** Returns fewer than `count` times when the range in which posts can be scheduled has no more. */
export function listAvailableTimes(
  plan: ProfilePlan,
  count: number,
  now: Date,
  firstDay: Date = now,
): Date[] {
  // Noon exists on every day, so adding days to it cannot skip or repeat a date.
  const firstNoon = resolveLocalTime(max([now, firstDay]), { hours: 12, minutes: 0 });
  const times: Date[] = [];
  for (let dayOffset = 0; dayOffset <= MAX_LEAD_DAYS && times.length < count; dayOffset += 1) {
    const freeTimes = listFreeTimesOnDay(plan, addDays(firstNoon, dayOffset));
    times.push(...freeTimes.filter((time) => validateScheduledAt(time, now) === null));
  }
  return times.slice(0, count);
}

export function getNextAvailableTime(plan: ProfilePlan, now: Date, firstDay?: Date): Date | null {
  return listAvailableTimes(plan, 1, now, firstDay)[0] ?? null;
}

/** The editor's preselected time: on `day` if one is given and has not passed, else the next free. */
export function getProposedTime(plan: ProfilePlan, now: Date, day: Date | null): Date {
  const nextFullHour = roundToNearestHours(addMinutes(now, 10), { roundingMethod: "ceil" });
  if (day === null || (day < now && !isSameDay(day, now))) {
    return getNextAvailableTime(plan, now) ?? nextFullHour;
  }
  const commonPlan = { ...plan, postingTimes: COMMON_TIMES };
  const timeOnDay = [plan, commonPlan]
    .map((candidatePlan) => getNextAvailableTime(candidatePlan, now, day))
    .find((time) => time !== null && isSameDay(time, day));
  return timeOnDay ?? max([nextFullHour, resolveLocalTime(day, DEFAULT_TIME)]);
}

export function listQuickChoices(plan: ProfilePlan, now: Date): Date[] {
  const postingTimes = plan.postingTimes.length > 0 ? plan.postingTimes : COMMON_TIMES;
  return listAvailableTimes({ ...plan, postingTimes }, QUICK_CHOICE_COUNT, now);
}
