// These operations never parse the stored data, so they also work when no store can be opened.
import { reportError } from "@/lib/errors/reportError";

import { guardWrite } from "./errors";
import { getManifestKey, getOwnerKeyPrefix } from "./keys";
import { runExclusively } from "./lock";
import type { OwnerData } from "./ownerData";
import { commitOwnerState, EMPTY_OWNER_STATE } from "./ownerState";
import {
  listStoredResources,
  removeResources,
  type Resources,
  type StorageServices,
} from "./resources";
import { createTransaction, type Transaction } from "./transaction";
import { removeVersionedRecord } from "./versionedRecord";

/**
 * Removes every key and image of the owner. Removing the manifest is the commit: after an
 * interruption, the next store to open is empty and removes the rest.
 */
export function eraseOwnerData(services: StorageServices, ownerId: string): Promise<void> {
  return runExclusively(services.keyValueStorage, async () => {
    await removeVersionedRecord(services.keyValueStorage, getManifestKey(ownerId));
    await guardWrite(getOwnerKeyPrefix(ownerId), async () =>
      removeResources(services, ownerId, await listStoredResources(services, ownerId)),
    );
  });
}

/**
 * Commits the result of `buildData` in place of whatever is stored. A failure changes nothing.
 * The next store to open removes the blobs and images of the replaced data.
 */
export function replaceOwnerData(
  services: StorageServices,
  ownerId: string,
  buildData: (transaction: Transaction) => Promise<OwnerData>,
): Promise<void> {
  const storage = services.keyValueStorage;
  return runExclusively(storage, async () => {
    const writtenResources: Resources = { keys: [], imageNames: [] };
    const transaction = createTransaction(services, ownerId, writtenResources);
    try {
      const data = await buildData(transaction);
      await commitOwnerState(storage, ownerId, EMPTY_OWNER_STATE, data, transaction.writeBlob);
    } catch (error) {
      await removeResources(services, ownerId, writtenResources).catch(reportError);
      throw error;
    }
  });
}
