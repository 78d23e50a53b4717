import type { ImageFile, ImageProcessor, Rectangle, Size } from "@/lib/services/photoServices";
import { guardWrite } from "@/lib/storage/errors";

import type { FakeDisk } from "./disk";
import { decodeDataUri, encodeDataUri } from "./imageFiles";

/** The content of a fake image file: a description instead of pixels. */
export interface FakePhoto extends Size {
  name: string;
  /** The pixels are stored on their side, and an EXIF orientation turns them upright. */
  isRotated?: boolean;
  hasLocation?: boolean;
  /** The region of the parent image that this one shows. */
  region?: Rectangle;
}

export function createFakePhotoUri(photo: Partial<FakePhoto> = {}): string {
  const content: FakePhoto = { name: "photo", width: 3000, height: 4000, ...photo };
  return encodeDataUri(new TextEncoder().encode(JSON.stringify(content)), "image/jpeg");
}

/** Throws when `uri` is not a result of `createFakePhotoUri`. */
export function readFakePhoto(uri: string): FakePhoto {
  return JSON.parse(new TextDecoder().decode(decodeDataUri(uri)));
}

export function getDownscaledSize({ width, height }: Size, maxLength: number): Size {
  const scale = Math.min(1, maxLength / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Android rejects a region that is empty or leaves the image, and truncates fractions. */
function validateRegion(region: Rectangle, size: Size): void {
  const { x, y, width, height } = region;
  const isInside = Math.min(x, y) >= 0 && x + width <= size.width && y + height <= size.height;
  if (!isInside || Math.min(width, height) < 1 || ![x, y, width, height].every(Number.isInteger)) {
    throw new Error(`region ${JSON.stringify(region)} is invalid for ${size.width}x${size.height}`);
  }
}

export function createFakeImageProcessor(disk: FakeDisk): ImageProcessor {
  async function writePhoto(name: string, size: Size, region?: Rectangle): Promise<ImageFile> {
    await guardWrite(name, async () => disk.beforeWrite("write", `cache/${name}`));
    return { uri: createFakePhotoUri({ name, ...size, region }), size };
  }

  return {
    async downscaleImage(uri, maxLength) {
      const { name, width, height, isRotated } = readFakePhoto(uri);
      const uprightSize = isRotated ? { width: height, height: width } : { width, height };
      return writePhoto(name, getDownscaledSize(uprightSize, maxLength));
    },
    async cropImage(uri, region, outputSize) {
      const photo = readFakePhoto(uri);
      validateRegion(region, photo);
      return writePhoto(photo.name, outputSize, region);
    },
  };
}
