import { expect } from "../support/fixtures";
import { getRowButton, importHandles, visitInstagram } from "../support/lists";
import { defineScreenState } from "../support/screenState";

const SAMPLES = { hasPosts: false };

defineScreenState("insights", async (app) => {
  await app.launchSignedIn("/insights/:profileId", SAMPLES);
  await expect(app.getText(app.t("insights.followBack.title"))).toBeVisible();
});

defineScreenState("insights-charts", async (app) => {
  await app.launchSignedIn("/insights/:profileId", SAMPLES);
  await app.page.getByRole("radio").last().click();
});

defineScreenState("insights-first-import", async (app) => {
  const profileIds = await app.launchSignedIn("/", SAMPLES);
  await app.launch(`/insights/${profileIds[1]}`);
  await app.getText(app.t("insights.imports.first")).scrollIntoViewIfNeeded();
});

defineScreenState("changes", async (app) => {
  await app.launchSignedIn("/changes/:profileId", SAMPLES);
  await expect(getRowButton(app, "unfollow").first()).toBeVisible();
});

defineScreenState("changes-empty", async (app) => {
  const profileIds = await app.launchSignedIn("/", SAMPLES);
  await app.launch(`/changes/${profileIds[1]}`);
  await expect(app.getText(app.t("insights.changes.emptyTitle"))).toBeVisible();
});

defineScreenState("review", async (app) => {
  await app.launchSignedIn("/review/:profileId?list=fans", SAMPLES);
  await expect(app.getButton(app.t("insights.review.skip"))).toBeVisible();
});

defineScreenState("review-non-followers", async (app) => {
  await app.launchSignedIn("/review/:profileId?list=nonFollowers", SAMPLES);
  await app.getButton(app.t("insights.review.skip")).click();
  await expect(app.getButton(app.t("insights.review.undo"))).toBeEnabled();
});

defineScreenState("review-done", async (app) => {
  const [profileId] = await app.launchSignedIn("/", { ...SAMPLES, hasRelations: false });
  await importHandles(app, profileId, ["ada"], ["ada", "ben", "eli", "ida"]);
  await app.launch(`/review/${profileId}?list=nonFollowers`);
  await visitInstagram(app, app.t("lists.row.unfollow"));
  await app.getButton(app.t("lists.question.yes")).click();
  await expect(app.page.getByRole("heading", { name: "@eli" })).toBeVisible();
  await app.getButton(app.t("lists.action.keep")).click();
  await expect(app.page.getByRole("heading", { name: "@ben" })).toBeVisible();
  await app.getButton(app.t("insights.review.skip")).click();
  await expect(app.getText(app.t("insights.review.doneTitle"))).toBeVisible();
});

defineScreenState("person-search", async (app) => {
  await app.launchSignedIn("/search", SAMPLES);
  await app.getField(app.t("insights.search.label")).fill("maya");
  await expect(app.getButton(/@slow\.trails/).first()).toBeEnabled();
});

defineScreenState("person-search-empty", async (app) => {
  await app.launchSignedIn("/search", SAMPLES);
  await expect(app.getText(app.t("insights.search.startTitle"))).toBeVisible();
});

defineScreenState("insights-million", async (app) => {
  await app.launchSignedIn("/insights/:profileId", { ...SAMPLES, firstFanCount: 1_234_567 });
  await expect(app.getText(app.t("insights.followBack.title"))).toBeVisible();
});
