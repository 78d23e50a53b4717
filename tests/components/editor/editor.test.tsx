import { fireEvent, screen } from "expo-router/testing-library";

import { createFakeDisk } from "@/dev/fakes/disk";
import { createFakePhotoUri } from "@/dev/fakes/imageProcessor";
import { createFakeServices } from "@/dev/fakes/services";
import { saveHashtagSet } from "@/lib/planning/hashtagSetCommands";
import { addPostingTime, setPostingTime } from "@/lib/planning/scheduleCommands";
import { addPosts, markPostAsPosted } from "@/lib/queue/postCommands";
import {
  addEditablePost,
  choosePhoto,
  openEditorScope,
  pickValue,
  readStoredPhoto,
} from "@/tests/support/editor";
import { createPostInput } from "@/tests/support/posts";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderApp,
  renderSignedInApp,
} from "@/tests/support/renderApp";
import { addTestProfile, fillDisk, readStoredData, type TestScope } from "@/tests/support/scope";

async function openNewPost(path = "/editor") {
  const { scope } = await openEditorScope();
  const app = await renderSignedInApp(scope, path);
  return { scope, app };
}

async function openSavedPost() {
  const { scope, profileId } = await openEditorScope();
  const shopId = await addTestProfile(scope, "shop");
  const post = await addEditablePost(scope, profileId);
  const app = await renderSignedInApp(scope, `/editor?postId=${post.id}`);
  return { scope, app, post, shopId };
}

async function readPosts(scope: TestScope) {
  return (await readStoredData(scope)).posts;
}

describe("a new post", () => {
  test("is saved with its photo, caption, profile and time", async () => {
    const { scope, profileId } = await openEditorScope();
    await addTestProfile(scope, "shop");
    const app = await renderSignedInApp(scope, "/editor");

    await choosePhoto(scope, { name: "ridge" });
    await enterText("Caption", "First light");
    await pressControl("@studio", "radio");
    await pickValue("Date", "2027-02-01T00:00");
    await pickValue("Time", "2027-01-13T17:45:30");
    await pressControl("Save");

    const [actual] = await readPosts(scope);
    const scheduledAt = "2027-02-01T22:45:00.000Z";
    expect(actual).toMatchObject({ profileId, caption: "First light", scheduledAt });
    expect(readStoredPhoto(scope, actual.photo.imageName).name).toBe("ridge");
    expect(app.getPathname()).not.toBe("/editor");
  });

  test("takes a photo from the camera", async () => {
    const { scope } = await openNewPost();
    scope.services.photoPicker.deniedSources = ["library"];
    scope.services.photoPicker.nextUris = [createFakePhotoUri()];

    await pressControl("Camera");

    expect(screen.getByLabelText("Photo, cropped to 3:4")).toBeOnTheScreen();
  });

  test("requires a photo", async () => {
    const { scope } = await openNewPost();

    await pressControl("Save");

    expect(screen.getByText("Add a photo to save this post.")).toBeOnTheScreen();
    expect(await readPosts(scope)).toEqual([]);
  });

  test("is saved once after a double tap", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);

    const saveButton = screen.getByRole("button", { name: "Save" });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTimers();

    expect(await readPosts(scope)).toHaveLength(1);
  });

  test("names the limit before saving when 60 posts are scheduled", async () => {
    const { scope, profileId } = await openEditorScope();
    await addPosts(
      scope,
      Array.from({ length: 60 }, () => createPostInput(scope, profileId)),
    );

    await renderSignedInApp(scope, "/editor");

    expect(screen.getByText(/You can schedule up to 60 posts/)).toBeOnTheScreen();
  });

  test("asks for a profile when the owner has none", async () => {
    const { scope } = await openEditorScope();
    await scope.store.update((data) => ({ ...data, profiles: [] }));

    await renderSignedInApp(scope, "/editor");

    expect(screen.getByText("Add a profile first")).toBeOnTheScreen();
  });
});

