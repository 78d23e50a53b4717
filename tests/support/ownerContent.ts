import { createPickedFile } from "@/dev/fakes/documentPicker";
import { createBackup } from "@/lib/backup/createBackup";
import type { ExportedRelations } from "@/lib/relations/relation";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { readBlob } from "@/lib/storage/blobs";
import { listReferencedBlobs, listReferencedImages } from "@/lib/storage/ownerData";

import { addTestPost } from "./posts";
import { addTestProfile, openTestScope, readStoredData, type TestScope } from "./scope";

export const OTHER_OWNER = {
  id: "22222222-2222-4222-8222-222222222222",
  email: "other@example.com",
  createdAt: "2027-01-02T00:00:00.000Z",
};

export function createExport(followers: string[], following: string[]): ExportedRelations {
  const createRelations = (handles: string[]) =>
    handles.map((handle, index) => ({ handle, since: index === 0 ? null : 1_700_000_000 + index }));
  return {
    followers: createRelations(followers),
    following: createRelations(following),
    exportedAt: null,
    hasPartialDateRange: false,
  };
}

/** Adds two profiles, and at least one record to every table. */
export async function populateAllTables(scope: TestScope) {
  const profileId = await addTestProfile(scope, "studio");
  const shopId = await addTestProfile(scope, "shop");
  await saveSnapshot(scope, profileId, createExport(["a", "b", "gone"], ["b", "c", "d"]));
  await saveSnapshot(scope, profileId, createExport(["a", "b", "c"], ["b", "c", "d"]));
  await addTestPost(scope, profileId, { caption: "Größe, lumière 🌅" });
  await addTestPost(scope, shopId);
  const confirmedAt = scope.services.clock.now().toISOString();
  await scope.store.update((data) => ({
    ...data,
    pendingActions: [{ id: "action", profileId, targetHandle: "a", kind: "follow", confirmedAt }],
    followQuestions: [
      { profileId: shopId, targetHandle: "b", kind: "follow", reviewListName: null },
    ],
    keepMarks: [{ profileId, listName: "nonFollowers", handle: "d" }],
    reviewSteps: [{ profileId, listName: "nonFollowers", handle: "d", outcome: "kept" }],
    postingSchedules: [
      { profileId, times: [{ id: "time", hours: 9, minutes: 30, weekdays: [1, 5] }] },
    ],
    hashtagSets: [{ id: "set", profileId, name: "Film", hashtags: ["#film", "#35mm"] }],
    captionDrafts: [{ formKey: "new", profileId, caption: "Unsaved" }],
  }));
}

/** Without the open question of `populateAllTables`, whose sheet would cover every screen. */
export async function openPopulatedScope(...parameters: Parameters<typeof openTestScope>) {
  const scope = await openTestScope(...parameters);
  await populateAllTables(scope);
  await scope.store.update((data) => ({ ...data, followQuestions: [] }));
  return scope;
}

/**
 * Reads the stored records, with each blob reference and image name replaced by its content. The
 * result is equal for equal data, whatever names storage gave to that content.
 */
export async function readOwnerContent(scope: TestScope) {
  const { owner, services } = scope;
  const data = await readStoredData(scope);
  const contentByReference = new Map<unknown, unknown>();
  for (const blob of listReferencedBlobs(data)) {
    contentByReference.set(blob, await readBlob(services.keyValueStorage, owner.id, blob));
  }
  for (const name of listReferencedImages(data)) {
    contentByReference.set(name, [...(await services.imageFiles.readImage(owner.id, name))]);
  }
  return JSON.parse(JSON.stringify(data, (_key, value) => contentByReference.get(value) ?? value));
}

export async function createBackupBytes(scope: TestScope) {
  const { sharing } = scope.services;
  await sharing.shareFile(await createBackup(scope), "application/zip");
  return sharing.sharedFiles.at(-1).bytes;
}

export async function createBackupFile(scope: TestScope) {
  return createPickedFile("backup.zip", await createBackupBytes(scope));
}
