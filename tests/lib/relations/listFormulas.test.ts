import * as fc from "fast-check";

import { getRelationship } from "@/lib/relations/profileLists";
import type { Relation } from "@/lib/relations/relation";
import { filterRowSet, orderRows, SORT_ORDERS } from "@/lib/relations/rowSet";
import { LIST_NAMES } from "@/lib/relations/snapshotLists";
import {
  confirmAction,
  createRelation,
  getHandles,
  getRows,
  loadLists,
  openImportedProfile,
} from "@/tests/support/relations";

const PARAMETERS = { seed: 20270110, numRuns: 150 };
const CONFIRMED_AT = 1_700_000_002;

// Few distinct handles and dates, so that overlaps and ties are common.
const handleArbitrary = fc.string({
  unit: fc.constantFrom(..."ab._1"),
  minLength: 1,
  maxLength: 2,
});
const relationsArbitrary = fc.uniqueArray(
  fc.record({
    handle: handleArbitrary,
    since: fc.option(fc.integer({ min: CONFIRMED_AT - 3, max: CONFIRMED_AT + 3 })),
  }),
  { selector: (relation) => relation.handle, maxLength: 25, size: "max" },
);
const scenarioArbitrary = fc.record({
  followers: relationsArbitrary,
  following: relationsArbitrary,
  actions: fc.array(
    fc.record({ handle: handleArbitrary, kind: fc.constantFrom("follow", "unfollow") }),
    { maxLength: 15, size: "max" },
  ),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The specification's formulas, on plain maps from handle to date. */
function computeExpectedLists(scenario: Scenario) {
  const followers = new Map(scenario.followers.map(({ handle, since }) => [handle, since]));
  const following = new Map(scenario.following.map(({ handle, since }) => [handle, since]));
  for (const { handle, kind } of scenario.actions) {
    if (kind === "follow") {
      following.set(handle, CONFIRMED_AT);
    } else {
      following.delete(handle);
    }
  }
  const followedBy = [...followers].map(([handle, since]) => ({ handle, since }));
  const follows = [...following].map(([handle, since]) => ({ handle, since }));
  return {
    fans: followedBy.filter(({ handle }) => !following.has(handle)),
    nonFollowers: follows.filter(({ handle }) => !followers.has(handle)),
    mutual: follows
      .filter(({ handle }) => followers.has(handle))
      .map(({ handle, since }) => ({
        handle,
        since: Math.max(since ?? 0, followers.get(handle) ?? 0) || null,
      })),
    follows,
    followedBy,
  };
}

async function computeActualLists(scenario: Scenario) {
  const { scope, profileId } = await openImportedProfile({
    followers: scenario.followers,
    following: scenario.following,
  });
  scope.services.clock.now = () => new Date(CONFIRMED_AT * 1000);
  for (const { handle, kind } of scenario.actions) {
    await confirmAction(scope, profileId, kind, handle);
  }
  return loadLists(scope, profileId);
}

function sortByName(rows: readonly Relation[]) {
  return [...rows].sort((left, right) => (left.handle < right.handle ? -1 : 1));
}

function assertForEachScenario(
  check: (
    actual: Awaited<ReturnType<typeof computeActualLists>>,
    expected: ReturnType<typeof computeExpectedLists>,
  ) => void,
) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    check(await computeActualLists(scenario), computeExpectedLists(scenario)),
  );
  return fc.assert(property, PARAMETERS);
}

test("each list has the rows and dates of the set formulas, in every order", () =>
  assertForEachScenario((actual, expected) => {
    for (const listName of LIST_NAMES) {
      for (const order of SORT_ORDERS) {
        expect(sortByName(getRows(actual, listName, order))).toEqual(
          sortByName(expected[listName]),
        );
      }
    }
  }));

test("each count is the size of the formula's set", () =>
  assertForEachScenario((actual, expected) => {
    for (const listName of LIST_NAMES) {
      expect(actual[listName].count).toBe(expected[listName].length);
    }
  }));

test("the name order is alphabetical", () =>
  assertForEachScenario((actual, expected) => {
    for (const listName of LIST_NAMES) {
      expect(getRows(actual, listName, "name")).toEqual(sortByName(expected[listName]));
    }
  }));

test.each([
  ["newest", -1],
  ["oldest", 1],
] as const)("the %s order sorts by date and puts rows without a date last", (order, direction) =>
  assertForEachScenario((actual) => {
    for (const listName of LIST_NAMES) {
      const dates = getRows(actual, listName, order).map((row) => row.since);
      const knownDates = dates.filter((date) => date !== null);
      expect(dates).toEqual([
        ...knownDates.sort((left, right) => (left - right) * direction),
        ...dates.filter((date) => date === null),
      ]);
    }
  }),
);

test("a filtered list has the matching rows of the whole list, and their count", () =>
  assertForEachScenario((actual) => {
    const isIncluded = (row: Relation) => row.handle.includes("a");
    for (const listName of LIST_NAMES) {
      const rows = orderRows(filterRowSet(actual[listName], isIncluded), "newest");
      const expectedRows = getRows(actual, listName, "newest").filter(isIncluded);
      expect([rows.length, ...rows]).toEqual([expectedRows.length, ...expectedRows]);
    }
  }));

test("a person's relationship agrees with the lists", () =>
  assertForEachScenario((actual, expected) => {
    for (const { handle } of [...expected.followedBy, ...expected.follows]) {
      expect(getRelationship(actual, handle)).toEqual({
        isFollower: getHandles(expected.followedBy).includes(handle),
        isFollowed: getHandles(expected.follows).includes(handle),
      });
    }
  }));

test("a mutual row has the later of its two dates", async () => {
  const laterFollow = createRelation("ada", "2026-05-01T00:00:00Z");
  const { scope, profileId } = await openImportedProfile({
    followers: [createRelation("ada", "2024-01-01T00:00:00Z")],
    following: [laterFollow],
  });

  expect(getRows(await loadLists(scope, profileId), "mutual", "newest")).toEqual([laterFollow]);
});
