import type { ImageFiles } from "@/lib/services/imageFiles";

import type { FakeDisk } from "./disk";

/** Fake files are data URIs, which browsers display and tests can compare. */
export function encodeDataUri(bytes: Uint8Array, mimeType: string): string {
  const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
  return `data:${mimeType};base64,${btoa(binaryText)}`;
}

export function decodeDataUri(uri: string): Uint8Array {
  const binaryText = atob(uri.slice(uri.indexOf(",") + 1));
  return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
}

function getImageKey(ownerId: string, fileName: string): string {
  return `images/${ownerId}/${fileName}`;
}

export function createFakeImageFiles(disk: FakeDisk): ImageFiles {
  function findDataUri(ownerId: string, fileName: string): string | undefined {
    return disk.entries.get(getImageKey(ownerId, fileName)) as string | undefined;
  }

  return {
    async copyImage(ownerId, fileName, sourceUri) {
      if (!sourceUri.startsWith("data:")) {
        throw new Error(`sourceUri "${sourceUri}" does not exist`);
      }
      await disk.writeEntry(getImageKey(ownerId, fileName), sourceUri);
    },
    writeImage: (ownerId, fileName, bytes) =>
      disk.writeEntry(getImageKey(ownerId, fileName), encodeDataUri(bytes, "image/jpeg")),
    async readImage(ownerId, fileName) {
      const uri = findDataUri(ownerId, fileName);
      if (uri === undefined) {
        throw new Error(`Image "${fileName}" of owner "${ownerId}" does not exist`);
      }
      return decodeDataUri(uri);
    },
    removeImage: (ownerId, fileName) => disk.removeEntry(getImageKey(ownerId, fileName)),
    listImages: async (ownerId) => disk.listKeys(getImageKey(ownerId, "")),
    getImageUri: (ownerId, fileName) => findDataUri(ownerId, fileName) ?? `missing:${fileName}`,
  };
}
