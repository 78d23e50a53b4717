import { editPost } from "@/lib/queue/postCommands";
import { sharePost } from "@/lib/queue/sharePost";
import { addTestPost, createPostInput, getTestPost, TEST_IMAGE_BYTES } from "@/tests/support/posts";
import { openQueueScope } from "@/tests/support/reminders";
import { fillDisk, readStoredData, type TestScope } from "@/tests/support/scope";

let scope: TestScope;
let profileId: string;
let postId: string;

beforeEach(async () => {
  ({ scope, profileId } = await openQueueScope());
  postId = (await addTestPost(scope, profileId, { caption: "Morning light\n#sunrise" })).id;
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

afterEach(() => jest.restoreAllMocks());

function shareTestPost() {
  return sharePost(scope, getTestPost(scope, postId));
}

test("copies the caption unchanged", async () => {
  await shareTestPost();

  expect(scope.services.clipboard.text).toBe("Morning light\n#sunrise");
});

test("does not write to the clipboard when there is no caption", async () => {
  await sharePost(scope, await addTestPost(scope, profileId, { caption: "" }));

  expect(scope.services.clipboard.text).toBeNull();
});

test("shares the cropped image", async () => {
  await shareTestPost();

  expect(scope.services.sharing.sharedFiles).toMatchObject([
    { mimeType: "image/jpeg", bytes: TEST_IMAGE_BYTES },
  ]);
});

test("saves an image to the camera roll once", async () => {
  await shareTestPost();
  await shareTestPost();

  const expected = scope.store.getImageUri(getTestPost(scope, postId).photo.imageName);
  expect(scope.services.cameraRoll.savedUris).toEqual([expected]);
});

test("saves again after the photo has changed", async () => {
  await shareTestPost();
  await editPost(scope, postId, createPostInput(scope, profileId));

  await shareTestPost();

  expect(scope.services.cameraRoll.savedUris).toHaveLength(2);
});

test("stores the question before the share sheet opens", async () => {
  let actual: boolean | undefined;
  scope.services.sharing.shareFile = async () => {
    actual = (await readStoredData(scope)).posts[0].isAwaitingConfirmation;
  };

  await shareTestPost();

  expect(actual).toBe(true);
});

test("shares, and claims no save, when the camera roll is denied", async () => {
  scope.services.cameraRoll.isPermissionDenied = true;

  expect(await shareTestPost()).toMatchObject({ photo: "denied" });
  expect(scope.services.sharing.sharedFiles).toHaveLength(1);
});

test("tries the camera roll again after a failed save", async () => {
  jest.spyOn(scope.services.cameraRoll, "savePhoto").mockRejectedValueOnce(new Error("ENOSPC"));

  const actual = [await shareTestPost(), await shareTestPost()];

  expect(actual).toMatchObject([{ photo: "failed" }, { photo: "saved" }]);
});

test("shares when the clipboard fails", async () => {
  jest.spyOn(scope.services.clipboard, "copyText").mockRejectedValue(new Error("unavailable"));

  expect(await shareTestPost()).toMatchObject({ caption: "failed" });
  expect(scope.services.sharing.sharedFiles).toHaveLength(1);
});

test("shares when the disk is full", async () => {
  fillDisk(scope.services);

  await shareTestPost();

  expect(scope.services.sharing.sharedFiles).toHaveLength(1);
});

describe("without Instagram", () => {
  beforeEach(() => {
    scope.services.links.isInstagramInstalled = false;
  });

  test("saves the photo and opens no share sheet", async () => {
    expect(await shareTestPost()).toMatchObject({ photo: "saved", isInstagramInstalled: false });
    expect(scope.services.sharing.sharedFiles).toEqual([]);
  });

  test("opens the share sheet when the photo cannot be saved", async () => {
    scope.services.cameraRoll.isPermissionDenied = true;

    await shareTestPost();

    expect(scope.services.sharing.sharedFiles).toHaveLength(1);
  });
});
