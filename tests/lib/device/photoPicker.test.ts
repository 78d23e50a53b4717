import * as ImagePicker from "expo-image-picker";

import { photoPicker } from "@/lib/device/photoPicker";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } =
  jest.mocked(ImagePicker);

function createResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4000, height: 3000 })) };
}

function setCameraPermission(granted: boolean) {
  const status = (granted ? "granted" : "denied") as ImagePicker.PermissionStatus;
  requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status,
    canAskAgain: false,
    expires: "never",
  });
}

beforeEach(() => jest.resetAllMocks());

test("several photos are picked in order, up to the limit, without re-encoding", async () => {
  launchImageLibraryAsync.mockResolvedValue(createResult("file:///b.heic", "file:///a.jpg"));

  const actual = await photoPicker.pickPhotos(20);

  expect(actual).toEqual({ status: "completed", uris: ["file:///b.heic", "file:///a.jpg"] });
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    quality: 1,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 20,
  });
});

test("one photo is picked without multiple selection", async () => {
  launchImageLibraryAsync.mockResolvedValue(createResult("file:///a.jpg"));

  await photoPicker.pickPhotos(1);

  expect(launchImageLibraryAsync.mock.calls[0][0]?.allowsMultipleSelection).toBe(false);
});

test("a cancelled picker gives no photos", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(1)).toEqual({ status: "completed", uris: [] });
});

test("the camera opens when its permission is granted", async () => {
  setCameraPermission(true);
  launchCameraAsync.mockResolvedValue(createResult("file:///a.jpg"));

  expect(await photoPicker.takePhoto()).toEqual({ status: "completed", uris: ["file:///a.jpg"] });
});

test("the camera stays closed when its permission is denied", async () => {
  setCameraPermission(false);

  expect(await photoPicker.takePhoto()).toEqual({ status: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
