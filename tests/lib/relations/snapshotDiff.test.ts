import { createTimeSlicer } from "@/lib/async/timeSlicer";
import type { StoredList } from "@/lib/relations/records";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { findSnapshotDiff } from "@/lib/relations/snapshotRules";
import { readStoredList } from "@/lib/relations/storedList";
import {
  createExport,
  createRelation,
  type ExportInput,
  getHandles,
  openImportedProfile,
} from "@/tests/support/relations";

const JANUARY = "2027-01-10T12:00:00.000Z";
const FEBRUARY = "2027-02-10T12:00:00.000Z";

const OLD = createRelation("old", "2020-01-01T00:00:00Z");
const UNDATED = createRelation("undated", null);
const RANGE_START = createRelation("range.start", "2026-02-01T00:00:00Z");
const RECENT = createRelation("recent", "2026-08-01T00:00:00Z");

/** Imports each export in turn, and resolves to the stored changes. */
async function getChanges(firstExport: ExportInput, ...laterExports: ExportInput[]) {
  const { scope, profileId } = await openImportedProfile(firstExport);
  for (const input of laterExports) {
    await saveSnapshot(scope, profileId, createExport(input));
  }
  const diff = findSnapshotDiff(scope.store.getState(), profileId);
  const readHandles = async (list: StoredList) =>
    getHandles((await readStoredList(scope.store.readBlob, list, createTimeSlicer())).byName);
  return diff && { gained: await readHandles(diff.gained), lost: await readHandles(diff.lost) };
}

test("the first import has no changes", async () => {
  expect(await getChanges({ followers: ["a"] })).toBeUndefined();
});

test("a later import records new and lost followers", async () => {
  const actual = await getChanges({ followers: ["a", "b"] }, { followers: ["b", "c"] });

  expect(actual).toEqual({ gained: ["c"], lost: ["a"] });
});

test("complete exports report the loss of a follower without a date", async () => {
  expect(await getChanges({ followers: [UNDATED] }, {})).toEqual({ gained: [], lost: ["undated"] });
});

test.each([null, FEBRUARY])(
  "importing the same export again keeps the changes (export date %s)",
  async (exportedAt) => {
    const secondExport = { followers: ["b"], exportedAt };

    const actual = await getChanges({ followers: ["a"] }, secondExport, secondExport);

    expect(actual).toEqual({ gained: ["b"], lost: ["a"] });
  },
);

test("a newer export with the same followers has no changes", async () => {
  const actual = await getChanges(
    { followers: ["a"] },
    { followers: ["b"], exportedAt: JANUARY },
    { followers: ["b"], exportedAt: FEBRUARY },
  );

  expect(actual).toEqual({ gained: [], lost: [] });
});

test("an older export is not compared with a newer one", async () => {
  const actual = await getChanges(
    { followers: ["a", "b"], exportedAt: FEBRUARY },
    { followers: ["a"], exportedAt: JANUARY },
  );

  expect(actual).toBeUndefined();
});

test("a partial export reports losses only inside its date range", async () => {
  const actual = await getChanges(
    { followers: [OLD, UNDATED, RANGE_START, RECENT] },
    { followers: [RANGE_START], hasPartialDateRange: true },
  );

  expect(actual?.lost).toEqual(["recent"]);
});

test("followers from before a partial export's range are not new in the next one", async () => {
  const actual = await getChanges(
    { followers: [RANGE_START], hasPartialDateRange: true },
    { followers: [OLD, RANGE_START, RECENT] },
  );

  expect(actual?.gained).toEqual(["recent"]);
});

test("a partial export without dates reports no losses", async () => {
  const actual = await getChanges({ followers: [RECENT] }, { hasPartialDateRange: true });

  expect(actual?.lost).toEqual([]);
});
