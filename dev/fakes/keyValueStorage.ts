import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

import type { FakeDisk } from "./disk";

const PREFIX = "storage/";

/** The size of Android's cursor window. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export function createFakeKeyValueStorage(disk: FakeDisk): KeyValueStorage {
  return {
    getMany: async (keys) =>
      keys.map((key) => (disk.entries.get(PREFIX + key) as string | undefined) ?? null),
    async setMany(entries) {
      for (const [key, value] of entries) {
        const byteCount = new TextEncoder().encode(value).length;
        if (byteCount > MAX_VALUE_BYTES) {
          throw new Error(`Value at "${key}" has ${byteCount} bytes; limit is ${MAX_VALUE_BYTES}`);
        }
        await disk.writeEntry(PREFIX + key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        await disk.removeEntry(PREFIX + key);
      }
    },
    listKeys: async () => disk.listKeys(PREFIX),
  };
}
