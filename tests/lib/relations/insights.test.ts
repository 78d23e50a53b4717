import { format } from "date-fns";

import { createTimeSlicer } from "@/lib/async/timeSlicer";
import {
  countFollowersByMonth,
  getFollowBackRate,
  getFollowerTrend,
} from "@/lib/relations/insights";
import { sortRelations } from "@/lib/relations/sortedRelations";
import { createRelation, loadLists, openImportedProfile } from "@/tests/support/relations";

const CAPTURE_TIME = new Date("2027-01-13T12:00:00Z");

test.each([
  { following: ["a", "b", "c", "d"], expected: 0.25 },
  { following: [], expected: null },
])("the follow-back rate of $following is $expected", async ({ following, expected }) => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a", "fan"], following });

  expect(getFollowBackRate(await loadLists(scope, profileId))).toBe(expected);
});

describe("countFollowersByMonth", () => {
  async function countByMonth(dates: (string | null)[]) {
    const followers = dates.map((date, index) => createRelation(`user${index}`, date));
    const months = countFollowersByMonth(
      await sortRelations(followers, createTimeSlicer()),
      CAPTURE_TIME,
    );
    return Object.fromEntries(months.map(({ month, count }) => [format(month, "yyyy-MM"), count]));
  }

  test("lists every month up to the export, empty ones included", async () => {
    const actual = await countByMonth([
      "2026-12-20T12:00Z",
      "2026-12-02T12:00Z",
      "2026-07-09T12:00Z",
    ]);

    expect(actual).toEqual({
      "2026-07": 1,
      "2026-08": 0,
      "2026-09": 0,
      "2026-10": 0,
      "2026-11": 0,
      "2026-12": 2,
      "2027-01": 0,
    });
  });

  test("divides months in the phone's time zone", async () => {
    const actual = await countByMonth(["2027-01-01T00:00:00-05:00", "2026-12-31T23:59:59-05:00"]);

    expect(actual).toMatchObject({ "2026-12": 1, "2027-01": 1 });
  });

  test("has no months when no follower has a date", async () => {
    expect(await countByMonth([null])).toEqual({});
  });

  test("starts no earlier than Instagram", async () => {
    expect(Object.keys(await countByMonth(["1970-01-02T00:00Z"]))[0]).toBe("2010-10");
  });
});

describe("getFollowerTrend", () => {
  function createCount(day: number, followerCount: number, hasPartialDateRange = false) {
    const capturedAt = `2027-01-0${day}T12:00:00.000Z`;
    return { profileId: "p", capturedAt, followerCount, followingCount: 0, hasPartialDateRange };
  }

  test.each([
    [12, "more", 2],
    [7, "fewer", 3],
    [10, "same", 0],
  ])("from 10 followers to %d is %s", (followerCount, direction, difference) => {
    const actual = getFollowerTrend([createCount(1, 10), createCount(2, followerCount)]);

    expect(actual).toMatchObject({ direction, difference });
  });

  test("is null after the first import", () => {
    expect(getFollowerTrend([createCount(1, 10)])).toBeNull();
  });

  test("is null when the last import is partial", () => {
    expect(getFollowerTrend([createCount(1, 10), createCount(2, 3, true)])).toBeNull();
  });

  test("skips an earlier partial import and a repeated export", () => {
    const counts = [createCount(1, 10), createCount(2, 3, true), createCount(3, 11)];

    expect(getFollowerTrend([...counts, createCount(3, 11)])?.difference).toBe(1);
  });
});
