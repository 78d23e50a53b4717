import { readFileSync } from "node:fs";

import { chooseBulkPhotos, choosePhoto, listSamplePhotos } from "../support/editor";
import { type App, expect, test } from "../support/fixtures";
import { getPosts, listPendingReminders, showAllProfiles } from "../support/queue";

const EMPTY_QUEUE = { hasRelations: false, hasPosts: false };

/** Counts each tap on the page from now on. Returns the function that reads the count. */
async function startCountingTaps(app: App) {
  const counter = await app.page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener("pointerdown", () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}

async function openEditor(app: App) {
  await app.launchSignedIn("/queue", EMPTY_QUEUE);
  await app.getButton("Add a post").click();
}

async function savePost(app: App) {
  await app.getButton("Save").click();
  await expect(getPosts(app, "scheduled")).toHaveCount(1);
}

/** Resolves to each stored image's size, and whether it has EXIF data. */
function inspectStoredImages(app: App) {
  return app.page.evaluate(() => {
    const { disk } = window.rollcue.services;
    const uris = disk.listKeys("images/").map((key) => String(disk.entries.get(`images/${key}`)));
    return Promise.all(
      uris.map(async (uri) => {
        const blob = await (await fetch(uri)).blob();
        const { width, height } = await createImageBitmap(blob);
        return { width, height, hasExif: (await blob.text()).includes("Exif") };
      }),
    );
  });
}

/** A 720x900 sample whose EXIF orientation, 6, turns it into a 900x720 landscape photo. */
function createRotatedPhoto() {
  const jpeg = readFileSync(listSamplePhotos(1)[0]);
  const exifSegment = Buffer.from(
    [
      "ffe1 0022 457869660000", // APP1 marker, length, "Exif"
      "4d4d002a 00000008 0001", // TIFF header, one entry
      "0112 0003 00000001 00060000 00000000", // Orientation = 6
    ]
      .join("")
      .replaceAll(" ", ""),
    "hex",
  );
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment, jpeg.subarray(2)]);
  return { name: "rotated.jpg", mimeType: "image/jpeg", buffer };
}

test("acceptance 9: a time 1 minute ahead shows an error and blocks the save", async ({ app }) => {
  await openEditor(app);
  await choosePhoto(app);
  const inOneMinute = await app.page.evaluate(() =>
    new Date(window.rollcue.services.clock.now().getTime() + 60_000).toTimeString().slice(0, 5),
  );

  await app.getField("Date").fill("2027-01-13");
  await app.getField("Time").fill(inOneMinute);
  await app.getButton("Save").click();

  await expect(app.getText("Pick a time at least 2 minutes from now.")).toBeVisible();
  await expect(app.page).toHaveURL(/\/editor/);
  expect(await inspectStoredImages(app)).toEqual([]);
});

test("a single photo is queued in at most 4 taps", async ({ app }) => {
  await app.launchSignedIn("/queue", EMPTY_QUEUE);
  const readTapCount = await startCountingTaps(app);

  await app.getButton("Add a post").click();
  await choosePhoto(app);
  await savePost(app);

  const pickerTapCount = 1;
  expect((await readTapCount()) + pickerTapCount).toBeLessThanOrEqual(4);
});

test("seven photos are queued on seven days in at most 6 taps", async ({ app }) => {
  await app.launchSignedIn("/queue", EMPTY_QUEUE);
  const readTapCount = await startCountingTaps(app);

  await app.getButton("Add several photos").click();
  await chooseBulkPhotos(app, 7);
  await app.getButton("Queue 7 posts").click();

  const expected = [14, 15, 16, 17, 18, 19, 20].map((day) => `Jan ${day}, 9:00 AM`);
  for (const time of expected) {
    await expect(app.getButton(new RegExp(time))).toHaveCount(1);
  }
  await expect.poll(() => listPendingReminders(app)).toHaveLength(7);
  expect(await readTapCount()).toBeLessThanOrEqual(6);
});

test("a rotated photo is stored upright, 1080 pixels wide and without EXIF", async ({ app }) => {
  await openEditor(app);

  await choosePhoto(app, createRotatedPhoto());
  await savePost(app);

  expect(await inspectStoredImages(app)).toEqual([
    { width: 900, height: 720, hasExif: false },
    { width: 1080, height: 1080, hasExif: false },
    { width: 420, height: 420, hasExif: false },
  ]);
});

test("a file that is not an image is refused", async ({ app }) => {
  await openEditor(app);

  const file = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  await app.chooseFiles("Library", file);

  await expect(app.getText("This photo can’t be read. Choose another one.")).toBeVisible();
});

test("dragging moves the photo until its edge meets the frame", async ({ app, page }) => {
  await openEditor(app);
  await choosePhoto(app);
  await app.getButton("Crop").click();
  await page.getByRole("radio", { name: "1:1", exact: true }).click();
  const image = page.getByRole("dialog").locator("img");
  const readImageTop = async () => (await image.boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await image.boundingBox())?.width).toBeCloseTo(350, 0);
  const initialTop = await readImageTop();

  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 500, { steps: 10 });
  await page.mouse.up();

  // The 4:5 photo is 437.5 points high and starts centered behind a frame of 350.
  await expect.poll(readImageTop).toBeCloseTo(initialTop + 43.75, 0);
});

test("a caption survives a restart of the app", async ({ app }) => {
  await openEditor(app);
  await app.getField("Caption").fill("First light");
  await app.page.waitForFunction(() =>
    JSON.stringify([...window.rollcue.services.disk.entries.values()]).includes("captionDrafts"),
  );
  app.page.on("dialog", (dialog) => dialog.accept());

  await app.launch("/editor");

  await expect(app.getField("Caption")).toHaveValue("First light");
});

test.describe("the editor of a saved post", () => {
  test.beforeEach(async ({ app }) => {
    await openEditor(app);
    await choosePhoto(app);
    await savePost(app);
    await showAllProfiles(app);
    await getPosts(app, "scheduled").click();
    await app.getButton("Edit post").click();
  });

  test("copies it to another profile", async ({ app }) => {
    await app.getButton("Copy to another profile").click();
    await expect(app.getText("Copy post")).toBeVisible();
    await app.getButton("Save").click();
    await app.getButton("Back").click();

    await expect(getPosts(app, "scheduled")).toHaveCount(2);
    await expect(app.getButton(/Scheduled, .*@clay_and_kiln/)).toBeVisible();
  });

  test("deletes it and returns to the queue", async ({ app }) => {
    await app.getButton("Delete post").click();
    await app.getButton("Delete").click();

    await expect(app.getText("No photos queued.")).toBeVisible();
    await expect.poll(() => listPendingReminders(app)).toEqual([]);
  });
});
