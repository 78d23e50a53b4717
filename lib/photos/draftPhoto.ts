import { UserError } from "@/lib/errors/UserError";
import type { Aspect, PostPhoto } from "@/lib/queue/records";
import type { ImageFile, ImageProcessor, Rectangle } from "@/lib/services/photoServices";
import { StorageWriteError } from "@/lib/storage/errors";
import type { OwnerStore } from "@/lib/storage/ownerStore";
import type { Transaction } from "@/lib/storage/transaction";

import { getCenteredCrop, getClosestAspect, getOutputSize } from "./cropGeometry";

/** Leaves room to zoom in before the output has to be enlarged. */
const MAX_SOURCE_LENGTH = 2560;
/** The width at which Instagram stores photos. */
const OUTPUT_WIDTH = 1080;
/** A third of a phone's width, which is one cell of the grid preview. */
const THUMBNAIL_WIDTH = 420;

/** A photo while it is edited. Nothing is rendered or stored until `storePhoto`. */
export interface DraftPhoto {
  source: ImageFile;
  aspect: Aspect;
  crop: Rectangle;
}

function throwImageError(cause: unknown): never {
  throw cause instanceof StorageWriteError
    ? cause
    : new UserError("editor.errors.photoUnreadable", {}, { cause });
}

/** Downscales the picked file at `uri`, and centers the crop that keeps the most of it. */
export async function createDraftPhoto(
  imageProcessor: ImageProcessor,
  uri: string,
): Promise<DraftPhoto> {
  const source = await imageProcessor.downscaleImage(uri, MAX_SOURCE_LENGTH).catch(throwImageError);
  const aspect = getClosestAspect(source.size);
  return { source, aspect, crop: getCenteredCrop(source.size, aspect) };
}

/** Starts from the stored source, so a new crop can bring back what the last one cut off. */
export function getDraftPhoto(store: OwnerStore, photo: PostPhoto): DraftPhoto {
  const source = { uri: store.getImageUri(photo.sourceName), size: photo.sourceSize };
  return { source, aspect: photo.aspect, crop: photo.crop };
}

/** Writes three new files, so the result shares none with the post that `draft` came from. */
export async function storePhoto(
  imageProcessor: ImageProcessor,
  transaction: Transaction,
  { source, aspect, crop }: DraftPhoto,
): Promise<PostPhoto> {
  function renderRegion(uri: string, region: Rectangle, width: number): Promise<ImageFile> {
    return imageProcessor
      .cropImage(uri, region, getOutputSize(aspect, width))
      .catch(throwImageError);
  }

  const image = await renderRegion(source.uri, crop, OUTPUT_WIDTH);
  const thumbnail = await renderRegion(image.uri, { x: 0, y: 0, ...image.size }, THUMBNAIL_WIDTH);
  return {
    aspect,
    crop,
    sourceSize: source.size,
    sourceName: await transaction.copyImage(source.uri),
    imageName: await transaction.copyImage(image.uri),
    thumbnailName: await transaction.copyImage(thumbnail.uri),
  };
}
