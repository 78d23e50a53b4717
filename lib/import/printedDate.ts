import type { Month } from "date-fns";

import { EXPORT_LOCALES } from "./exportLocales";
import { normalizeDateWord } from "./monthNames";

/** A date as an HTML export prints it, such as "Aug 01, 2026 3:06 pm". */
export interface PrintedDate {
  monthName: string;
  day: number;
  year: number;
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

/** The field order is the same in every language. Exports before 2024 have a second comma. */
const DATE_PATTERN =
  /^(.{1,20}?)\s+(\d{1,2}),\s+(\d{4})(?:,?\s+(\d{1,2}):(\d{2})(?::\d{2})?(.*))?$/;

function listDayPeriodNames(period: "am" | "pm"): Set<string> {
  return new Set(
    EXPORT_LOCALES.map(({ localize }) =>
      normalizeDateWord(localize.dayPeriod(period, { width: "abbreviated" })),
    ),
  );
}

const AM_NAMES = listDayPeriodNames("am");
const PM_NAMES = listDayPeriodNames("pm");

function convertTo24Hour(hour: number, dayPeriod: string): number {
  const name = normalizeDateWord(dayPeriod);
  if (PM_NAMES.has(name)) {
    return (hour % 12) + 12;
  }
  return AM_NAMES.has(name) ? hour % 12 : hour;
}

export function parsePrintedDate(text: string): PrintedDate | null {
  const [, monthName, day, year, hour = 0, minute = 0, dayPeriod = ""] =
    DATE_PATTERN.exec(text.trim()) ?? [];
  if (monthName === undefined) {
    return null;
  }
  return {
    monthName,
    day: Number(day),
    year: Number(year),
    hour: convertTo24Hour(Number(hour), dayPeriod),
    minute: Number(minute),
  };
}

/**
 * Returns Unix seconds, or null for an unknown month or a day that the month does not have. The
 * export names no time zone, so the printed time is taken as UTC.
 */
export function convertToTimestamp(
  { monthName, day, year, hour, minute }: PrintedDate,
  monthsByName: ReadonlyMap<string, Month>,
): number | null {
  const month = monthsByName.get(monthName);
  if (month === undefined) {
    return null;
  }
  const date = new Date(Date.UTC(year, month, day, hour, minute));
  return date.getUTCDate() === day && date.getUTCFullYear() === year ? date.getTime() / 1000 : null;
}
