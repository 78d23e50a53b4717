import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";

import type { ImageFile, ImageProcessor } from "@/lib/services/photoServices";
import { StorageWriteError } from "@/lib/storage/errors";

const JPEG_QUALITY = 0.9;

/**
 * Encodes the decoded pixels, so no EXIF field of the source reaches the file. Releases the native
 * bitmaps at once, because a batch of photos would otherwise hold them until garbage collection.
 */
async function renderJpeg(context: ImageManipulatorContext): Promise<ImageFile> {
  const image = await context.renderAsync().finally(() => context.release());
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, size: { width, height } };
  } catch (cause) {
    throw new StorageWriteError("temporary JPEG", { cause });
  } finally {
    image.release();
  }
}

export const imageProcessor: ImageProcessor = {
  // Unlike `resize`, these options downsample while decoding: 48 megapixels would take 190 MB.
  downscaleImage: async (uri, maxLength) =>
    renderJpeg(ImageManipulator.manipulate(uri, { maxWidth: maxLength, maxHeight: maxLength })),
  cropImage: async (uri, { x, y, width, height }, outputSize) =>
    renderJpeg(
      ImageManipulator.manipulate(uri)
        .crop({ originX: x, originY: y, width, height })
        .resize(outputSize),
    ),
};
