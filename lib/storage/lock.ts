import pLimit from "p-limit";

import type { KeyValueStorage } from "@/lib/services/keyValueStorage";

const locks = new WeakMap<KeyValueStorage, ReturnType<typeof pLimit>>();

/**
 * Runs `operation` after every earlier operation on `storage`. The lock belongs to the storage and
 * not to a store, because one process can hold two stores: the screens' and a background task's.
 */
export function runExclusively<Result>(
  storage: KeyValueStorage,
  operation: () => Promise<Result>,
): Promise<Result> {
  const lock = locks.get(storage) ?? pLimit(1);
  locks.set(storage, lock);
  return lock(operation);
}
