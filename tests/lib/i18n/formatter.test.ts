import { createFormatter } from "@/lib/i18n/formatter";
import { type Language, matchLanguage } from "@/lib/i18n/languages";

/** 9:05 PM on Sunday, January 10, in the tests' time zone, and already January 11 in UTC. */
const INSTANT = "2027-01-11T02:05:00.000Z";

test.each<[Language, string, string]>([
  ["en", "1,234,567", "25%"],
  ["es", "1.234.567", "25\u00a0%"],
  ["pt-BR", "1.234.567", "25%"],
  ["fr", "1\u202f234\u202f567", "25\u00a0%"],
  ["de", "1.234.567", "25\u00a0%"],
])("%s formats numbers as %s and %s", (language, expectedNumber, expectedPercent) => {
  const formatter = createFormatter(language, null);

  expect(formatter.formatNumber(1_234_567)).toBe(expectedNumber);
  expect(formatter.formatPercent(0.25)).toBe(expectedPercent);
});

test.each<[Language, string, string]>([
  ["en", "Jan 10, 2027", "Sun, Jan 10"],
  ["es", "10 ene 2027", "dom, 10 ene"],
  ["pt-BR", "10 jan 2027", "dom, 10 de jan"],
  ["fr", "10 janv. 2027", "dim., 10 janv."],
  ["de", "10. Jan. 2027", "So., 10. Jan."],
])("%s formats the local date as %s and %s", (language, expectedDate, expectedWeekdayDate) => {
  const formatter = createFormatter(language, null);

  expect(formatter.formatDate(INSTANT)).toBe(expectedDate);
  expect(formatter.formatWeekdayDate(INSTANT)).toBe(expectedWeekdayDate);
});

test.each<[Language, boolean | null, string]>([
  ["en", null, "9:05 PM"],
  ["de", null, "21:05"],
  ["en", true, "21:05"],
  ["fr", false, "9:05 PM"],
])("%s with uses24HourClock %s formats the time as %s", (language, uses24HourClock, expected) => {
  expect(createFormatter(language, uses24HourClock).formatTime(INSTANT)).toBe(expected);
});

test.each<[Language, string]>([
  ["en", "3 days ago"],
  ["de", "vor 3 Tagen"],
])("%s formats a past time as %s", (language, expected) => {
  const now = new Date("2027-01-14T02:05:00.000Z");

  expect(createFormatter(language, null).formatRelative(INSTANT, now)).toBe(expected);
});

test.each([
  [["de-AT", "en-US"], "de"],
  [["pt-PT"], "pt-BR"],
  [["ja-JP", "fr-CA"], "fr"],
  [["ja-JP"], "en"],
  [[], "en"],
])("the phone languages %j select %s", (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
