import { splitIntoChunks } from "./blobs";
import { guardWrite } from "./errors";
import type { BlobReference } from "./fields";
import { getChunkKey } from "./keys";
import type { Resources, StorageServices } from "./resources";

/** Writes content under new names. It becomes part of the data when a record references it. */
export interface Transaction {
  writeBlob(text: string): Promise<BlobReference>;
  /** Resolves to the file name of the copy. */
  copyImage(sourceUri: string): Promise<string>;
  /** Resolves to the name of the new file. */
  writeImage(bytes: Uint8Array): Promise<string>;
}

/** Adds each key and file name to `writtenResources` before writing it. */
export function createTransaction(
  services: StorageServices,
  ownerId: string,
  writtenResources: Resources,
): Transaction {
  async function addImage(write: (fileName: string) => Promise<void>): Promise<string> {
    const fileName = `${services.createId()}.jpg`;
    writtenResources.imageNames.push(fileName);
    await guardWrite(fileName, () => write(fileName));
    return fileName;
  }

  return {
    async writeBlob(text) {
      const id = services.createId();
      const chunks = splitIntoChunks(text);
      // One native call per chunk keeps each block of the JavaScript thread short.
      for (const [index, chunk] of chunks.entries()) {
        const key = getChunkKey(ownerId, id, index);
        writtenResources.keys.push(key);
        await guardWrite(key, () => services.keyValueStorage.setMany([[key, chunk]]));
      }
      return { id, chunkCount: chunks.length };
    },
    copyImage: (sourceUri) =>
      addImage((fileName) => services.imageFiles.copyImage(ownerId, fileName, sourceUri)),
    writeImage: (bytes) =>
      addImage((fileName) => services.imageFiles.writeImage(ownerId, fileName, bytes)),
  };
}
