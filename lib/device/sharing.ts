import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedMimeType, Sharing } from "@/lib/services/sharing";

import { PICKED_FILE_DIRECTORY_NAME } from "./documentPicker";

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  "image/jpeg": "public.jpeg",
  "application/zip": "public.zip-archive",
  "text/csv": "public.comma-separated-values-text",
};

const EXPORT_DIRECTORY_NAME = "Exports";

/** The rest of the cache holds files that libraries have in use, such as the icon font. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  PICKED_FILE_DIRECTORY_NAME,
  "ImageManipulator",
  "ImagePicker",
];

export const sharing: Sharing = {
  async createTemporaryFile(fileName) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    return { uri: file.uri, appendBytes: (bytes) => file.write(bytes, { append: true }) };
  },
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async removeTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
