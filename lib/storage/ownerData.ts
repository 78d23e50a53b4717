import type { z } from "zod";

import { planningRecordSchemas } from "@/lib/planning/records";
import { profileSchema } from "@/lib/profiles/records";
import { listQueueImages, queueRecordSchemas } from "@/lib/queue/records";
import { listRelationBlobs, relationRecordSchemas } from "@/lib/relations/records";

import type { BlobReference } from "./fields";

/**
 * Tables whose records belong to one profile. Storage, backup, profile removal and deletion all
 * iterate over these schemas, so a table that is added here needs no further code there.
 */
const PROFILE_RECORD_SCHEMAS = {
  ...relationRecordSchemas,
  ...queueRecordSchemas,
  ...planningRecordSchemas,
} satisfies Record<string, z.ZodType<{ profileId: string }>>;

export const RECORD_SCHEMAS = { profiles: profileSchema, ...PROFILE_RECORD_SCHEMAS };

export type TableName = keyof typeof RECORD_SCHEMAS;

/** All records of one owner. Tables and records are immutable: a change replaces them. */
export type OwnerData = {
  readonly [Name in TableName]: readonly z.infer<(typeof RECORD_SCHEMAS)[Name]>[];
};

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

export const PROFILE_TABLE_NAMES = Object.keys(PROFILE_RECORD_SCHEMAS) as Exclude<
  TableName,
  "profiles"
>[];

/** Builds owner data from the records that `getRecords` returns; each must fit its table. */
export function buildOwnerData(getRecords: (name: TableName) => readonly unknown[]): OwnerData {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getRecords(name)])) as OwnerData;
}

export const EMPTY_OWNER_DATA = buildOwnerData(() => []);

export function listReferencedBlobs(data: OwnerData): BlobReference[] {
  return listRelationBlobs(data);
}

export function listReferencedImages(data: OwnerData): string[] {
  return listQueueImages(data);
}
