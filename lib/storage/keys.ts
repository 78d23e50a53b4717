import type { BlobReference } from "./fields";

export const SESSION_KEY = "session";
export const SETTINGS_KEY = "settings";

export function getOwnerKeyPrefix(ownerId: string): string {
  return `owner/${ownerId}/`;
}

export function getManifestKey(ownerId: string): string {
  return `${getOwnerKeyPrefix(ownerId)}manifest`;
}

export function getChunkKey(ownerId: string, blobId: string, chunkIndex: number): string {
  return `${getOwnerKeyPrefix(ownerId)}blob/${blobId}/${chunkIndex}`;
}

export function listChunkKeys(ownerId: string, blob: BlobReference): string[] {
  return Array.from({ length: blob.chunkCount }, (_, index) =>
    getChunkKey(ownerId, blob.id, index),
  );
}
