import { z } from "zod";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import { readBlob } from "./blobs";
import { type BlobReference, blobReferenceSchema } from "./fields";
import { getChunkKey, getManifestKey } from "./keys";
import {
  buildOwnerData,
  type OwnerData,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type TableName,
} from "./ownerData";
import { parseStoredJson, readVersionedRecord, writeVersionedRecord } from "./versionedRecord";

/** Names the blob that holds each table as JSON. A table without an entry is empty. */
type Manifest = Partial<Record<TableName, BlobReference>>;

/** One committed state of an owner. */
export interface OwnerState {
  manifest: Manifest;
  data: OwnerData;
}

const manifestSchema = z.partialRecord(z.enum(TABLE_NAMES), blobReferenceSchema);

async function readTable(
  storage: KeyValueStorage,
  ownerId: string,
  name: TableName,
  blob: BlobReference | undefined,
): Promise<unknown[]> {
  if (blob === undefined) {
    return [];
  }
  const text = await readBlob(storage, ownerId, blob);
  return parseStoredJson(getChunkKey(ownerId, blob.id, 0), text, z.array(RECORD_SCHEMAS[name]));
}

/** Reads the tables, but none of the blobs that their records reference. */
export async function readOwnerState(
  storage: KeyValueStorage,
  ownerId: string,
): Promise<OwnerState> {
  const manifest: Manifest =
    (await readVersionedRecord(storage, getManifestKey(ownerId), manifestSchema)) ?? {};
  const tables = await Promise.all(
    TABLE_NAMES.map((name) => readTable(storage, ownerId, name, manifest[name])),
  );
  return { manifest, data: buildOwnerData((name) => tables[TABLE_NAMES.indexOf(name)] ?? []) };
}

/** A record that fails its schema would make the next launch fail, so it is never written. */
function validateNewRecords(name: TableName, previous: OwnerData, next: OwnerData): void {
  const previousRecords = new Set<unknown>(previous[name]);
  for (const record of next[name]) {
    if (!previousRecords.has(record)) {
      RECORD_SCHEMAS[name].parse(record);
    }
  }
}

/**
 * Writes each changed table as a new blob, then the manifest. The manifest write is the commit:
 * until it completes, a restart finds `previous` unchanged.
 */
export async function commitOwnerState(
  storage: KeyValueStorage,
  ownerId: string,
  previous: OwnerState,
  data: OwnerData,
  writeBlob: (text: string) => Promise<BlobReference>,
): Promise<OwnerState> {
  const manifest = { ...previous.manifest };
  for (const name of TABLE_NAMES) {
    if (data[name] !== previous.data[name]) {
      validateNewRecords(name, previous.data, data);
      manifest[name] = await writeBlob(JSON.stringify(data[name]));
    }
  }
  await writeVersionedRecord(storage, getManifestKey(ownerId), manifest);
  return { manifest, data };
}
