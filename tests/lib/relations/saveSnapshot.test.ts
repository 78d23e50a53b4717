import { createTimeSlicer } from "@/lib/async/timeSlicer";
import { removeProfile } from "@/lib/profiles/profileCommands";
import { compareWithSnapshot } from "@/lib/relations/exportComparison";
import { setKeepMark } from "@/lib/relations/followCommands";
import { relationRecordSchemas } from "@/lib/relations/records";
import { recordReviewStep } from "@/lib/relations/review";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { isSnapshotStale } from "@/lib/relations/snapshotRules";
import { StorageWriteError } from "@/lib/storage/errors";
import {
  addImportedProfile,
  confirmAction,
  corruptSnapshot,
  createExport,
  createNumberedRelations,
  getRows,
  getSnapshot,
  loadHandles,
  loadLists,
  openImportedProfile,
} from "@/tests/support/relations";
import { silenceReportedErrors } from "@/tests/support/reportedErrors";
import {
  addTestProfile,
  fillDisk,
  openTestScope,
  restartScope,
  type TestScope,
} from "@/tests/support/scope";

afterEach(() => jest.restoreAllMocks());

test("a list of several chunks is unchanged after a restart", async () => {
  const followers = createNumberedRelations(30_000);
  const { scope, profileId } = await openImportedProfile({ followers });

  const lists = await loadLists(await restartScope(scope), profileId);

  expect(getSnapshot(scope, profileId).followers.handles.chunkCount).toBeGreaterThan(1);
  expect(getRows(lists, "followedBy", "oldest")).toEqual(followers);
});

test("an import updates the profile's counts and import time", async () => {
  const { scope, profileId } = await openImportedProfile({
    followers: ["a", "b", "c"],
    following: ["b"],
  });

  expect(scope.store.getState().profiles[0]).toMatchObject({
    followerCount: 3,
    followingCount: 1,
    lastImportAt: getSnapshot(scope, profileId).importedAt,
  });
});

test("only the latest snapshot is kept", async () => {
  const { scope, profileId } = await openImportedProfile({ following: ["only.in.first"] });

  await saveSnapshot(scope, profileId, createExport({ following: ["b"] }));

  expect(scope.store.getState().snapshots).toHaveLength(1);
  expect([...scope.services.disk.entries.values()].join()).not.toContain("only.in.first");
});

test("each import adds one row of counts", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });

  await saveSnapshot(scope, profileId, createExport({ followers: ["a", "b"] }));

  expect(scope.store.getState().importCounts.map((row) => row.followerCount)).toEqual([1, 2]);
});

test("an import clears the pending actions of its profile only", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
  const otherProfileId = await addImportedProfile(scope, { followers: ["a"] }, "shop");
  await confirmAction(scope, profileId, "follow", "a");
  await confirmAction(scope, otherProfileId, "follow", "a");

  await saveSnapshot(scope, profileId, createExport({ followers: ["a"] }));

  expect(scope.store.getState().pendingActions).toMatchObject([{ profileId: otherProfileId }]);
});

test("a keep mark survives an import", async () => {
  const { scope, profileId } = await openImportedProfile({ following: ["d"] });
  const mark = { profileId, listName: "nonFollowers", handle: "d" } as const;
  await setKeepMark(scope, mark, true);

  await saveSnapshot(scope, profileId, createExport({ following: ["d"] }));

  expect(scope.store.getState().keepMarks).toEqual([mark]);
});

test("an import starts the reviews anew", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
  await recordReviewStep(scope, { profileId, listName: "fans", handle: "a", outcome: "skipped" });

  await saveSnapshot(scope, profileId, createExport({ followers: ["a"] }));

  expect(scope.store.getState().reviewSteps).toEqual([]);
});

test("a failed write keeps the previous snapshot", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
  fillDisk(scope.services);

  const saving = saveSnapshot(scope, profileId, createExport({ followers: ["b"] }));

  await expect(saving).rejects.toThrow(StorageWriteError);
  expect(await loadHandles(await restartScope(scope), profileId, "fans")).toEqual(["a"]);
});

test("an unreadable snapshot is replaced by the next import", async () => {
  silenceReportedErrors();
  const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
  await corruptSnapshot(scope, profileId);

  await saveSnapshot(scope, profileId, createExport({ followers: ["b"] }));

  expect(await loadHandles(scope, profileId, "fans")).toEqual(["b"]);
});

test("removing a profile removes its records and every stored handle", async () => {
  const { scope, profileId } = await openImportedProfile({ followers: ["person.lost"] });
  await saveSnapshot(scope, profileId, createExport({ followers: ["person.new", "person.kept"] }));
  await confirmAction(scope, profileId, "follow", "person.new");
  const entry = { profileId, listName: "fans", handle: "person.kept" } as const;
  await recordReviewStep(scope, { ...entry, outcome: "kept" });

  await removeProfile(scope, profileId);

  const emptyTables = Object.keys(relationRecordSchemas).map((name) => [name, []]);
  expect(scope.store.getState()).toMatchObject(Object.fromEntries(emptyTables));
  expect([...scope.services.disk.entries.values()].join()).not.toContain("person.");
});

describe("compareWithSnapshot", () => {
  const relations = createExport({ followers: ["b", "x"] });
  const compareExport = ({ store }: TestScope, profileId: string) =>
    compareWithSnapshot(store, profileId, relations, createTimeSlicer());

  test("counts the previous followers that remain", async () => {
    const { scope, profileId } = await openImportedProfile({ followers: ["a", "b", "c"] });

    const actual = await compareExport(scope, profileId);

    expect(actual).toMatchObject({ retainedCount: 1 });
  });

  test("is null before the first import", async () => {
    const scope = await openTestScope();

    expect(await compareExport(scope, await addTestProfile(scope))).toBeNull();
  });

  test("is null for an unreadable snapshot", async () => {
    silenceReportedErrors();
    const { scope, profileId } = await openImportedProfile({ followers: ["a"] });
    await corruptSnapshot(scope, profileId);

    expect(await compareExport(scope, profileId)).toBeNull();
  });
});

test.each([
  { exportedAt: null, now: "2027-01-31T12:00:00Z", expected: false },
  { exportedAt: null, now: "2027-01-31T12:00:01Z", expected: true },
  { exportedAt: "2026-12-01T12:00:00.000Z", now: "2027-01-01T12:00:00Z", expected: true },
])(
  "a January 1 import with export date $exportedAt is stale at $now: $expected",
  async ({ exportedAt, now, expected }) => {
    const { scope, profileId } = await openImportedProfile({ exportedAt });
    const snapshot = { ...getSnapshot(scope, profileId), importedAt: "2027-01-01T12:00:00.000Z" };

    expect(isSnapshotStale(snapshot, new Date(now))).toBe(expected);
  },
);
