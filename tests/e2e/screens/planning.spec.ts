import { chooseBulkPhotos } from "../support/editor";
import { expect } from "../support/fixtures";
import { defineScreenState } from "../support/screenState";

const PLANNING_SAMPLES = { hasRelations: false };
const NO_SAMPLES = { hasRelations: false, hasPosts: false };

defineScreenState("posting-times", async (app) => {
  await app.launchSignedIn("/posting-times/:profileId", PLANNING_SAMPLES);
  await expect(app.page.getByRole("checkbox")).toHaveCount(14);
});

defineScreenState("posting-times-empty", async (app) => {
  await app.launchSignedIn("/posting-times/:profileId", NO_SAMPLES);
  await expect(app.getText(app.t("planning.times.emptyTitle"))).toBeVisible();
});

defineScreenState("bulk-add", async (app) => {
  await app.launchSignedIn("/bulk-add", PLANNING_SAMPLES);
  await chooseBulkPhotos(app, 7);
  await app
    .getField(app.t("planning.bulk.caption", { position: 1 }))
    .fill("First light over the ridge. Worth the 4 a.m. alarm.");
});

defineScreenState("bulk-add-empty", async (app) => {
  await app.launchSignedIn("/bulk-add", NO_SAMPLES);
  await expect(app.getText(app.t("planning.bulk.emptyTitle"))).toBeVisible();
});

defineScreenState("hashtag-sets", async (app) => {
  await app.launchSignedIn("/hashtag-sets/:profileId", PLANNING_SAMPLES);
  await expect(app.getText("#goldenhour")).toBeVisible();
});

defineScreenState("hashtag-set-edit", async (app) => {
  await app.launchSignedIn("/hashtag-sets/:profileId", PLANNING_SAMPLES);
  await app.getText("#goldenhour").click();
  await expect(app.page.getByRole("dialog")).toBeVisible();
});
