import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker, PickResult } from "@/lib/services/photoServices";

/** At quality 1 the picker copies the file. At any other, it decodes all of its pixels. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: "images", quality: 1 };

function mapPickerResult(result: ImagePickerResult): PickResult {
  return { status: "completed", uris: result.canceled ? [] : result.assets.map(({ uri }) => uri) };
}

export const photoPicker: PhotoPicker = {
  // The system photo picker runs outside the app, so it needs no permission on either platform.
  pickPhotos: async (maxCount) =>
    mapPickerResult(
      await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        orderedSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    return permission.granted
      ? mapPickerResult(await launchCameraAsync(PICKER_OPTIONS))
      : { status: "denied" };
  },
};
