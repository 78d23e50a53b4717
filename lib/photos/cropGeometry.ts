import { type Aspect, ASPECTS } from "@/lib/queue/records";
import type { Rectangle, Size } from "@/lib/services/photoServices";

// A crop is a rectangle in pixels of the upright source image. Functions marked as worklets also
// run on the UI thread, during gestures, and must be declared before the worklets that call them.

/** Width divided by height. */
export const ASPECT_RATIOS: Record<Aspect, number> = {
  "1:1": 1,
  "4:5": 4 / 5,
  "3:4": 3 / 4,
  "1.91:1": 1.91,
};

/** Relative to the largest crop that fits the source. */
const MAX_ZOOM = 4;

/** A position inside a crop, from 0 to 1 on each axis. */
interface Anchor {
  x: number;
  y: number;
}

export const CENTER_ANCHOR: Anchor = { x: 0.5, y: 0.5 };

function clampValue(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.max(minimum, Math.min(maximum, value));
}

/** Returns the largest size with `ratio` that fits inside `bounds`. */
export function fitSize(bounds: Size, ratio: number): Size {
  "worklet";
  const width = Math.min(bounds.width, bounds.height * ratio);
  return { width, height: width / ratio };
}

/** Stops at the edges of the source. */
export function moveCrop(
  crop: Rectangle,
  sourceSize: Size,
  offsetX: number,
  offsetY: number,
): Rectangle {
  "worklet";
  return {
    x: clampValue(crop.x + offsetX, 0, sourceSize.width - crop.width),
    y: clampValue(crop.y + offsetY, 0, sourceSize.height - crop.height),
    width: crop.width,
    height: crop.height,
  };
}

/** Keeps the source pixel at `anchor` in position, as far as the edges of the source allow. */
function resizeCrop(crop: Rectangle, sourceSize: Size, size: Size, anchor: Anchor): Rectangle {
  "worklet";
  return moveCrop(
    { x: crop.x, y: crop.y, width: size.width, height: size.height },
    sourceSize,
    (crop.width - size.width) * anchor.x,
    (crop.height - size.height) * anchor.y,
  );
}

/** A `factor` above 1 zooms in. The total zoom stays between 1 and MAX_ZOOM. */
export function zoomCrop(
  crop: Rectangle,
  sourceSize: Size,
  aspect: Aspect,
  factor: number,
  anchor: Anchor,
): Rectangle {
  "worklet";
  const ratio = ASPECT_RATIOS[aspect];
  const maxWidth = fitSize(sourceSize, ratio).width;
  const width = clampValue(crop.width / factor, maxWidth / MAX_ZOOM, maxWidth);
  return resizeCrop(crop, sourceSize, { width, height: width / ratio }, anchor);
}

/** Keeps the center and the zoom of `crop`. */
export function changeCropAspect(
  crop: Rectangle,
  sourceSize: Size,
  previousAspect: Aspect,
  aspect: Aspect,
): Rectangle {
  const zoom = fitSize(sourceSize, ASPECT_RATIOS[previousAspect]).width / crop.width;
  const { width, height } = fitSize(sourceSize, ASPECT_RATIOS[aspect]);
  const size = { width: width / zoom, height: height / zoom };
  return resizeCrop(crop, sourceSize, size, CENTER_ANCHOR);
}

/** Returns whole pixels inside the source, as the native crop requires. */
export function roundCrop(crop: Rectangle, sourceSize: Size): Rectangle {
  const roundedCrop = {
    x: Math.round(crop.x),
    y: Math.round(crop.y),
    width: clampValue(Math.round(crop.width), 1, sourceSize.width),
    height: clampValue(Math.round(crop.height), 1, sourceSize.height),
  };
  return moveCrop(roundedCrop, sourceSize, 0, 0);
}

export function getCenteredCrop(sourceSize: Size, aspect: Aspect): Rectangle {
  const size = fitSize(sourceSize, ASPECT_RATIOS[aspect]);
  const crop = resizeCrop({ x: 0, y: 0, ...sourceSize }, sourceSize, size, CENTER_ANCHOR);
  return roundCrop(crop, sourceSize);
}

/** Returns the aspect whose largest crop keeps the most of the source. */
export function getClosestAspect(sourceSize: Size): Aspect {
  function getCropArea(aspect: Aspect): number {
    const { width, height } = fitSize(sourceSize, ASPECT_RATIOS[aspect]);
    return width * height;
  }
  return ASPECTS.reduce((closest, aspect) =>
    getCropArea(aspect) > getCropArea(closest) ? aspect : closest,
  );
}

export function getOutputSize(aspect: Aspect, width: number): Size {
  // Rounding up keeps a landscape image within 1.91:1, the widest ratio that Instagram accepts.
  return { width, height: Math.ceil(width / ASPECT_RATIOS[aspect]) };
}
