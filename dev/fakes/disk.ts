/**
 * The durable state of a fake phone. Fakes that are created on the same disk see the same state,
 * which is how tests restart the app. Keys start with the name of the fake that owns them.
 */
export interface FakeDisk {
  entries: Map<string, unknown>;
  /** Runs before each write and removal. A test injects a fault by throwing from it. */
  beforeWrite: (operation: "write" | "remove", key: string) => void;
  writeEntry(key: string, value: unknown): Promise<void>;
  removeEntry(key: string): Promise<void>;
  /** Returns the keys that start with `prefix`, without that prefix. */
  listKeys(prefix: string): string[];
}

export interface DiskPersistence {
  set(key: string, value: unknown): Promise<void>;
  del(key: string): Promise<void>;
}

export function createFakeDisk(
  entries = new Map<string, unknown>(),
  persistence?: DiskPersistence,
): FakeDisk {
  const disk: FakeDisk = {
    entries,
    beforeWrite: () => {},
    async writeEntry(key, value) {
      disk.beforeWrite("write", key);
      entries.set(key, value);
      await persistence?.set(key, value);
    },
    async removeEntry(key) {
      disk.beforeWrite("remove", key);
      entries.delete(key);
      await persistence?.del(key);
    },
    listKeys: (prefix) =>
      [...entries.keys()]
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
  return disk;
}
