import { act, fireEvent, screen } from "expo-router/testing-library";
import { createGestureController } from "react-native-gesture-handler/jest-utils";

import { createFakePhotoUri } from "@/dev/fakes/imageProcessor";
import { saveHashtagSet } from "@/lib/planning/hashtagSetCommands";
import { addPosts } from "@/lib/queue/postCommands";
import { choosePhoto, openEditorScope, pickValue, readStoredPhoto } from "@/tests/support/editor";
import { createPostInput } from "@/tests/support/posts";
import { enterText, pressControl, renderSignedInApp } from "@/tests/support/renderApp";
import { fillDisk, readStoredData, type TestScope } from "@/tests/support/scope";

describe("the crop", () => {
  /** The source is 1920x2560 pixels. Its square crop starts at y 320, in a frame of 320 points. */
  async function openSquareCrop() {
    const { scope } = await openEditorScope();
    await renderSignedInApp(scope, "/editor");
    await choosePhoto(scope);
    await pressControl("Crop");
    const layout = { x: 0, y: 0, width: 360, height: 600 };
    await fireEvent(screen.getByRole("img"), "layout", { nativeEvent: { layout } });
    await pressControl("1:1", "radio");
    return scope;
  }

  async function performGesture(testId: string, event: Record<string, number>) {
    await act(() => {
      const gesture = createGestureController(testId);
      gesture.begin();
      gesture.activate({ scale: 1, translationX: 0, translationY: 0 });
      gesture.update(event);
      gesture.end();
    });
  }

  async function saveCrop(scope: TestScope) {
    await pressControl("Done");
    await pressControl("Save");
    return (await readStoredData(scope)).posts[0].photo.crop;
  }

  test("follows a drag", async () => {
    const scope = await openSquareCrop();

    await performGesture("crop-pan", { translationX: 0, translationY: 20 });

    expect(await saveCrop(scope)).toEqual({ x: 0, y: 200, width: 1920, height: 1920 });
  });

  test("follows a pinch around its focal point", async () => {
    const scope = await openSquareCrop();

    await performGesture("crop-pinch", { scale: 2, focalX: 20, focalY: 300 });

    expect(await saveCrop(scope)).toEqual({ x: 0, y: 800, width: 960, height: 960 });
  });

  test("can be zoomed and moved with buttons", async () => {
    const scope = await openSquareCrop();

    await pressControl("Zoom in");
    await pressControl("Move frame right");

    expect(await saveCrop(scope)).toEqual({ x: 288, y: 480, width: 1600, height: 1600 });
  });
});

