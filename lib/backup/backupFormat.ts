// docs/data.md describes the format and how to change it.
import { z } from "zod";

import { type BlobReference, imageNameSchema, instantSchema } from "@/lib/storage/fields";
import {
  buildOwnerData,
  listReferencedBlobs,
  listReferencedImages,
  type OwnerData,
  RECORD_SCHEMAS,
  TABLE_NAMES,
} from "@/lib/storage/ownerData";

export const BACKUP_FORMAT_NAME = "rollcue-backup";
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_PATH = "manifest.json";
export const RECORDS_PATH = "records.json";

/** The part of the manifest that every format version keeps. */
export const manifestHeaderSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  /** Images that a record references, but whose files the phone no longer had. */
  missingImageNames: z.array(imageNameSchema),
});

export type BackupManifest = z.infer<typeof manifestSchema>;

const tablesSchema = z.partialRecord(z.enum(TABLE_NAMES), z.unknown());

export function getBlobPath(blob: BlobReference): string {
  return `blobs/${blob.id}.txt`;
}

export function getImagePath(imageName: string): string {
  return `images/${imageName}`;
}

/** An absent table is empty. An unknown table throws, because restoring would drop it. */
export function parseRecords(text: string): OwnerData {
  const tables = tablesSchema.parse(JSON.parse(text));
  return buildOwnerData((name) => z.array(RECORD_SCHEMAS[name]).parse(tables[name] ?? []));
}

/** The files of a backup. Each is listed once, even if several records reference it. */
export interface BackupFiles {
  blobs: BlobReference[];
  imageNames: string[];
}

export function listBackupFiles(data: OwnerData, missingImageNames: string[]): BackupFiles {
  const missingNames = new Set(missingImageNames);
  return {
    blobs: [...new Map(listReferencedBlobs(data).map((blob) => [blob.id, blob])).values()],
    imageNames: [...new Set(listReferencedImages(data))].filter((name) => !missingNames.has(name)),
  };
}
