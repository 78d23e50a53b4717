import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

/** No time zone skips or repeats an hour on this day. */
const REFERENCE_DAY = new Date(2025, 0, 15, 12);

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

export function getTimeOfDay(time: Date): TimeOfDay {
  return { hours: time.getHours(), minutes: time.getMinutes() };
}

/**
 * Returns the instant of a wall-clock time on the local date of `day`. A time that DST skips moves
 * forward by the length of the gap, and a time that DST repeats is its first occurrence.
 */
export function resolveLocalTime(day: Date, { hours, minutes }: TimeOfDay): Date {
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes);
}

/** Returns a date that only carries `time`, for a picker or a formatter. */
export function getDisplayDate(time: TimeOfDay): Date {
  return resolveLocalTime(REFERENCE_DAY, time);
}

/** Parses "YYYY-MM-DD" as a local date. Returns null for any other text. */
export function parseLocalDate(text: string): Date | null {
  const day = parse(text, "yyyy-MM-dd", REFERENCE_DAY);
  return isValid(day) ? day : null;
}
