import { z } from "zod";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import { readBlob } from "./blobs";
import { type BlobReference, blobReferenceSchema } from "./fields";
import { getChunkKey, getManifestKey } from "./keys";
import {
  buildOwnerData,
  EMPTY_OWNER_DATA,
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

export const EMPTY_OWNER_STATE: OwnerState = { manifest: {}, data: EMPTY_OWNER_DATA };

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

/**
 * Reads the tables, but none of the blobs that their records reference. Tables that have not
 * changed since `knownState` are reused, and `knownState` itself is returned if none has.
 */
export async function readOwnerState(
  storage: KeyValueStorage,
  ownerId: string,
  knownState = EMPTY_OWNER_STATE,
): Promise<OwnerState> {
  const manifest: Manifest =
    (await readVersionedRecord(storage, getManifestKey(ownerId), manifestSchema)) ?? {};
  const isKnown = (name: TableName): boolean =>
    manifest[name]?.id === knownState.manifest[name]?.id;
  if (TABLE_NAMES.every(isKnown)) {
    return knownState;
  }
  const tables = await Promise.all(
    TABLE_NAMES.map((name) =>
      isKnown(name) ? knownState.data[name] : readTable(storage, ownerId, name, manifest[name]),
    ),
  );
  return { manifest, data: buildOwnerData((name) => tables[TABLE_NAMES.indexOf(name)] ?? []) };
}

/**
 * A record that fails its schema would make the next launch fail, and a record without its profile
 * could be neither removed nor backed up. Neither is ever written.
 */
function validateNewRecords(name: TableName, previous: OwnerData, next: OwnerData): void {
  const previousRecords = new Set<unknown>(previous[name]);
  for (const record of next[name]) {
    if (previousRecords.has(record)) {
      continue;
    }
    RECORD_SCHEMAS[name].parse(record);
    if ("profileId" in record && !next.profiles.some(({ id }) => id === record.profileId)) {
      throw new Error(
        `A record of table "${name}" has the unknown profileId "${record.profileId}"`,
      );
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