describe("the time", () => {
  test("starts at the profile's next free posting time", async () => {
    const { scope, profileId } = await openEditorScope();
    await addPostingTime(scope, profileId);
    const [{ times }] = scope.store.getState().postingSchedules;
    await setPostingTime(scope, profileId, times[0].id, { hours: 18, minutes: 30 });

    await renderSignedInApp(scope, "/editor");

    expect(screen.getByRole("radio", { name: "Today, 6:30 PM" })).toBeChecked();
  });

  test("is set by a quick choice", async () => {
    await openNewPost();

    await pressControl("Today, 6:00 PM", "radio");

    expect(screen.getByText(/^Wed, Jan 13 at 6:00 PM/)).toBeOnTheScreen();
  });

  test("starts on the day in the date parameter", async () => {
    await openNewPost("/editor?date=2027-01-20");

    expect(screen.getByText(/^Wed, Jan 20 at 9:00 AM/)).toBeOnTheScreen();
  });

  test("is shown resolved when DST skips the picked one", async () => {
    await openNewPost("/editor?date=2027-03-14");

    await pickValue("Time", "2027-01-13T02:30");

    expect(screen.getByText(/^Sun, Mar 14 at 3:30 AM/)).toBeOnTheScreen();
    expect(screen.getByText(/The clocks change.*GMT-4/)).toBeOnTheScreen();
  });
});

describe("the caption", () => {
  test("is not truncated when it is too long, and blocks the save", async () => {
    const { scope } = await openNewPost();
    const caption = `${"a".repeat(2199)}🌅`;
    await choosePhoto(scope);

    await enterText("Caption", caption);
    await pressControl("Save");

    expect(screen.getByText("2,201 / 2,200")).toBeOnTheScreen();
    expect(screen.getByLabelText("Caption")).toHaveDisplayValue(caption);
    expect(await readPosts(scope)).toEqual([]);
  });

  test("has no warning at exactly 5 hashtags", async () => {
    await openNewPost();

    await enterText("Caption", "#a #b #c #d #e");

    expect(screen.queryByText(/That’s \d+ hashtags/)).toBeNull();
  });

  test("is saved despite the warning about more than 5 hashtags", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);

    await enterText("Caption", "#a #b #c #d #e #f");
    expect(screen.getByText(/That’s 6 hashtags/)).toBeOnTheScreen();
    await pressControl("Save");

    expect(await readPosts(scope)).toHaveLength(1);
  });

  test("is restored after the system ends the process", async () => {
    const { scope } = await openNewPost();
    await enterText("Caption", "First light");
    // Unmounting counts as leaving the editor, so the next process starts from a copy of the disk.
    const disk = createFakeDisk(new Map(scope.services.disk.entries));
    await screen.unmount();

    await renderApp(createFakeServices({ disk }), "/editor");

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("First light");
  });

  test("receives a hashtag set with one tap", async () => {
    const { scope, profileId } = await openEditorScope();
    await saveHashtagSet(scope, { id: "set", profileId, name: "Film", hashtagText: "35mm analog" });
    await renderSignedInApp(scope, "/editor");
    await enterText("Caption", "Grain #Analog");

    await pressControl("Add hashtags: Film");

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Grain #Analog #35mm");
  });
});

describe("error handling", () => {
  test.each([
    ["Camera", "camera", "Camera access is off"],
    ["Library", "library", "Photo access is off"],
  ] as const)("denied %s access links to the settings", async (buttonName, source, title) => {
    const { scope } = await openNewPost();
    scope.services.photoPicker.deniedSources = [source];

    await pressControl(buttonName);
    await pressControl("Open settings");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(scope.services.links.openedUrls).toEqual(["app-settings:"]);
  });

  test("a cancelled picker keeps the photo and shows no error", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);

    await pressControl("Library");

    expect(screen.getByLabelText("Photo, cropped to 3:4")).toBeOnTheScreen();
    expect(screen.queryByText(/can’t|Couldn’t/)).toBeNull();
  });

  test("an unreadable image is reported and keeps the previous photo", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);
    scope.services.photoPicker.nextUris = ["data:image/jpeg;base64,AAAA"];

    await pressControl("Library");

    expect(screen.getByText("This photo can’t be read. Choose another one.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photo, cropped to 3:4")).toBeOnTheScreen();
  });

  test("a failed picker is reported", async () => {
    const { scope } = await openNewPost();
    scope.services.photoPicker.chooseUris = () => Promise.reject(new Error("Download failed"));

    await pressControl("Library");

    expect(screen.getByText(/Couldn’t load from your library/)).toBeOnTheScreen();
  });

  test("a failed schedule call is reported, and the post is saved", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);
    scope.services.reminders.schedule = () => Promise.reject(new Error("Alarm service failed"));
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    await pressControl("Save");

    expect(screen.getAllByText(/A reminder couldn’t be set/)).not.toEqual([]);
    expect(await readPosts(scope)).toHaveLength(1);
  });

  test("a full disk is reported, and a later save has the same photo and caption", async () => {
    const { scope } = await openNewPost();
    await choosePhoto(scope);
    await enterText("Caption", "First light");
    fillDisk(scope.services);

    await pressControl("Save");
    expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
    scope.services.disk.beforeWrite = () => {};
    await pressControl("Save");

    expect(await readPosts(scope)).toMatchObject([{ caption: "First light" }]);
  });
});

