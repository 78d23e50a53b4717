import { strFromU8 } from "fflate";

import { createTimeSlicer, type TimeSlicer } from "@/lib/async/timeSlicer";
import { UserError } from "@/lib/errors/UserError";
import { validateRelationBlobs } from "@/lib/relations/validateRelationBlobs";
import type { PickedFile } from "@/lib/services/documentPicker";
import type { OwnerData } from "@/lib/storage/ownerData";

import {
  BACKUP_FORMAT_VERSION,
  type BackupFiles,
  getBlobPath,
  getImagePath,
  listBackupFiles,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  parseRecords,
  RECORDS_PATH,
} from "./backupFormat";
import { createProgressTracker, type ProgressOptions } from "./progress";
import { assertRecordInvariants } from "./recordInvariants";
import { openZipReader, type ZipReader } from "./zipReader";

/** A backup that has passed every check. Its blobs and images stay in the file. */
export interface Backup extends BackupFiles {
  createdAt: string;
  data: OwnerData;
  zip: ZipReader;
}

export function throwDamagedBackup(cause: unknown): never {
  throw new UserError("settings.restore.errors.damaged", {}, { cause });
}

function throwUnrecognizedFile(cause: unknown): never {
  throw new UserError("settings.restore.errors.unrecognized", {}, { cause });
}

async function readText(zip: ZipReader, path: string, slicer: TimeSlicer): Promise<string> {
  return strFromU8(await zip.readEntry(path, slicer));
}

async function validateContent(
  zip: ZipReader,
  manifestHeader: unknown,
  options: ProgressOptions,
): Promise<Backup> {
  const { createdAt, missingImageNames } = manifestSchema.parse(manifestHeader);
  const data = parseRecords(await readText(zip, RECORDS_PATH, createTimeSlicer(options.signal)));
  assertRecordInvariants(data, createdAt);

  const { blobs, imageNames } = listBackupFiles(data, missingImageNames);
  const progress = createProgressTracker(blobs.length + imageNames.length, options);
  const unreadPaths = new Set([...blobs.map(getBlobPath), ...imageNames.map(getImagePath)]);
  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await zip.readEntry(path, progress.slicer);
    if (unreadPaths.delete(path)) {
      progress.completeStep();
    }
    return bytes;
  }

  await validateRelationBlobs(data, async (blob) => strFromU8(await readFile(getBlobPath(blob))));
  // Reading a file verifies its checksum.
  for (const path of [...unreadPaths]) {
    await readFile(path);
  }
  return { createdAt, data, blobs, imageNames, zip };
}

/** Validates all of `file` and writes nothing. Rejects with a UserError. */
export async function openBackup(file: PickedFile, options: ProgressOptions = {}): Promise<Backup> {
  const zip = await openZipReader(file).catch(throwUnrecognizedFile);
  const header = await readText(zip, MANIFEST_PATH, createTimeSlicer())
    .then((text) => manifestHeaderSchema.parse(JSON.parse(text)))
    .catch(throwUnrecognizedFile);
  if (header.version > BACKUP_FORMAT_VERSION) {
    throw new UserError("settings.restore.errors.newerVersion");
  }
  return validateContent(zip, header, options).catch(throwDamagedBackup);
}
