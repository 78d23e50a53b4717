import { createFakePhotoUri, type FakePhoto, readFakePhoto } from "@/dev/fakes/imageProcessor";
import { createDraftPhoto, storePhoto } from "@/lib/photos/draftPhoto";
import { StorageWriteError } from "@/lib/storage/errors";
import { addTestPost } from "@/tests/support/posts";
import { addTestProfile, fillDisk, openTestScope } from "@/tests/support/scope";

/** Resolves to the content of the three files of a post with `photo`. */
async function storeFakePhoto(photo: Partial<FakePhoto>) {
  const scope = await openTestScope();
  const { imageProcessor } = scope.services;
  const draft = await createDraftPhoto(imageProcessor, createFakePhotoUri(photo));
  const post = await addTestPost(scope, await addTestProfile(scope), {
    createPhoto: (transaction) => storePhoto(imageProcessor, transaction, draft),
  });
  const { sourceName, imageName, thumbnailName } = post.photo;
  return [sourceName, imageName, thumbnailName].map((name) =>
    readFakePhoto(scope.store.getImageUri(name)),
  );
}

test("a 48-megapixel photo is downscaled before it is shown", async () => {
  const { services } = await openTestScope();
  const uri = createFakePhotoUri({ width: 8064, height: 6048 });

  const { source } = await createDraftPhoto(services.imageProcessor, uri);

  expect(readFakePhoto(source.uri)).toMatchObject({ width: 2560, height: 1920 });
});

test("a stored photo has a source, a 1080-pixel output and a thumbnail", async () => {
  const actual = await storeFakePhoto({ width: 3000, height: 4000 });

  expect(actual).toMatchObject([
    { width: 1920, height: 2560 },
    { width: 1080, height: 1440 },
    { width: 420, height: 560 },
  ]);
});

test("a rotated source is cropped in its upright orientation", async () => {
  const [, actual] = await storeFakePhoto({ width: 4000, height: 2250, isRotated: true });

  expect(actual.region).toEqual({ x: 0, y: 320, width: 1440, height: 1920 });
});

test("no stored file has location metadata", async () => {
  const files = await storeFakePhoto({ width: 1080, height: 1080, hasLocation: true });

  expect(files.filter((file) => file.hasLocation)).toEqual([]);
});

test("an unreadable file is refused with a message", async () => {
  const { services } = await openTestScope();

  const result = createDraftPhoto(services.imageProcessor, "data:image/jpeg;base64,AAAA");

  await expect(result).rejects.toMatchObject({ messageKey: "editor.errors.photoUnreadable" });
});

test("a full disk is not reported as an unreadable file", async () => {
  const { services } = await openTestScope();
  fillDisk(services);

  const result = createDraftPhoto(services.imageProcessor, createFakePhotoUri());

  await expect(result).rejects.toBeInstanceOf(StorageWriteError);
});
