import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedMimeType, Sharing } from "@/lib/services/sharing";

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedMimeType, string> = {
  "image/jpeg": "public.jpeg",
  "application/zip": "public.zip-archive",
  "text/csv": "public.comma-separated-values-text",
};

export const sharing: Sharing = {
  async createTemporaryFile(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    return { uri: file.uri, appendBytes: (bytes) => file.write(bytes, { append: true }) };
  },
  shareFile: (uri, mimeType) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async removeTemporaryFiles() {
    for (const entry of Paths.cache.list()) {
      entry.delete();
    }
  },
};
