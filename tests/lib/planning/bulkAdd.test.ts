import { createFakePhotoUri } from "@/dev/fakes/imageProcessor";
import { createDraftPhoto } from "@/lib/photos/draftPhoto";
import { addBulkPosts } from "@/lib/planning/bulkAdd";
import { getTimeAhead } from "@/tests/support/posts";
import { addTestProfile, fillDisk, openTestScope, readStoredData } from "@/tests/support/scope";

async function prepareBulkInput() {
  const scope = await openTestScope();
  const photo = await createDraftPhoto(scope.services.imageProcessor, createFakePhotoUri());
  const input = {
    profileId: await addTestProfile(scope),
    items: ["a", "b", "c"].map((id) => ({ id, photo, caption: id })),
    times: [10, 20, 30].map((minutes) => getTimeAhead(scope, minutes)),
  };
  return { scope, input };
}

test("progress is reported after each photo", async () => {
  const { scope, input } = await prepareBulkInput();
  const onProgress = jest.fn();

  await addBulkPosts(scope, input, onProgress);

  expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
});

test("a disk that fills midway leaves no post and no image", async () => {
  const { scope, input } = await prepareBulkInput();

  const result = addBulkPosts(scope, input, () => fillDisk(scope.services));

  await expect(result).rejects.toMatchObject({ name: "StorageWriteError" });
  expect((await readStoredData(scope)).posts).toEqual([]);
  expect(await scope.services.imageFiles.listImages(scope.owner.id)).toEqual([]);
});

test("fewer times than items are refused", async () => {
  const { scope, input } = await prepareBulkInput();

  const result = addBulkPosts(scope, { ...input, times: input.times.slice(1) }, jest.fn());

  await expect(result).rejects.toMatchObject({ messageKey: "planning.bulk.tooFewTimes" });
});
