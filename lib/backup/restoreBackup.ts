import { strFromU8 } from "fflate";

import { type BlobReference, blobReferenceSchema } from "@/lib/storage/fields";
import type { OwnerData } from "@/lib/storage/ownerData";
import { replaceOwnerData } from "@/lib/storage/ownerReset";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { StorageServices } from "@/lib/storage/resources";
import type { Transaction } from "@/lib/storage/transaction";

import { getBlobPath, getImagePath } from "./backupFormat";
import { type Backup, throwDamagedBackup } from "./openBackup";
import { createProgressTracker, type ProgressOptions } from "./progress";

/** Visits every value of every table, so a new record type needs no code here. */
function replaceReferences(
  data: OwnerData,
  blobsById: Map<string, BlobReference>,
  imageNames: Map<string, string>,
): OwnerData {
  return JSON.parse(JSON.stringify(data), (_key, value: unknown) => {
    if (typeof value === "string") {
      return imageNames.get(value) ?? value;
    }
    const isBlobReference = typeof value === "object" && value !== null && "chunkCount" in value;
    return isBlobReference ? blobsById.get(blobReferenceSchema.parse(value).id) : value;
  });
}

/**
 * Copies the blobs and images under new names, and resolves to the records that reference the
 * copies. The current data may use the backup's names, and must stay intact until the commit.
 */
async function copyBackupContent(
  { data, blobs, imageNames, zip }: Backup,
  transaction: Transaction,
  options: ProgressOptions,
): Promise<OwnerData> {
  const progress = createProgressTracker(blobs.length + imageNames.length, options);
  const readFile = (path: string): Promise<Uint8Array> =>
    zip.readEntry(path, progress.slicer).catch(throwDamagedBackup);

  const copiedBlobs = new Map<string, BlobReference>();
  for (const blob of blobs) {
    const text = strFromU8(await readFile(getBlobPath(blob)));
    copiedBlobs.set(blob.id, await transaction.writeBlob(text));
    progress.completeStep();
  }
  const copiedImageNames = new Map<string, string>();
  for (const name of imageNames) {
    copiedImageNames.set(name, await transaction.writeImage(await readFile(getImagePath(name))));
    progress.completeStep();
  }
  // The backup can come from another phone, whose camera roll this one does not share.
  const posts = data.posts.map((post) => ({ ...post, isInCameraRoll: false }));
  return replaceReferences({ ...data, posts }, copiedBlobs, copiedImageNames);
}

/** Replaces all of the signed-in owner's data, or on failure none of it. */
export function restoreBackup(
  { store }: OwnerScope,
  backup: Backup,
  options: ProgressOptions = {},
): Promise<void> {
  return store.update((_data, transaction) => copyBackupContent(backup, transaction, options));
}

/** Like `restoreBackup`, for an owner whose store cannot be opened. */
export function restoreOverUnreadableData(
  services: StorageServices,
  ownerId: string,
  backup: Backup,
  options: ProgressOptions = {},
): Promise<void> {
  return replaceOwnerData(services, ownerId, (transaction) =>
    copyBackupContent(backup, transaction, options),
  );
}
