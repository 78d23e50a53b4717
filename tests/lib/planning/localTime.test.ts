import { parseLocalDate, resolveLocalTime } from "@/lib/planning/localTime";

test("a time that DST skips moves forward by the gap", () => {
  const actual = resolveLocalTime(new Date("2027-03-14T12:00"), { hours: 2, minutes: 30 });

  expect(actual).toEqual(new Date("2027-03-14T03:30-04:00"));
});

test("a time that DST repeats is its first occurrence", () => {
  const actual = resolveLocalTime(new Date("2027-11-07T12:00"), { hours: 1, minutes: 30 });

  expect(actual).toEqual(new Date("2027-11-07T01:30-04:00"));
});

test("a date parameter is a local date, not a UTC one", () => {
  expect(parseLocalDate("2027-01-20")).toEqual(new Date("2027-01-20T00:00-05:00"));
});

test.each(["", "tomorrow", "2027-02-30"])("%j is not a date", (text) => {
  expect(parseLocalDate(text)).toBeNull();
});
