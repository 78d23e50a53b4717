import type { OwnerStore } from "@/lib/storage/ownerStore";

import type { Snapshot } from "./records";
import { readSnapshotLists, type SnapshotLists } from "./snapshotLists";

/** Ten ordinary profiles, or three with 100,000 followers. A relation takes about 120 bytes. */
const MAX_CACHED_RELATION_COUNT = 350_000;

interface CacheEntry {
  relationCount: number;
  loading: Promise<SnapshotLists>;
  lists?: SnapshotLists;
}

/** By snapshot ID, least recently used first. */
type SnapshotCache = Map<string, CacheEntry>;

const cachesByStore = new WeakMap<OwnerStore, SnapshotCache>();

/** Keeps the most recent entry whatever its size. */
function evictEntries(cache: SnapshotCache, storedSnapshots: readonly Snapshot[]): void {
  let keptRelationCount = 0;
  for (const [id, { relationCount }] of [...cache].reverse()) {
    const isStored = storedSnapshots.some((snapshot) => snapshot.id === id);
    const hasCapacity =
      keptRelationCount === 0 || keptRelationCount + relationCount <= MAX_CACHED_RELATION_COUNT;
    if (isStored && hasCapacity) {
      keptRelationCount += relationCount;
    } else {
      cache.delete(id);
    }
  }
}

export function getCachedLists(store: OwnerStore, snapshot: Snapshot): SnapshotLists | undefined {
  return cachesByStore.get(store)?.get(snapshot.id)?.lists;
}

/** Concurrent calls share one read. A failed read is not cached. */
export async function loadSnapshotLists(
  store: OwnerStore,
  snapshot: Snapshot,
): Promise<SnapshotLists> {
  const cache: SnapshotCache = cachesByStore.get(store) ?? new Map();
  cachesByStore.set(store, cache);

  const entry = cache.get(snapshot.id) ?? {
    relationCount: snapshot.followers.count + snapshot.following.count,
    loading: readSnapshotLists(store.readBlob, snapshot),
  };
  cache.delete(snapshot.id);
  cache.set(snapshot.id, entry);
  evictEntries(cache, store.getState().snapshots);

  try {
    entry.lists = await entry.loading;
    return entry.lists;
  } catch (error) {
    cache.delete(snapshot.id);
    throw error;
  }
}
