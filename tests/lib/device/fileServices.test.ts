import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { documentPicker } from "@/lib/device/documentPicker";
import { imageFiles } from "@/lib/device/imageFiles";
import { sharing } from "@/lib/device/sharing";

// jest-expo backs expo-file-system with the in-memory file system that the package ships.
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function createCacheFile(name, ...bytes) {
  const file = new File(Paths.cache, name);
  await file.write(Uint8Array.from(bytes));
  return file;
}

describe("documentPicker", () => {
  async function pickFile(...bytes) {
    const { uri } = await createCacheFile("picked", ...bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "export.zip" }] });
    return (await documentPicker.pickFiles({ multiple: true }))[0];
  }

  test("does not copy files before their size is known", async () => {
    await pickFile(1);

    expect(getDocumentAsync).toHaveBeenCalledWith({ multiple: true, copyToCacheDirectory: false });
  });

  test("takes the size from the file when the picker reports none", async () => {
    expect(await pickFile(1, 2, 3)).toMatchObject({ name: "export.zip", size: 3 });
  });

  test("reads a byte range", async () => {
    const file = await pickFile(1, 2, 3, 4);

    expect([...(await file.readBytes(1, 2))]).toEqual([2, 3]);
  });

  test("the copy that iOS hands over is removed with the temporary files", async () => {
    const file = await pickFile(1);

    await sharing.removeTemporaryFiles();

    const isReadable = await file.readBytes(0, 1).then(
      () => true,
      () => false,
    );
    // On Android, the file is the owner's original.
    expect(isReadable).toBe(Platform.OS === "android");
  });

  test("returns no files when cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFiles({ multiple: true })).toEqual([]);
  });
});

describe("imageFiles", () => {
  test("keeps a copy after its source is deleted", async () => {
    const source = await createCacheFile("source.jpg", 7, 8);

    await imageFiles.copyImage("copy-owner", "a.jpg", source.uri);
    source.delete();

    expect([...(await imageFiles.readImage("copy-owner", "a.jpg"))]).toEqual([7, 8]);
  });

  test("stores images under the document directory, by owner", () => {
    expect(imageFiles.getImageUri("owner", "a.jpg")).toBe(
      new File(Paths.document, "images/owner/a.jpg").uri,
    );
  });

  test("lists only the owner's remaining images", async () => {
    await imageFiles.writeImage("list-owner", "a.jpg", Uint8Array.of(1));
    await imageFiles.writeImage("list-owner", "b.jpg", Uint8Array.of(1));
    await imageFiles.writeImage("other-owner", "c.jpg", Uint8Array.of(1));

    await imageFiles.removeImage("list-owner", "a.jpg");

    expect(await imageFiles.listImages("list-owner")).toEqual(["b.jpg"]);
  });

  test("lists nothing for an owner without a directory", async () => {
    expect(await imageFiles.listImages("new-owner")).toEqual([]);
  });

  test("ignores the removal of a missing image", async () => {
    await expect(imageFiles.removeImage("new-owner", "a.jpg")).resolves.toBeUndefined();
  });
});

describe("sharing", () => {
  test("replaces an earlier temporary file and appends to it", async () => {
    await (await sharing.createTemporaryFile("list.csv")).appendBytes(Uint8Array.of(9));

    const file = await sharing.createTemporaryFile("list.csv");
    await file.appendBytes(Uint8Array.of(1));
    await file.appendBytes(Uint8Array.of(2));

    expect([...(await new File(file.uri).bytes())]).toEqual([1, 2]);
  });

  test("passes the MIME type for Android and the UTI for iOS", async () => {
    await sharing.shareFile("file:///a.jpg", "image/jpeg");

    expect(shareAsync).toHaveBeenCalledWith("file:///a.jpg", {
      mimeType: "image/jpeg",
      UTI: "public.jpeg",
    });
  });

  test("removes temporary files", async () => {
    const file = await sharing.createTemporaryFile("backup.zip");

    await sharing.removeTemporaryFiles();

    expect(new File(file.uri).exists).toBe(false);
  });

  test("keeps the cache files of other libraries", async () => {
    const font = await createCacheFile("ExponentAsset-1.ttf", 1);

    await sharing.removeTemporaryFiles();

    expect(font.exists).toBe(true);
  });
});