describe("leaving the editor", () => {
  test("requires confirmation when there are changes", async () => {
    await openNewPost();
    await enterText("Caption", "First light");

    await pressControl("Cancel");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("First light");
  });

  test("by Discard stores no post and no draft", async () => {
    const { scope } = await openNewPost();
    await enterText("Caption", "First light");

    await pressControl("Cancel");
    await pressControl("Discard");

    expect(await readStoredData(scope)).toMatchObject({ posts: [], captionDrafts: [] });
  });

  test("requires no confirmation after an unchanged crop was confirmed", async () => {
    const { app } = await openSavedPost();
    await pressControl("Crop");
    await pressControl("Done");

    await pressControl("Cancel");

    expect(app.getPathname()).not.toBe("/editor");
  });
});

describe("a saved post", () => {
  test("keeps its past time and its files when only the caption of a due post changes", async () => {
    const { scope, profileId } = await openEditorScope();
    const post = await addEditablePost(scope, profileId);
    scope.services.clock.setTime("2027-01-13T15:00:00-05:00");
    await renderSignedInApp(scope, `/editor?postId=${post.id}`);

    await enterText("Caption", "Edited");
    await pressControl("Save");

    const expected = { caption: "Edited", scheduledAt: post.scheduledAt, photo: post.photo };
    expect(await readPosts(scope)).toMatchObject([expected]);
  });

  test("is cropped again from its source image", async () => {
    const { scope } = await openSavedPost();

    await pressControl("Crop");
    await pressControl("1:1", "radio");
    await pressControl("Done");
    await pressControl("Save");

    const [{ photo }] = await readPosts(scope);
    const actual = readStoredPhoto(scope, photo.imageName);
    const region = { x: 0, y: 320, width: 1920, height: 1920 };
    expect(actual).toMatchObject({ width: 1080, height: 1080, region });
  });

  test("is deleted with its images after a confirmation", async () => {
    const { scope } = await openSavedPost();

    await pressControl(/Delete post/);
    await pressControl("Delete");

    expect(await readPosts(scope)).toEqual([]);
    expect(await scope.services.imageFiles.listImages(scope.owner.id)).toEqual([]);
  });

  test("is copied to another profile with its own time and files", async () => {
    const { scope, post, shopId } = await openSavedPost();

    await pressControl(/Copy to another profile/);
    await pressControl("Save");

    const scheduledAt = "2027-01-14T14:00:00.000Z";
    const expectedCopy = { profileId: shopId, caption: post.caption, scheduledAt };
    expect(await readPosts(scope)).toMatchObject([post, expectedCopy]);
    expect(await scope.services.imageFiles.listImages(scope.owner.id)).toHaveLength(6);
  });

  test("that is posted is queued again on its own profile", async () => {
    const { scope, profileId } = await openEditorScope();
    await addTestProfile(scope, "shop");
    const post = await addEditablePost(scope, profileId);
    await markPostAsPosted(scope, post.id);

    await renderSignedInApp(scope, `/editor?copyOf=${post.id}`);

    expect(screen.getByRole("radio", { name: "@studio" })).toBeChecked();
  });

  test("has its changes saved before it is copied", async () => {
    const { scope } = await openSavedPost();
    await enterText("Caption", "Edited");

    await pressControl(/Copy to another profile/);

    expect(screen.getByText("Copy post")).toBeOnTheScreen();
    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Edited");
    expect(await readPosts(scope)).toMatchObject([{ caption: "Edited" }]);
  });

  test("that no longer exists shows Nothing here", async () => {
    await openNewPost("/editor?postId=missing");

    expect(screen.getByText("Nothing here")).toBeOnTheScreen();
  });
});
