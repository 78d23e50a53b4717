import { randomUUID } from "expo-crypto";
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { DocumentPicker, PickedFile } from "@/lib/services/documentPicker";

export const PICKED_FILE_DIRECTORY_NAME = "DocumentPicker";

/** iOS always hands over a copy and never deletes it, so the copy moves to where the app can. */
function moveToCache(file: File): void {
  const directory = new Directory(Paths.cache, PICKED_FILE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  file.moveSync(directory);
}

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  if (Platform.OS === "ios") {
    moveToCache(file);
  }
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
