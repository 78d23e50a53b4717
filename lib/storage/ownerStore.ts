import { createStore, type StoreApi } from "zustand/vanilla";

import { reportError } from "@/lib/errors/reportError";

import { readBlob } from "./blobs";
import type { BlobReference } from "./fields";
import { runExclusively } from "./lock";
import type { OwnerData } from "./ownerData";
import { commitOwnerState, type OwnerState, readOwnerState } from "./ownerState";
import {
  listReferencedResources,
  listStoredResources,
  removeResources,
  type Resources,
  type StorageServices,
  subtractResources,
} from "./resources";
import { createTransaction, type Transaction } from "./transaction";

type Change = (data: OwnerData, transaction: Transaction) => OwnerData | Promise<OwnerData>;

export interface OwnerStore extends Omit<StoreApi<OwnerData>, "setState"> {
  /**
   * Applies `change` completely or not at all, after every earlier update. Subscribers see the
   * result once it is durable. Blobs and images that no record references afterwards are removed.
   * `change` must not wait for another update.
   */
  update(change: Change): Promise<void>;
  /** Like `update`, but subscribers see the result before the write, and a failure reverts it. */
  updateOptimistically(change: (data: OwnerData) => OwnerData): Promise<void>;
  readBlob(blob: BlobReference): Promise<string>;
  getImageUri(imageName: string): string;
  /** Resolves when the earlier updates have finished. Every later update rejects. */
  close(): Promise<void>;
}

/** Rejects with a StorageReadError, without any write, when the stored data cannot be read. */
export async function openOwnerStore(
  services: StorageServices,
  ownerId: string,
): Promise<OwnerStore> {
  const storage = services.keyValueStorage;
  let committedState: OwnerState = await runExclusively(storage, () =>
    readOwnerState(storage, ownerId),
  );
  const { setState, ...readableStore } = createStore<OwnerData>(() => committedState.data);
  let isClosed = false;

  /** A commit on top of a stale manifest would reference blobs that another store has removed. */
  async function runOnLatestState(operation: () => Promise<void>): Promise<void> {
    if (isClosed) {
      throw new Error(`The store of owner "${ownerId}" is closed`);
    }
    await runExclusively(storage, async () => {
      committedState = await readOwnerState(storage, ownerId, committedState);
      await operation();
    });
  }

  /** A failure only wastes disk space until the next launch removes the same resources. */
  async function removeUnreferenced(candidates: Resources): Promise<void> {
    const referenced = listReferencedResources(ownerId, committedState);
    await removeResources(services, ownerId, subtractResources(candidates, referenced)).catch(
      reportError,
    );
  }

  async function applyChange(change: Change, isOptimistic: boolean): Promise<void> {
    const previous = committedState;
    const candidates = listReferencedResources(ownerId, previous);
    const transaction = createTransaction(services, ownerId, candidates);
    try {
      const data = await change(previous.data, transaction);
      if (data === previous.data) {
        return;
      }
      if (isOptimistic) {
        setState(data, true);
      }
      committedState = await commitOwnerState(
        storage,
        ownerId,
        previous,
        data,
        transaction.writeBlob,
      );
    } finally {
      setState(committedState.data, true);
      await removeUnreferenced(candidates);
    }
  }

  // Removes what an interrupted update left behind. Updates wait for it; the first screen does not.
  runOnLatestState(async () =>
    removeUnreferenced(await listStoredResources(services, ownerId)),
  ).catch(reportError);

  return {
    ...readableStore,
    update: (change) => runOnLatestState(() => applyChange(change, false)),
    updateOptimistically: (change) => runOnLatestState(() => applyChange(change, true)),
    readBlob: (blob) => readBlob(storage, ownerId, blob),
    getImageUri: (imageName) => services.imageFiles.getImageUri(ownerId, imageName),
    close() {
      isClosed = true;
      return runExclusively(storage, async () => {});
    },
  };
}
