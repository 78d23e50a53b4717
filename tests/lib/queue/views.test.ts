import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";

import { buildAgenda } from "@/lib/queue/agenda";
import {
  canScheduleOnDay,
  getDayKey,
  groupPostsByDay,
  listCalendarWeeks,
} from "@/lib/queue/calendar";
import { getDropIndex, sortPostsForGrid } from "@/lib/queue/grid";
import type { QueuedPost } from "@/lib/queue/records";
import { START_TIME } from "@/tests/support/reminders";

/** The times are local. */
function createPost(id: string, scheduledAt: string, postedAt?: string) {
  return {
    id,
    scheduledAt: new Date(scheduledAt).toISOString(),
    status: postedAt ? "posted" : "scheduled",
    postedAt: postedAt ? new Date(postedAt).toISOString() : null,
  } as QueuedPost;
}

const POSTS = [
  createPost("february", "2027-02-01T09:00"),
  createPost("postedInDecember", "2026-12-30T09:00", "2026-12-30T09:05"),
  createPost("lateEvening", "2027-01-31T23:30"),
  createPost("due", "2027-01-11T09:00"),
  createPost("postedEarly", "2027-03-01T09:00", "2027-01-12T09:00"),
  createPost("morning", "2027-01-31T09:00"),
];

describe("buildAgenda", () => {
  const items = buildAgenda(POSTS, START_TIME);

  test("lists due posts, then scheduled posts by month, then the history newest first", () => {
    const actual = items.map((item) =>
      item.type === "header" ? `${item.postCount} ${item.status}` : item.post.id,
    );

    expect(actual).toEqual([
      "1 due",
      "due",
      "2 scheduled",
      "morning",
      "lateEvening",
      "1 scheduled",
      "february",
      "1 posted",
      "postedEarly",
      "1 posted",
      "postedInDecember",
    ]);
  });

  test("labels only the first post of a local day", () => {
    const actual = items.filter((item) => item.type === "post" && !item.isFirstOfDay);

    expect(actual).toMatchObject([{ key: "lateEvening" }]);
  });
});

describe("calendar", () => {
  test("groups posts by local day, earliest first", () => {
    const actual = groupPostsByDay(POSTS).get(getDayKey(new Date(2027, 0, 31)));

    expect(actual).toMatchObject([{ id: "morning" }, { id: "lateEvening" }]);
  });

  test("shows a posted post on the day it was posted", () => {
    const actual = groupPostsByDay(POSTS).get(getDayKey(new Date(2027, 0, 12)));

    expect(actual).toMatchObject([{ id: "postedEarly" }]);
  });

  test.each([
    [enUS.code, enUS, [10, 11, 12, 13, 14, 15, 16]],
    [de.code, de, [11, 12, 13, 14, 15, 16, 17]],
  ])("starts a week on the first weekday of %s", (_code, locale, expected) => {
    const actual = listCalendarWeeks(START_TIME, "week", locale).flat();

    expect(actual.map((day) => day.getDate())).toEqual(expected);
  });

  test("covers a month with full weeks", () => {
    const actual = listCalendarWeeks(START_TIME, "month", enUS).flat();

    expect([actual[0], actual.at(-1)]).toEqual([new Date(2026, 11, 27), new Date(2027, 1, 6)]);
  });

  test.each([
    ["2027-01-12T23:59", false],
    ["2027-01-13T00:00", true],
    ["2028-01-13T00:00", true],
    ["2028-01-14T00:00", false],
  ])("canScheduleOnDay(%s) is %s", (day, expected) => {
    expect(canScheduleOnDay(new Date(day), START_TIME)).toBe(expected);
  });
});

describe("grid", () => {
  test("puts a due post above the history, although its time is earlier", () => {
    const actual = sortPostsForGrid(POSTS).map((post) => post.id);

    expect(actual).toEqual([
      "february",
      "lateEvening",
      "morning",
      "due",
      "postedEarly",
      "postedInDecember",
    ]);
  });

  // Cells are 120 wide and 160 high, and the drag starts in the middle of the second row.
  test.each([
    [{ x: 59, y: 79 }, 4],
    [{ x: 61, y: 0 }, 5],
    [{ x: -120, y: 81 }, 6],
    [{ x: 0, y: -160 }, 1],
    [{ x: 181, y: 0 }, null],
    [{ x: -181, y: 0 }, null],
    [{ x: 0, y: -241 }, null],
  ])("a drag by %j ends on index %s", (translation, expected) => {
    expect(getDropIndex(4, translation, 120)).toBe(expected);
  });
});
