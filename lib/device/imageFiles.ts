import { Directory, File, Paths } from "expo-file-system";

import type { ImageFiles } from "@/lib/services/imageFiles";

function getDirectory(ownerId: string): Directory {
  return new Directory(Paths.document, "images", ownerId);
}

function getFile(ownerId: string, fileName: string): File {
  return new File(getDirectory(ownerId), fileName);
}

function prepareFile(ownerId: string, fileName: string): File {
  getDirectory(ownerId).create({ intermediates: true, idempotent: true });
  return getFile(ownerId, fileName);
}

export const imageFiles: ImageFiles = {
  copyImage: async (ownerId, fileName, sourceUri) =>
    new File(sourceUri).copy(prepareFile(ownerId, fileName)),
  writeImage: async (ownerId, fileName, bytes) => prepareFile(ownerId, fileName).write(bytes),
  readImage: async (ownerId, fileName) => getFile(ownerId, fileName).bytes(),
  async removeImage(ownerId, fileName) {
    const file = getFile(ownerId, fileName);
    if (file.exists) {
      file.delete();
    }
  },
  async listImages(ownerId) {
    const directory = getDirectory(ownerId);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  getImageUri: (ownerId, fileName) => getFile(ownerId, fileName).uri,
};