describe("adding several photos", () => {
  async function choosePhotos(scope: TestScope, uris: string[]) {
    await renderSignedInApp(scope, "/bulk-add");
    scope.services.photoPicker.nextUris = uris;
    await pressControl("Choose photos");
  }

  async function openBulkAdd(...names: string[]) {
    const { scope } = await openEditorScope();
    await choosePhotos(
      scope,
      names.map((name) => createFakePhotoUri({ name })),
    );
    return scope;
  }

  /** Resolves to the photo name, caption and time of each stored post. */
  async function readPosts(scope: TestScope) {
    return (await readStoredData(scope)).posts.map(({ photo, caption, scheduledAt }) => [
      readStoredPhoto(scope, photo.imageName).name,
      caption,
      scheduledAt,
    ]);
  }

  test("a moved photo keeps its caption and takes the time of its new position", async () => {
    const scope = await openBulkAdd("a", "b");
    await enterText("Caption of photo 2", "Second");

    await pressControl("Post photo 2 earlier");
    await pressControl("Queue 2 posts");

    expect(await readPosts(scope)).toEqual([
      ["b", "Second", "2027-01-14T14:00:00.000Z"],
      ["a", "", "2027-01-15T14:00:00.000Z"],
    ]);
  });

  test("the times start on the picked day", async () => {
    const scope = await openBulkAdd("a");

    await pickValue("Starts on", "2027-02-01T15:00");
    await pressControl("Queue 1 post");

    expect(await readPosts(scope)).toEqual([["a", "", "2027-02-01T14:00:00.000Z"]]);
  });

  test("each photo has its own crop", async () => {
    const scope = await openBulkAdd("a", "b");

    await pressControl("Crop photo 2");
    await pressControl("1.91:1", "radio");
    await pressControl("Done");
    await pressControl("Queue 2 posts");

    const { posts } = await readStoredData(scope);
    expect(posts.map(({ photo }) => photo.aspect)).toEqual(["3:4", "1.91:1"]);
  });

  test("Undo restores a removed photo with its caption", async () => {
    await openBulkAdd("a", "b");
    await enterText("Caption of photo 1", "First");

    await pressControl("Remove photo 1");
    await pressControl("Undo");

    expect(screen.getByLabelText("Caption of photo 1")).toHaveDisplayValue("First");
  });

  test("at most 20 photos can be picked", async () => {
    await openBulkAdd(...Array.from({ length: 21 }, (_, index) => `photo ${index}`));

    expect(screen.getByText("Queue 20 posts")).toBeOnTheScreen();
    expect(screen.getByLabelText("Add more photos")).toBeDisabled();
  });

  test("an unreadable photo is skipped and counted", async () => {
    const { scope } = await openEditorScope();

    await choosePhotos(scope, ["data:image/jpeg;base64,AAAA", createFakePhotoUri()]);

    expect(screen.getByText("1 photo can’t be read and was left out.")).toBeOnTheScreen();
    expect(screen.getByText("Queue 1 post")).toBeOnTheScreen();
  });

  test("more photos than the queue can hold block the save", async () => {
    const { scope, profileId } = await openEditorScope();
    await addPosts(
      scope,
      Array.from({ length: 59 }, () => createPostInput(scope, profileId)),
    );

    await choosePhotos(scope, [createFakePhotoUri(), createFakePhotoUri()]);

    expect(screen.getByText(/There’s room for 1 more/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Queue 2 posts" })).toBeDisabled();
  });

  test("a caption that is too long blocks the save and is named", async () => {
    const scope = await openBulkAdd("a", "b");
    await enterText("Caption of photo 2", "a".repeat(2201));

    await pressControl("Queue 2 posts");

    expect(screen.getByText("Shorten the caption of photo 2.")).toBeOnTheScreen();
    expect(await readPosts(scope)).toEqual([]);
  });

  test("a full disk is reported and keeps the captions", async () => {
    const scope = await openBulkAdd("a", "b");
    await enterText("Caption of photo 1", "First");
    fillDisk(scope.services);

    await pressControl("Queue 2 posts");

    expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Caption of photo 1")).toHaveDisplayValue("First");
  });

  test("leaving with picked photos requires confirmation", async () => {
    await openBulkAdd("a");

    await pressControl("Cancel");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("posting times", () => {
  async function openPostingTime() {
    const { scope, profileId } = await openEditorScope();
    await renderSignedInApp(scope, `/posting-times/${profileId}`);
    await pressControl("Add a time");
    return scope;
  }

  test("a changed time and weekday are saved immediately", async () => {
    const scope = await openPostingTime();

    await pickValue("Time", "2027-01-13T17:45");
    await pressControl("Sunday", "checkbox");

    const expected = { hours: 17, minutes: 45, weekdays: [1, 2, 3, 4, 5, 6] };
    expect((await readStoredData(scope)).postingSchedules).toMatchObject([{ times: [expected] }]);
  });

  test("a change that cannot be saved is reverted and reported", async () => {
    const scope = await openPostingTime();
    fillDisk(scope.services);

    await pressControl("Sunday", "checkbox");

    expect(screen.getByRole("checkbox", { name: "Sunday" })).toBeChecked();
    expect(screen.getByText(/Free up storage/)).toBeOnTheScreen();
  });

  test("removing the last time shows the empty state", async () => {
    await openPostingTime();

    await pressControl("Remove 9:00 AM");

    expect(screen.getByText("No posting times yet.")).toBeOnTheScreen();
  });
});

describe("hashtag sets", () => {
  async function openSets() {
    const { scope, profileId } = await openEditorScope();
    await saveHashtagSet(scope, { id: "set", profileId, name: "Film", hashtagText: "analog" });
    await renderSignedInApp(scope, `/hashtag-sets/${profileId}`);
    return scope;
  }

  test("a set is created from the hashtags of a caption", async () => {
    const { scope } = await openEditorScope();
    await renderSignedInApp(scope, "/editor");
    await enterText("Caption", "Sunrise #alps #hiking");

    await pressControl(/New hashtag set/);
    await enterText("Name", "Mountains");
    await pressControl("Save set");

    const expected = { name: "Mountains", hashtags: ["#alps", "#hiking"] };
    expect((await readStoredData(scope)).hashtagSets).toMatchObject([expected]);
  });

  test("an invalid hashtag is named", async () => {
    await openSets();
    await pressControl(/#analog/);

    await enterText("Hashtags", "analog b&w");
    await pressControl("Save set");

    expect(screen.getByText(/^#b&w won’t work/)).toBeOnTheScreen();
  });

  test("closing the form with changes requires confirmation", async () => {
    await openSets();
    await pressControl(/#analog/);
    await enterText("Name", "Analog");

    await pressControl("Close");
    await pressControl("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Analog");
  });

  test("a set is deleted after a confirmation", async () => {
    const scope = await openSets();

    await pressControl("Delete Film");
    await pressControl("Delete");

    expect((await readStoredData(scope)).hashtagSets).toEqual([]);
  });
});
