import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";

import type { DocumentPicker, PickedFile } from "@/lib/services/documentPicker";

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    async readBytes(offset, length) {
      // File.slice() would read the whole file first.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ multiple }) {
    // The default would copy a multi-gigabyte export before its size can be checked.
    const result = await getDocumentAsync({ multiple, copyToCacheDirectory: false });
    return result.canceled ? [] : result.assets.map(createPickedFile);
  },
};
