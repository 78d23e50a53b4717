import { type App, expect } from "../support/fixtures";
import { getListTab, getRowButton, openList, visitInstagram } from "../support/lists";
import { defineScreenState } from "../support/screenState";

const SAMPLES = { hasPosts: false };
const MINUTES_PER_DAY = 24 * 60;

/** Makes each read of a snapshot that is not loaded yet hang or fail, then selects such a profile. */
async function switchWithBrokenStorage(app: App, fault: "hang" | "missing") {
  await app.launchSignedIn("/lists", SAMPLES);
  await expect(getRowButton(app, "follow").first()).toBeVisible();
  await app.page.evaluate((selectedFault) => {
    const storage = window.rollcue.services.keyValueStorage;
    const { getMany } = storage;
    storage.getMany = async (keys) => {
      if (!keys[0].includes("/blob/")) {
        return getMany(keys);
      }
      return selectedFault === "hang" ? new Promise(() => {}) : keys.map(() => null);
    };
  }, fault);
  await app.page.getByRole("radio", { name: "@clay_and_kiln" }).click();
}

defineScreenState("lists-empty", async (app) => {
  await app.launchSignedIn("/lists", { ...SAMPLES, hasRelations: false });
  await expect(app.getText(app.t("lists.empty.title"))).toBeVisible();
});

defineScreenState("lists-loading", async (app) => {
  await switchWithBrokenStorage(app, "hang");
  await expect(app.page.getByRole("progressbar")).toBeVisible();
});

defineScreenState("lists-unreadable", async (app) => {
  await switchWithBrokenStorage(app, "missing");
  await expect(app.getText(app.t("lists.unreadable.title"))).toBeVisible();
});

for (const [name, listName, action] of [
  ["lists-fans", "fans", "follow"],
  ["lists-non-followers", "nonFollowers", "unfollow"],
  ["lists-mutual", "mutual", "unfollow"],
  ["lists-follows", "follows", "unfollow"],
  ["lists-followed-by", "followedBy", "following"],
] as const) {
  defineScreenState(name, async (app) => {
    await app.launchSignedIn(`/lists?list=${listName}`, SAMPLES);
    await expect(getRowButton(app, action).first()).toBeVisible();
    await expect(getListTab(app, listName)).toBeInViewport({ ratio: 0.99 });
  });
}

defineScreenState("lists-no-results", async (app) => {
  await app.launchSignedIn("/lists", SAMPLES);
  await app.getField(app.t("lists.searchLabel")).fill("zacharias");
  await expect(app.getText(app.t("lists.noResults.title"))).toBeVisible();
});

defineScreenState("lists-sort", async (app) => {
  await app.launchSignedIn("/lists?list=nonFollowers", SAMPLES);
  await app.getButton(app.t("lists.options.sortAndFilterTitle")).click();
  await expect(app.page.getByRole("dialog")).toBeVisible();
});

defineScreenState("lists-stale", async (app) => {
  await app.launchSignedIn("/lists", SAMPLES);
  await expect(getRowButton(app, "follow").first()).toBeVisible();
  await app.advanceClock(45 * MINUTES_PER_DAY);
  await expect(app.getText(app.t("lists.stale.title"))).toBeVisible();
});

defineScreenState("lists-kept", async (app) => {
  await app.launchSignedIn("/lists?list=nonFollowers", SAMPLES);
  for (const index of [2, 0]) {
    await getRowButton(app, "unfollow").nth(index).click();
    await app.getButton(app.t("lists.action.keep")).click();
    await expect(app.page.getByRole("dialog")).toBeHidden();
  }
  await expect(app.getText(app.t("lists.marks.kept"))).toHaveCount(2);
});

defineScreenState("lists-pending", async (app) => {
  await app.launchSignedIn("/lists", SAMPLES);
  await getRowButton(app, "follow").first().click();
  await visitInstagram(app);
  await app.getButton(app.t("lists.question.yes")).click();
  await openList(app, "mutual");
  await expect(app.getButton(app.t("common.undo"))).toBeVisible();
});

defineScreenState("profile-action", async (app) => {
  await app.launchSignedIn("/lists?list=nonFollowers", SAMPLES);
  await getRowButton(app, "unfollow").nth(1).click();
  await expect(app.page.getByRole("dialog").getByText("@clay_and_kiln")).toBeVisible();
});

defineScreenState("profile-action-confirm", async (app) => {
  await app.launchSignedIn("/lists", SAMPLES);
  await getRowButton(app, "follow").first().click();
  await visitInstagram(app);
  await expect(app.getButton(app.t("lists.question.yes"))).toBeVisible();
});

defineScreenState("lists-million", async (app) => {
  await app.launchSignedIn("/lists", { ...SAMPLES, firstFanCount: 1_234_567 });
  await expect(getRowButton(app, "follow").first()).toBeVisible();
});
