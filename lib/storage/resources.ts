import type { Services } from "@/lib/services/services";

import { getManifestKey, getOwnerKeyPrefix, listChunkKeys } from "./keys";
import { listReferencedBlobs, listReferencedImages } from "./ownerData";
import type { OwnerState } from "./ownerState";

export type StorageServices = Pick<Services, "createId" | "imageFiles" | "keyValueStorage">;

/** Storage keys and image files of one owner. */
export interface Resources {
  keys: string[];
  imageNames: string[];
}

export function listReferencedResources(ownerId: string, state: OwnerState): Resources {
  const blobs = [...Object.values(state.manifest), ...listReferencedBlobs(state.data)];
  return {
    keys: [getManifestKey(ownerId), ...blobs.flatMap((blob) => listChunkKeys(ownerId, blob))],
    imageNames: listReferencedImages(state.data),
  };
}

export async function listStoredResources(
  services: StorageServices,
  ownerId: string,
): Promise<Resources> {
  const allKeys = await services.keyValueStorage.listKeys();
  return {
    keys: allKeys.filter((key) => key.startsWith(getOwnerKeyPrefix(ownerId))),
    imageNames: await services.imageFiles.listImages(ownerId),
  };
}

function subtractValues(values: string[], excludedValues: string[]): string[] {
  const excluded = new Set(excludedValues);
  return values.filter((value) => !excluded.has(value));
}

export function subtractResources(resources: Resources, excluded: Resources): Resources {
  return {
    keys: subtractValues(resources.keys, excluded.keys),
    imageNames: subtractValues(resources.imageNames, excluded.imageNames),
  };
}

export async function removeResources(
  services: StorageServices,
  ownerId: string,
  resources: Resources,
): Promise<void> {
  if (resources.keys.length > 0) {
    await services.keyValueStorage.removeMany(resources.keys);
  }
  for (const imageName of resources.imageNames) {
    await services.imageFiles.removeImage(ownerId, imageName);
  }
}
