import { strFromU8 } from "fflate";
import JSZip from "jszip";

import { createFakeServices } from "@/dev/fakes/services";
import { saveSession } from "@/lib/auth/sessionStore";
import { createBackup } from "@/lib/backup/createBackup";
import { openBackup } from "@/lib/backup/openBackup";
import { restoreBackup, restoreOverUnreadableData } from "@/lib/backup/restoreBackup";
import { addPosts, deletePost, setSharingState } from "@/lib/queue/postCommands";
import { MAX_SCHEDULED_POST_COUNT } from "@/lib/queue/postRules";
import { StorageWriteError } from "@/lib/storage/errors";
import { getChunkKey, getManifestKey } from "@/lib/storage/keys";
import { listReferencedBlobs, listReferencedImages, TABLE_NAMES } from "@/lib/storage/ownerData";
import {
  createBackupBytes,
  createBackupFile,
  openPopulatedScope,
  OTHER_OWNER,
  populateAllTables,
  readOwnerContent,
} from "@/tests/support/ownerContent";
import { addTestPost, createPostInput, createTestPhoto } from "@/tests/support/posts";
import { addTestProfile, openTestScope, type TestScope } from "@/tests/support/scope";

async function restoreOnNewPhone(source: TestScope) {
  const target = await openTestScope(createFakeServices(), OTHER_OWNER);
  await restoreBackup(target, await openBackup(await createBackupFile(source)));
  return target;
}

async function openScopeWithImage(bytes: Uint8Array, caption = "") {
  const scope = await openTestScope();
  await addTestPost(scope, await addTestProfile(scope), {
    caption,
    createPhoto: async (transaction) => ({
      ...(await createTestPhoto(transaction)),
      imageName: await transaction.writeImage(bytes),
    }),
  });
  return scope;
}

test("the round-trip data has a record in every table", async () => {
  const scope = await openTestScope();

  await populateAllTables(scope);

  expect(TABLE_NAMES.filter((name) => scope.store.getState()[name].length === 0)).toEqual([]);
});

test("every table, blob and image is restored for another owner on another phone", async () => {
  const source = await openTestScope();
  await populateAllTables(source);

  const target = await restoreOnNewPhone(source);

  expect(await readOwnerContent(target)).toEqual(await readOwnerContent(source));
});

test("a restored post is no longer marked as saved to the camera roll", async () => {
  const source = await openTestScope();
  const post = await addTestPost(source, await addTestProfile(source));
  await setSharingState(source, post.id, { isInCameraRoll: true });

  const target = await restoreOnNewPhone(source);

  expect(target.store.getState().posts[0].isInCameraRoll).toBe(false);
});

test("a backup without profiles restores", async () => {
  const target = await openPopulatedScope();

  await restoreBackup(target, await openBackup(await createBackupFile(await openTestScope())));

  expect(target.store.getState().profiles).toEqual([]);
});

test.each([
  ["an empty image", new Uint8Array(), ""],
  ["a caption with control characters", Uint8Array.of(1), '\ufeff"\\\n\u0000'],
  ["a caption with half a surrogate pair", Uint8Array.of(1), "\ud83c"],
])("%s survives the round trip", async (_name, bytes, caption) => {
  const source = await openScopeWithImage(bytes, caption);

  const target = await restoreOnNewPhone(source);

  expect(await readOwnerContent(target)).toEqual(await readOwnerContent(source));
});

test("an image that contains ZIP signatures survives the round trip", async () => {
  const source = await openScopeWithImage(await createBackupBytes(await openPopulatedScope()));

  const target = await restoreOnNewPhone(source);

  expect(await readOwnerContent(target)).toEqual(await readOwnerContent(source));
});

test("a full queue beside due posts restores after the clock was set back", async () => {
  const source = await openTestScope();
  const profileId = await addTestProfile(source);
  await addTestPost(source, profileId);
  source.services.clock.offsetMs = 2 * 3_600_000;
  const createInput = () => createPostInput(source, profileId);
  await addPosts(source, Array.from({ length: MAX_SCHEDULED_POST_COUNT }, createInput));
  source.services.clock.offsetMs = 0;

  const target = await restoreOnNewPhone(source);

  expect(target.store.getState().posts).toHaveLength(MAX_SCHEDULED_POST_COUNT + 1);
});

test("a lost image file does not prevent the backup of everything else", async () => {
  const source = await openPopulatedScope();
  const imageNames = listReferencedImages(source.store.getState());
  await source.services.imageFiles.removeImage(source.owner.id, imageNames[0]);

  const target = await restoreOnNewPhone(source);

  const actual = await target.services.imageFiles.listImages(target.owner.id);
  expect(actual).toHaveLength(imageNames.length - 1);
});

