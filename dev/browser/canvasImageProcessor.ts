import { getDownscaledSize } from "@/dev/fakes/imageProcessor";
import type { ImageFile, ImageProcessor, Rectangle, Size } from "@/lib/services/photoServices";

/** The browser applies the EXIF orientation while it decodes. */
async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

/** Closes `image`. The result is a data URI, which is what the fake disk stores. */
function renderJpeg(image: ImageBitmap, region: Rectangle, size: Size): ImageFile {
  const canvas = Object.assign(document.createElement("canvas"), size);
  const context = canvas.getContext("2d");
  if (context === null) {
    throw new Error(`Cannot create a canvas of ${size.width}x${size.height} pixels`);
  }
  const { x, y, width, height } = region;
  context.imageSmoothingQuality = "high";
  context.drawImage(image, x, y, width, height, 0, 0, size.width, size.height);
  image.close();
  return { uri: canvas.toDataURL("image/jpeg", 0.9), size };
}

export const canvasImageProcessor: ImageProcessor = {
  async downscaleImage(uri, maxLength) {
    const image = await decodeImage(uri);
    const region = { x: 0, y: 0, width: image.width, height: image.height };
    return renderJpeg(image, region, getDownscaledSize(region, maxLength));
  },
  cropImage: async (uri, region, outputSize) =>
    renderJpeg(await decodeImage(uri), region, outputSize),
};
