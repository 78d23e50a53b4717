import { z } from "zod";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import { guardWrite, StorageReadError } from "./errors";

const STORAGE_FORMAT_VERSION = 1;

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

/**
 * Sets or, for a null `text`, removes the value at `key`. After a failure the previous value is
 * stored again: on iOS, AsyncStorage keeps a rejected change in memory, and its next successful
 * write would make that change durable.
 */
function replaceValue(storage: KeyValueStorage, key: string, text: string | null): Promise<void> {
  const storeValue = (value: string | null): Promise<void> =>
    value === null ? storage.removeMany([key]) : storage.setMany([[key, value]]);

  return guardWrite(key, async () => {
    const [previousText = null] = await storage.getMany([key]);
    try {
      await storeValue(text);
    } catch (error) {
      // This call can reject for the same reason, but it still resets the value in memory.
      await storeValue(previousText).catch(() => {});
      throw error;
    }
  });
}

export function writeVersionedRecord(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return replaceValue(storage, key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}

export function removeVersionedRecord(storage: KeyValueStorage, key: string): Promise<void> {
  return replaceValue(storage, key, null);
}
