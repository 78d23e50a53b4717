import { UserError } from "@/lib/errors/UserError";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import type { TimeOfDay } from "./localTime";
import {
  ALL_WEEKDAYS,
  DEFAULT_TIME,
  findPostingSchedule,
  MAX_POSTING_TIME_COUNT,
} from "./postingSchedule";
import type { PostingTime } from "./records";

/** One for each possible posting time, so that a new one never repeats an existing hour. */
const SUGGESTED_HOURS = [DEFAULT_TIME.hours, 18, 12, 15, 20, 7, 10, 21];

function updatePostingTimes(
  scope: OwnerScope,
  profileId: string,
  change: (times: readonly PostingTime[]) => PostingTime[],
): Promise<void> {
  return scope.store.updateOptimistically((data) => {
    const schedule = findPostingSchedule(data.postingSchedules, profileId);
    const otherSchedules = data.postingSchedules.filter((other) => other !== schedule);
    const times = change(schedule?.times ?? []);
    return { ...data, postingSchedules: [...otherSchedules, { profileId, times }] };
  });
}

/** Adds a daily time at an hour that the profile does not use yet. */
export function addPostingTime(scope: OwnerScope, profileId: string): Promise<void> {
  return updatePostingTimes(scope, profileId, (times) => {
    if (times.length >= MAX_POSTING_TIME_COUNT) {
      throw new UserError("planning.times.limitReached", { limit: MAX_POSTING_TIME_COUNT });
    }
    const unusedHours = SUGGESTED_HOURS.filter((hours) =>
      times.every((time) => time.hours !== hours),
    );
    const [hours = DEFAULT_TIME.hours] = unusedHours;
    return [...times, { id: scope.services.createId(), hours, minutes: 0, weekdays: ALL_WEEKDAYS }];
  });
}

export function setPostingTime(
  scope: OwnerScope,
  profileId: string,
  timeId: string,
  timeOfDay: TimeOfDay,
): Promise<void> {
  return updatePostingTimes(scope, profileId, (times) =>
    times.map((time) => (time.id === timeId ? { ...time, ...timeOfDay } : time)),
  );
}

export function togglePostingWeekday(
  scope: OwnerScope,
  profileId: string,
  timeId: string,
  weekday: number,
): Promise<void> {
  function toggleWeekday(weekdays: number[]): number[] {
    return weekdays.includes(weekday)
      ? weekdays.filter((other) => other !== weekday)
      : [...weekdays, weekday];
  }
  return updatePostingTimes(scope, profileId, (times) =>
    times.map((time) =>
      time.id === timeId ? { ...time, weekdays: toggleWeekday(time.weekdays) } : time,
    ),
  );
}

export function removePostingTime(
  scope: OwnerScope,
  profileId: string,
  timeId: string,
): Promise<void> {
  return updatePostingTimes(scope, profileId, (times) => times.filter(({ id }) => id !== timeId));
}
