import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { createPickedFile } from "@/dev/fakes/documentPicker";
import { openBackup } from "@/lib/backup/openBackup";
import { createBackupBytes, openPopulatedScope } from "@/tests/support/ownerContent";

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await openPopulatedScope());
});

function openBytes(bytes: Uint8Array) {
  return openBackup(createPickedFile("backup.zip", bytes));
}

/** Repacks the backup with compression and valid checksums. */
function openWithEntries(editEntries: (entries: Record<string, Uint8Array>) => void) {
  const entries = unzipSync(backupBytes);
  editEntries(entries);
  return openBytes(zipSync(entries));
}

function openWithJson(path: string, editValue: (value: any) => void) {
  return openWithEntries((entries) => {
    const value = JSON.parse(strFromU8(entries[path]));
    editValue(value);
    entries[path] = strToU8(JSON.stringify(value));
  });
}

function findPath(entries: Record<string, Uint8Array>, directory: string) {
  return Object.keys(entries).find((path) => path.startsWith(directory));
}

function createCopies(record: object, count: number) {
  return Array.from({ length: count }, (_, index) => ({ ...record, id: `copy-${index}` }));
}

const DAMAGED = { messageKey: "settings.restore.errors.damaged" };

test("a backup that another tool repacked opens", async () => {
  const backup = await openWithEntries(() => {});

  expect(backup.data.posts).toHaveLength(2);
});

test("a table that the backup lacks is empty", async () => {
  const backup = await openWithJson("records.json", (data) => delete data.keepMarks);

  expect(backup.data.keepMarks).toEqual([]);
});

test("progress ends at 1", async () => {
  const onProgress = jest.fn();

  await openBackup(createPickedFile("backup.zip", backupBytes), { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test.each([
  ["an empty file", () => new Uint8Array()],
  ["a text file", () => strToU8("not a ZIP file, but longer than an end record")],
  ["another ZIP file", () => zipSync({ "followers_1.json": strToU8("[]") })],
  ["another app's manifest", () => zipSync({ "manifest.json": strToU8('{"version":1}') })],
  ["a truncated backup", () => backupBytes.slice(0, -100)],
])("%s is unrecognized", async (_name, createBytes) => {
  await expect(openBytes(createBytes())).rejects.toMatchObject({
    messageKey: "settings.restore.errors.unrecognized",
  });
});

test("a newer format version asks for an update", async () => {
  const opening = openWithJson("manifest.json", (manifest) => (manifest.version = 2));

  await expect(opening).rejects.toMatchObject({
    messageKey: "settings.restore.errors.newerVersion",
  });
});

test("a changed byte of an image is detected", async () => {
  const path = findPath(unzipSync(backupBytes), "images/");
  const bytes = backupBytes.slice();
  bytes[strFromU8(bytes, true).indexOf(path) + path.length] ^= 1;

  await expect(openBytes(bytes)).rejects.toMatchObject(DAMAGED);
});

test.each(["records.json", "blobs/", "images/"])("a missing %s entry is detected", async (name) => {
  const opening = openWithEntries((entries) => delete entries[findPath(entries, name)]);

  await expect(opening).rejects.toMatchObject(DAMAGED);
});

test("an invalid handle in a blob is detected", async () => {
  const opening = openWithEntries((entries) => {
    entries[findPath(entries, "blobs/")] = strToU8("a\nb\nc d");
  });

  await expect(opening).rejects.toMatchObject(DAMAGED);
});

test.each<[string, (data: any) => unknown]>([
  ["an unknown table", (data) => (data.stories = [])],
  ["a record that fails its schema", (data) => (data.posts[0].scheduledAt = "soon")],
  ["an image name with a directory", (data) => (data.posts[0].photo.imageName = "../photo.jpg")],
  ["a repeated ID", (data) => data.posts.push(data.posts[0])],
  ["a record without a profile", (data) => (data.posts[0].profileId = "unknown")],
  ["a repeated handle", (data) => (data.profiles[0].handle = data.profiles[1].handle)],
  ["two active profiles", (data) => (data.profiles[0].isActive = true)],
  ["no active profile", (data) => (data.profiles[1].isActive = false)],
  ["two snapshots of a profile", (data) => data.snapshots.push({ ...data.snapshots[0], id: "b" })],
  [
    "two pending actions for a handle",
    (data) => (data.pendingActions = createCopies(data.pendingActions[0], 2)),
  ],
  ["a caption over the limit", (data) => (data.posts[0].caption = "a".repeat(2201))],
  [
    "9 posting times",
    ({ postingSchedules: [schedule] }) => (schedule.times = createCopies(schedule.times[0], 9)),
  ],
  ["11 snoozes", (data) => (data.posts[0].snoozeCount = 11)],
  ["61 scheduled posts", (data) => (data.posts = createCopies(data.posts[0], 61))],
  [
    "11 profiles",
    (data) => {
      const copies = createCopies(data.profiles[0], 9);
      data.profiles.push(...copies.map((copy, index) => ({ ...copy, handle: `copy${index}` })));
    },
  ],
])("a backup with %s is damaged", async (_name, editRecords) => {
  await expect(openWithJson("records.json", editRecords)).rejects.toMatchObject(DAMAGED);
});
