import { z } from "zod";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import { guardWrite, StorageReadError } from "./errors";

export const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

/** Parses the JSON `text` stored at `key`, or throws a StorageReadError. */
export function parseStoredJson<Value>(key: string, text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new StorageReadError("unreadable", key, { cause });
  }
}

/** Resolves to null when `key` does not exist. */
export async function readVersionedRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [text = null] = await storage.getMany([key]);
  if (text === null) {
    return null;
  }
  if (parseStoredJson(key, text, envelopeSchema).version > STORAGE_FORMAT_VERSION) {
    throw new StorageReadError("newer_version", key);
  }
  return parseStoredJson(key, text, z.object({ value: schema })).value;
}

export function writeVersionedRecord(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  const text = JSON.stringify({ version: STORAGE_FORMAT_VERSION, value });
  return guardWrite(key, () => storage.setMany([[key, text]]));
}
