import { choosePhoto } from "../support/editor";
import { type App, expect } from "../support/fixtures";
import { openDuePost } from "../support/queue";
import { defineScreenState } from "../support/screenState";

async function openEditor(app: App) {
  await app.launchSignedIn("/editor", { hasRelations: false });
  await expect(app.getText(app.t("editor.photo.promptTitle"))).toBeVisible();
}

async function fillEditor(app: App) {
  await openEditor(app);
  await choosePhoto(app);
  await app.getField(app.t("editor.caption.label")).fill("First light over the ridge.");
  await app.getButton(app.t("planning.hashtags.insert", { name: "Landscape" })).click();
}

defineScreenState("editor-empty", openEditor);

defineScreenState("editor", fillEditor);

defineScreenState("editor-crop", async (app) => {
  await fillEditor(app);
  await app.getButton(app.t("editor.photo.crop")).click();
  await app.page.getByRole("radio", { name: "1:1", exact: true }).click();
  await app.getButton(app.t("editor.crop.zoomIn")).click();
});

defineScreenState("editor-invalid-time", async (app) => {
  await fillEditor(app);
  await app.getField(app.t("editor.time.date")).fill("2027-01-13");
  await app.getField(app.t("editor.time.time")).fill("10:31");
  await app.getButton(app.t("common.save")).click();
  await expect(app.page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

defineScreenState("editor-permission-denied", async (app) => {
  await openEditor(app);
  await app.page.evaluate(() => window.rollcue.services.photoPicker.deniedSources.push("camera"));
  await app.getButton(app.t("editor.photo.camera")).click();
  await expect(app.getText(app.t("editor.denied.camera.title"))).toBeVisible();
});

defineScreenState("editor-saved-post", async (app) => {
  await openDuePost(app);
  await app.getButton(app.t("queue.post.edit")).click();
  await app.getButton(app.t("queue.post.delete")).scrollIntoViewIfNeeded();
});
