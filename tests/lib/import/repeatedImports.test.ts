// Sequences of imports for one profile, from the picked files to the stored changes.
import { secondsInDay, secondsInHour } from "date-fns/constants";

import {
  createExportArchive,
  type ExportFile,
  generateListFiles,
  generateLists,
} from "@/dev/samples/exportGenerator";
import { createImportPreview } from "@/lib/import/importPreview";
import { getFollowerTrend } from "@/lib/relations/insights";
import type { Relation } from "@/lib/relations/relation";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { importFiles } from "@/tests/support/exports";
import { addTestProfile, openTestScope } from "@/tests/support/scope";

const NEWEST_TIMESTAMP = Date.parse("2027-01-09T12:00:00Z") / 1000;

function createRelation(handle: string, ageDays: number): Relation {
  return { handle, since: NEWEST_TIMESTAMP - ageDays * secondsInDay };
}

/** Returns one relation per ten days, newest first. */
function createRelations(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => createRelation(prefix + index, index * 10));
}

const FOLLOWERS = createRelations("follower", 50);
const FOLLOWING = createRelations("followed", 50);
const LAST_YEAR_COUNT = 37;

function createFiles(followers: Relation[], following = FOLLOWING) {
  return generateListFiles({ followers, following });
}

function archiveFiles(files: ExportFile[], exportDate: string) {
  return [createExportArchive(files, { exportDate })];
}

const ALL_TIME = createFiles(FOLLOWERS);
const LAST_YEAR = createFiles(FOLLOWERS.slice(0, LAST_YEAR_COUNT));
const NOVEMBER = createFiles(FOLLOWERS.slice(5), FOLLOWING.slice(5));

/** Imports the selections a minute apart. Resolves to the last preview and the stored result. */
async function importInOrder(...selections: ExportFile[][]) {
  const scope = await openTestScope();
  const profileId = await addTestProfile(scope);
  const previews = [];
  for (const [index, files] of selections.entries()) {
    scope.services.clock.setTime(`2027-01-12T12:0${index}:00Z`);
    const result = await importFiles(files);
    if (result.outcome === "error") {
      throw new Error(`Selection ${index} failed with code "${result.failure.code}"`);
    }
    const preview = await createImportPreview(scope, profileId, result);
    await saveSnapshot(scope, profileId, preview.relations);
    previews.push(preview);
  }
  const { snapshots, snapshotDiffs, importCounts } = scope.store.getState();
  const diff = snapshotDiffs.at(0);
  return {
    warnings: previews.at(-1)?.warnings,
    isOlder: previews.at(-1)?.isOlderThanSnapshot,
    isPartial: snapshots[0].hasPartialDateRange,
    changes: diff && { gained: diff.gained.count, lost: diff.lost.count },
    followerCounts: importCounts.map((record) => record.followerCount),
    trend: getFollowerTrend(importCounts),
  };
}

describe("a limited date range", () => {
  test.each([
    ["a young account", LAST_YEAR],
    [
      "both lists",
      createFiles(FOLLOWERS.slice(0, LAST_YEAR_COUNT), FOLLOWING.slice(0, LAST_YEAR_COUNT)),
    ],
    ["an account with no follower in range", createFiles([])],
  ])("on %s is detected from the stored followers", async (_, files) => {
    expect(await importInOrder(ALL_TIME, files)).toMatchObject({
      warnings: expect.arrayContaining(["partial_date_range"]),
      isPartial: true,
      changes: { lost: 0 },
    });
  });

  test.each([
    { missingCount: 2, expected: { isPartial: false, changes: { lost: 2 } } },
    { missingCount: 3, expected: { isPartial: true, changes: { lost: 0 } } },
  ])(
    "is $expected.isPartial without the oldest $missingCount",
    async ({ missingCount, expected }) => {
      const remainingFiles = createFiles(FOLLOWERS.slice(0, LAST_YEAR_COUNT - missingCount));

      expect(await importInOrder(LAST_YEAR, remainingFiles)).toMatchObject(expected);
    },
  );

  test("is not assumed for followers that span more than 370 days", async () => {
    const actual = await importInOrder(ALL_TIME, createFiles(FOLLOWERS.slice(0, 40)));

    expect(actual).toMatchObject({ isPartial: false, changes: { lost: 10 } });
  });

  test("stays detected when the export is imported again", async () => {
    expect((await importInOrder(ALL_TIME, LAST_YEAR, LAST_YEAR)).isPartial).toBe(true);
  });

  test.each([
    ["a shortened", LAST_YEAR],
    ["an empty", createFiles([])],
  ])("is cleared by an All time export after %s list", async (_, files) => {
    expect((await importInOrder(ALL_TIME, files, ALL_TIME)).isPartial).toBe(false);
  });

  test("in the first import gives no false gains in the second", async () => {
    const actual = await importInOrder(LAST_YEAR, ALL_TIME);

    expect(actual).toMatchObject({ changes: { gained: 0 }, trend: null });
  });

  test("in HTML gives no losses from the offset of printed times", async () => {
    const inRange = FOLLOWERS.slice(0, LAST_YEAR_COUNT);
    const justOutside = createRelation("just.outside", 360.1);
    const followers = inRange.map(({ handle, since }) => ({
      handle,
      since: Number(since) - 8 * secondsInHour,
    }));

    const actual = await importInOrder(
      createFiles([...FOLLOWERS, justOutside]),
      generateListFiles({ followers, following: FOLLOWING }, { layout: "html" }),
    );

    expect(actual.changes).toEqual({ gained: 0, lost: 0 });
  });
});