test("restoring writes to no existing key or file except the manifest", async () => {
  const scope = await openPopulatedScope();
  const backup = await openBackup(await createBackupFile(scope));
  const { disk } = scope.services;
  const overwrittenKeys = [];
  disk.beforeWrite = (operation, key) => {
    if (operation === "write" && disk.entries.has(key)) {
      overwrittenKeys.push(key);
    }
  };

  await restoreBackup(scope, backup);

  expect(overwrittenKeys).toEqual([`storage/${getManifestKey(scope.owner.id)}`]);
});

test("a backup restores over unreadable data", async () => {
  const scope = await openPopulatedScope();
  const expected = await readOwnerContent(scope);
  const backup = await openBackup(await createBackupFile(scope));
  await scope.services.keyValueStorage.setMany([[getManifestKey(scope.owner.id), "{"]]);

  await restoreOverUnreadableData(scope.services, scope.owner.id, backup);

  expect(await readOwnerContent(scope)).toEqual(expected);
});

test("a cancelled restore changes nothing", async () => {
  const backup = await openBackup(await createBackupFile(await openPopulatedScope()));
  const target = await openPopulatedScope();
  const expected = new Map(target.services.disk.entries);
  const controller = new AbortController();

  const restoration = restoreBackup(target, backup, {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.8 && controller.abort(),
  });

  await expect(restoration).rejects.toThrow();
  expect(target.services.disk.entries).toEqual(expected);
});

test("a post that is deleted during the backup keeps its images in the backup", async () => {
  const scope = await openPopulatedScope();
  const { posts } = scope.store.getState();
  const { sharing } = scope.services;

  const uri = await createBackup(scope, { onProgress: () => void deletePost(scope, posts[0].id) });

  await sharing.shareFile(uri, "application/zip");
  const zip = await JSZip.loadAsync(sharing.sharedFiles[0].bytes);
  expect(zip.file(`images/${posts[0].photo.imageName}`)).not.toBeNull();
});

test("another ZIP implementation accepts the backup and its checksums", async () => {
  const bytes = await createBackupBytes(await openPopulatedScope());

  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });

  const manifest = JSON.parse(await zip.file("manifest.json").async("string"));
  expect(manifest).toMatchObject({ format: "rollcue-backup", version: 1 });
});

test.each(["secret-token", "owner@example.com"])("a backup does not contain %s", async (text) => {
  const scope = await openPopulatedScope();
  await saveSession(scope.services, { owner: scope.owner, token: "secret-token" });

  expect(strFromU8(await createBackupBytes(scope), true)).not.toContain(text);
});

test("each image is written to the file before the next one is read", async () => {
  const scope = await openPopulatedScope();
  const { imageFiles, sharing } = scope.services;
  const { readImage } = imageFiles;
  const writtenChunkCounts = [];
  imageFiles.readImage = (...parameters) => {
    writtenChunkCounts.push([...sharing.temporaryFiles.values()][0].length);
    return readImage(...parameters);
  };

  await createBackup(scope);

  expect(new Set(writtenChunkCounts).size).toBe(6);
});

test("restoring never reads more than one entry at a time", async () => {
  const imageSize = 200_000;
  const source = await openScopeWithImage(new Uint8Array(imageSize));
  const file = await createBackupFile(source);
  const readBytes = jest.spyOn(file, "readBytes");

  await restoreBackup(await openTestScope(), await openBackup(file));

  expect(Math.max(...readBytes.mock.calls.map(([, length]) => length))).toBe(imageSize);
});

test("a backup is refused when a stored list is unreadable", async () => {
  const scope = await openPopulatedScope();
  const [blob] = listReferencedBlobs(scope.store.getState());
  await scope.services.keyValueStorage.removeMany([getChunkKey(scope.owner.id, blob.id, 0)]);

  await expect(createBackup(scope)).rejects.toMatchObject({
    messageKey: "settings.backup.unreadableList",
  });
});

test("a backup that fills the disk reports it and leaves no file", async () => {
  const scope = await openPopulatedScope();
  const { sharing } = scope.services;
  const { createTemporaryFile } = sharing;
  sharing.createTemporaryFile = async (fileName) => ({
    ...(await createTemporaryFile(fileName)),
    appendBytes: () => Promise.reject(new Error("ENOSPC")),
  });

  await expect(createBackup(scope)).rejects.toThrow(StorageWriteError);

  expect(sharing.temporaryFiles.size).toBe(0);
});
