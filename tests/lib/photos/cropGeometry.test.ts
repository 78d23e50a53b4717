import * as fc from "fast-check";

import {
  ASPECT_RATIOS,
  CENTER_ANCHOR,
  changeCropAspect,
  getCenteredCrop,
  getClosestAspect,
  getOutputSize,
  moveCrop,
  roundCrop,
  zoomCrop,
} from "@/lib/photos/cropGeometry";
import { ASPECTS } from "@/lib/queue/records";

const PORTRAIT = { width: 1920, height: 2560 };
const LANDSCAPE = { width: 2560, height: 1440 };
const SQUARE_CROP = { x: 0, y: 320, width: 1920, height: 1920 };

test.each([
  [PORTRAIT, "1:1", SQUARE_CROP],
  [PORTRAIT, "4:5", { x: 0, y: 80, width: 1920, height: 2400 }],
  [PORTRAIT, "3:4", { x: 0, y: 0, width: 1920, height: 2560 }],
  [PORTRAIT, "1.91:1", { x: 0, y: 777, width: 1920, height: 1005 }],
  [LANDSCAPE, "1:1", { x: 560, y: 0, width: 1440, height: 1440 }],
  [LANDSCAPE, "4:5", { x: 704, y: 0, width: 1152, height: 1440 }],
  [LANDSCAPE, "3:4", { x: 740, y: 0, width: 1080, height: 1440 }],
  [LANDSCAPE, "1.91:1", { x: 0, y: 50, width: 2560, height: 1340 }],
] as const)("the centered crop of %j at %s is the largest that fits", (size, aspect, expected) => {
  expect(getCenteredCrop(size, aspect)).toEqual(expected);
});

test.each([
  [PORTRAIT, "3:4"],
  [LANDSCAPE, "1.91:1"],
  [{ width: 1000, height: 1100 }, "1:1"],
  [{ width: 1080, height: 1350 }, "4:5"],
])("the aspect closest to %j is %s", (size, expected) => {
  expect(getClosestAspect(size)).toBe(expected);
});

test.each([
  ["1:1", 1080],
  ["4:5", 1350],
  ["3:4", 1440],
  ["1.91:1", 566],
] as const)("a %s output that is 1080 pixels wide is %d high", (aspect, height) => {
  expect(getOutputSize(aspect, 1080)).toEqual({ width: 1080, height });
});

test("moving stops at the edges of the source", () => {
  expect(moveCrop(SQUARE_CROP, PORTRAIT, -50, 5000)).toEqual({ ...SQUARE_CROP, y: 640 });
});

test("zooming keeps the pixel at the anchor in position", () => {
  const actual = zoomCrop(SQUARE_CROP, PORTRAIT, "1:1", 2, { x: 1, y: 0.25 });

  expect(actual).toEqual({ x: 960, y: 560, width: 960, height: 960 });
});

test("zooming in stops at four times", () => {
  expect(zoomCrop(SQUARE_CROP, PORTRAIT, "1:1", 100, CENTER_ANCHOR).width).toBe(480);
});

test("zooming out stops at the largest crop", () => {
  expect(zoomCrop(SQUARE_CROP, PORTRAIT, "1:1", 0.1, CENTER_ANCHOR)).toEqual(SQUARE_CROP);
});

test("changing the aspect keeps the center and the zoom", () => {
  const crop = { x: 100, y: 500, width: 960, height: 960 };

  const actual = changeCropAspect(crop, PORTRAIT, "1:1", "4:5");

  expect(actual).toEqual({ x: 100, y: 380, width: 960, height: 1200 });
});

test("any gestures give whole pixels inside the source, at the aspect's ratio", () => {
  const length = fc.integer({ min: 1, max: 2560 });
  const offset = fc.integer({ min: -3000, max: 3000 });
  const step = fc.record({
    aspect: fc.constantFrom(...ASPECTS),
    factor: fc.double({ min: 0.1, max: 10, noNaN: true }),
    offsetX: offset,
    offsetY: offset,
  });
  fc.assert(
    fc.property(fc.record({ width: length, height: length }), fc.array(step), (size, steps) => {
      let aspect = getClosestAspect(size);
      let crop = getCenteredCrop(size, aspect);
      for (const next of steps) {
        crop = changeCropAspect(crop, size, aspect, next.aspect);
        aspect = next.aspect;
        crop = zoomCrop(crop, size, aspect, next.factor, CENTER_ANCHOR);
        crop = moveCrop(crop, size, next.offsetX, next.offsetY);
      }

      const { x, y, width, height } = roundCrop(crop, size);

      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1) >= 0).toBe(true);
      expect(x + width).toBeLessThanOrEqual(size.width);
      expect(y + height).toBeLessThanOrEqual(size.height);
      expect(Math.abs(width - height * ASPECT_RATIOS[aspect])).toBeLessThan(2);
    }),
    { seed: 1, numRuns: 500 },
  );
});
