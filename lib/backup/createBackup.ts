import { format } from "date-fns/format";
import { strToU8 } from "fflate";

import { reportError } from "@/lib/errors/reportError";
import { UserError } from "@/lib/errors/UserError";
import { validateRelationBlobs } from "@/lib/relations/validateRelationBlobs";
import type { TemporaryFile } from "@/lib/services/sharing";
import { guardWrite } from "@/lib/storage/errors";
import { listReferencedImages, type OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  getBlobPath,
  getImagePath,
  listBackupFiles,
  MANIFEST_PATH,
  RECORDS_PATH,
} from "./backupFormat";
import { createProgressTracker, type ProgressOptions } from "./progress";
import { assertRecordInvariants } from "./recordInvariants";
import { createZipWriter } from "./zipWriter";

async function createManifest(scope: OwnerScope, data: OwnerData): Promise<BackupManifest> {
  const storedNames = new Set(await scope.services.imageFiles.listImages(scope.owner.id));
  return {
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    createdAt: scope.services.clock.now().toISOString(),
    missingImageNames: listReferencedImages(data).filter((name) => !storedNames.has(name)),
  };
}

async function writeArchive(
  scope: OwnerScope,
  data: OwnerData,
  file: TemporaryFile,
  options: ProgressOptions,
): Promise<void> {
  const { owner, services, store } = scope;
  const manifest = await createManifest(scope, data);

  // Restore applies the same checks, so a backup that it would refuse is never written.
  assertRecordInvariants(data, manifest.createdAt);
  await validateRelationBlobs(data, store.readBlob).catch((cause: unknown) => {
    throw new UserError("settings.backup.unreadableList", {}, { cause });
  });

  const { blobs, imageNames } = listBackupFiles(data, manifest.missingImageNames);
  const progress = createProgressTracker(blobs.length + imageNames.length, options);
  const zip = createZipWriter(file, progress.slicer);
  await zip.writeEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));
  await zip.writeEntry(RECORDS_PATH, strToU8(JSON.stringify(data)));
  for (const blob of blobs) {
    await zip.writeEntry(getBlobPath(blob), strToU8(await store.readBlob(blob)));
    progress.completeStep();
  }
  for (const name of imageNames) {
    await zip.writeEntry(getImagePath(name), await services.imageFiles.readImage(owner.id, name));
    progress.completeStep();
  }
  await zip.writeDirectory();
}

/** Writes all of the owner's data to a file in the cache directory, and resolves to its URI. */
export async function createBackup(
  scope: OwnerScope,
  options: ProgressOptions = {},
): Promise<string> {
  const { clock, sharing } = scope.services;
  const fileName = `rollcue-backup-${format(clock.now(), "yyyy-MM-dd-HHmm")}.zip`;

  // An earlier or incomplete backup takes as much space as all photos together.
  await sharing.removeTemporaryFiles().catch(reportError);
  try {
    const file = await guardWrite(fileName, () => sharing.createTemporaryFile(fileName));
    // Inside an update, no other update can remove a blob or an image that is not yet copied.
    await scope.store.update(async (data) => {
      await writeArchive(scope, data, file, options);
      return data;
    });
    return file.uri;
  } catch (error) {
    await sharing.removeTemporaryFiles().catch(reportError);
    throw error;
  }
}