test("a missing last shard gives a partial snapshot and no losses", async () => {
  const [firstShard, lastShard, followingFile] = generateListFiles(generateLists(10_050, 1));

  const actual = await importInOrder(
    [firstShard, lastShard, followingFile],
    [firstShard, followingFile],
  );

  expect(actual).toMatchObject({ isPartial: true, changes: { lost: 0 } });
});

describe("an older export", () => {
  test.each([
    ["a ZIP after list files", ALL_TIME, archiveFiles(NOVEMBER, "2026-11-21")],
    ["list files after a ZIP", archiveFiles(ALL_TIME, "2027-01-10"), NOVEMBER],
    ["list files after list files", ALL_TIME, NOVEMBER],
  ])("is detected for %s", async (_, newerFiles, olderFiles) => {
    const actual = await importInOrder(newerFiles, olderFiles);

    expect(actual).toMatchObject({ isOlder: true, changes: undefined, trend: null });
  });

  test("is detected from one later follower when it has a follower who left since", async () => {
    const followers = [...FOLLOWERS.slice(1), createRelation("left.since", 15)];

    const actual = await importInOrder(ALL_TIME, createFiles(followers, FOLLOWING.slice(1)));

    expect(actual.isOlder).toBe(true);
  });

  test("is not assumed when the newest follower and the latest follows are gone", async () => {
    const actual = await importInOrder(
      ALL_TIME,
      createFiles(FOLLOWERS.slice(1), FOLLOWING.slice(5)),
    );

    expect(actual).toMatchObject({ isOlder: false, changes: { lost: 1 } });
  });

  test("is not assumed for a ZIP that is dated after every stored follow", async () => {
    const actual = await importInOrder(ALL_TIME, archiveFiles(NOVEMBER, "2027-01-11"));

    expect(actual).toMatchObject({ isOlder: false, changes: { lost: 5 } });
  });
});

describe("the counts per import", () => {
  const OLDER_ZIP = archiveFiles(NOVEMBER, "2026-11-21");
  const NEWER_ZIP = archiveFiles(ALL_TIME, "2027-01-10");

  test.each([
    ["a ZIP", [NEWER_ZIP, NEWER_ZIP]],
    ["list files", [ALL_TIME, ALL_TIME]],
    ["a ZIP and its list files", [NEWER_ZIP, ALL_TIME]],
    ["two ZIPs in turn", [NEWER_ZIP, OLDER_ZIP, NEWER_ZIP]],
  ])("are unchanged by repeating %s", async (_, selections) => {
    expect(await importInOrder(OLDER_ZIP, ...selections)).toMatchObject({
      followerCounts: [45, 50],
      trend: { direction: "more", difference: 5 },
    });
  });

  test("include a later export with the same lists", async () => {
    const actual = await importInOrder(NEWER_ZIP, archiveFiles(ALL_TIME, "2027-01-11"));

    expect(actual.followerCounts).toEqual([50, 50]);
  });
});
