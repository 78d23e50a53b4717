import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { ptBR } from "date-fns/locale/pt-BR";

import type { Language } from "./languages";

/** date-fns abbreviates a Portuguese weekday to "domingo". Its "short" width is "dom". */
const ptBRWithShortWeekdays: Locale = {
  ...ptBR,
  localize: {
    ...ptBR.localize,
    day: (day, options) =>
      ptBR.localize.day(
        day,
        options?.width === "abbreviated" ? { ...options, width: "short" } : options,
      ),
  },
};

const DATE_LOCALES: Record<Language, Locale> = {
  en: enUS,
  es,
  "pt-BR": ptBRWithShortWeekdays,
  fr,
  de,
};

/** date-fns has no localized pattern for a day and month without the year. */
const DAY_MONTH_PATTERNS: Record<Language, string> = {
  en: "MMM d",
  es: "d MMM",
  "pt-BR": "d 'de' MMM",
  fr: "d MMM",
  de: "d. MMM",
};

/** A Date, an ISO instant or Unix milliseconds. */
type DateInput = Date | string | number;

/** Formats in the app's language and the phone's current time zone. */
export interface Formatter {
  dateLocale: Locale;
  formatNumber(value: number): string;
  /** `fraction` 0.25 gives "25%". */
  formatPercent(fraction: number): string;
  /** "Jan 10, 2027" */
  formatDate(date: DateInput): string;
  /** "Jan 10" */
  formatDayMonth(date: DateInput): string;
  /** "Sun, Jan 10" */
  formatWeekdayDate(date: DateInput): string;
  /** "9:00 AM" or "09:00" */
  formatTime(date: DateInput): string;
  /** "3 days ago" or "in 2 hours" */
  formatRelative(date: DateInput, now: Date): string;
  /** Formats with a date-fns `pattern` whose field order is the same in all languages. */
  formatPattern(date: DateInput, pattern: string): string;
}

function getTimePattern(uses24HourClock: boolean | null): string {
  if (uses24HourClock === null) {
    return "p";
  }
  return uses24HourClock ? "HH:mm" : "h:mm a";
}

export function createFormatter(language: Language, uses24HourClock: boolean | null): Formatter {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, { style: "percent" });
  const formatPattern = (date: DateInput, pattern: string): string =>
    format(date, pattern, { locale });

  return {
    dateLocale: locale,
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatDate: (date) => formatPattern(date, "PP"),
    formatDayMonth: (date) => formatPattern(date, DAY_MONTH_PATTERNS[language]),
    formatWeekdayDate: (date) => formatPattern(date, `EEE, ${DAY_MONTH_PATTERNS[language]}`),
    formatTime: (date) => formatPattern(date, getTimePattern(uses24HourClock)),
    formatRelative: (date, now) => formatDistanceStrict(date, now, { locale, addSuffix: true }),
    formatPattern,
  };
}
