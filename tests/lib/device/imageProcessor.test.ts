import { ImageManipulator, type ImageManipulatorContext } from "expo-image-manipulator";

import { imageProcessor } from "@/lib/device/imageProcessor";
import { StorageWriteError } from "@/lib/storage/errors";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const SOURCE_URI = "file:///picked.heic";

function mockManipulator() {
  const result = { uri: "file:///cache/result.jpg", width: 1920, height: 2560 };
  const image = { saveAsync: jest.fn().mockResolvedValue(result), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}

test("downscaling bounds both sides while decoding", async () => {
  mockManipulator();

  await imageProcessor.downscaleImage(SOURCE_URI, 2560);

  const expected = { maxWidth: 2560, maxHeight: 2560 };
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith(SOURCE_URI, expected);
});

test("the result is a JPEG with the size of the rendered, upright image", async () => {
  const { image } = mockManipulator();

  const actual = await imageProcessor.downscaleImage(SOURCE_URI, 2560);

  expect(actual).toEqual({ uri: "file:///cache/result.jpg", size: { width: 1920, height: 2560 } });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.9 });
});

test("cropImage crops before it resizes", async () => {
  const { crop, resize } = mockManipulator().context;
  const outputSize = { width: 1080, height: 1350 };

  await imageProcessor.cropImage(SOURCE_URI, { x: 1, y: 2, width: 80, height: 100 }, outputSize);

  expect(crop).toHaveBeenCalledWith({ originX: 1, originY: 2, width: 80, height: 100 });
  expect(resize).toHaveBeenCalledWith(outputSize);
  expect(crop.mock.invocationCallOrder[0]).toBeLessThan(resize.mock.invocationCallOrder[0]);
});

test("a failed decode rejects with its own error and releases the context", async () => {
  const { context } = mockManipulator();
  const expected = new Error("Loading bitmap failed");
  context.renderAsync.mockRejectedValue(expected);

  await expect(imageProcessor.downscaleImage(SOURCE_URI, 2560)).rejects.toBe(expected);
  expect(context.release).toHaveBeenCalled();
});

test("a failed write rejects with a StorageWriteError and releases the image", async () => {
  const { image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error("ENOSPC"));

  await expect(imageProcessor.downscaleImage(SOURCE_URI, 2560)).rejects.toThrow(StorageWriteError);
  expect(image.release).toHaveBeenCalled();
});
