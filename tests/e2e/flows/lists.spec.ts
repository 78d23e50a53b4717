import { readFile } from "node:fs/promises";

import { type App, expect, test } from "../support/fixtures";
import {
  getListTab,
  getRowButton,
  importHandles,
  openList,
  visitInstagram,
} from "../support/lists";

const SAMPLES = { hasPosts: false };

/** Resolves to the ID of the active profile, whose lists are then open. */
async function launchWithImport(app: App, followers: string[], following: string[]) {
  const [profileId] = await app.launchSignedIn("/", { ...SAMPLES, hasRelations: false });
  await importHandles(app, profileId, followers, following);
  return profileId;
}

test("acceptance 4: a confirmed follow moves the person from Fans to Mutual", async ({ app }) => {
  await launchWithImport(app, ["a", "b", "c"], ["b", "c", "d"]);

  await getRowButton(app, "follow", "a").click();
  await visitInstagram(app);
  await app.getButton("Yes").click();

  await expect(getListTab(app, "fans")).toHaveText("Fans0");
  await openList(app, "mutual");
  await expect(getRowButton(app, "unfollow", "a")).toBeVisible();
});

test("acceptance 6: one tap in the header switcher shows the other profile's lists", async ({
  app,
  page,
}) => {
  await app.launchSignedIn("/lists", SAMPLES);
  await expect(getListTab(app, "mutual")).toHaveText("Mutual348");

  await page.getByRole("radio", { name: "@clay_and_kiln" }).click();

  await expect(getListTab(app, "mutual")).toHaveText("Mutual96");
  await expect(page).toHaveURL(/\/lists/);
});

test("acceptance 11: in airplane mode, Lists and the Queue show their data and no error", async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await page.evaluate(() => {
    window.rollcue.services.network.isAirplaneMode = true;
  });

  await app.openTab("lists");
  await expect(getRowButton(app, "follow").first()).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await app.openTab("queue");
  await expect(app.getButton(/, Scheduled, /).first()).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("scrolling reaches the last row of a list of several pages", async ({ app, page }) => {
  const followers = Array.from({ length: 450 }, (_, index) => `fan${1000 + index}`);
  await launchWithImport(app, followers, ["d"]);
  await getRowButton(app, "follow", "fan1000").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getRowButton(app, "follow", "fan1449")).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test("Changes shows who is new and who left since the previous import", async ({ app, page }) => {
  const profileId = await launchWithImport(app, ["ada", "ben"], ["ada"]);
  await importHandles(app, profileId, ["ben", "eli"], ["ada"]);

  await app.getButton(/^Changes: 1 new, 1 no longer/).click();

  await expect(getRowButton(app, "unfollow", "ada")).toBeVisible();
  await page.getByRole("tab", { name: "New followers" }).click();
  await expect(getRowButton(app, "follow", "eli")).toBeVisible();
});

test("a kept person can still be hidden after the next import", async ({ app, page }) => {
  const profileId = await launchWithImport(app, ["ada"], ["ben", "eli"]);
  await openList(app, "nonFollowers");
  await getRowButton(app, "unfollow", "ben").click();
  await app.getButton("Keep").click();
  await expect(app.getText(/^Kept$/)).toBeVisible();
  await importHandles(app, profileId, ["ada"], ["ben", "eli"]);
  await openList(app, "nonFollowers");

  await app.getButton("Sort and filter").click();
  await page.getByRole("checkbox", { name: "Hide people you keep" }).click();
  await app.getButton("Done").click();

  await expect(app.getText("1 person hidden by filters")).toBeVisible();
  await expect(getRowButton(app, "unfollow", "ben")).toBeHidden();
});

test("a review continues after a restart", async ({ app, page }) => {
  await launchWithImport(app, ["ada", "ben", "eli"], ["ida"]);
  await app.getButton("Review").click();
  await visitInstagram(app, "Follow");
  await app.getButton("Yes").click();
  await expect(app.getText("2 of 3")).toBeVisible();

  await app.launch("/lists");
  await app.getButton("Review").click();

  await expect(page.getByRole("heading", { name: "@ben" })).toBeVisible();
});

test("a tap on a month's bar shows its followers", async ({ app, page }) => {
  await launchWithImport(app, ["ada", "ben"], ["ada"]);
  await app.getButton("Insights").click();

  await page.getByRole("radio", { name: "March 2026: 2 followers" }).click();

  await expect(app.getText("March 2026")).toBeVisible();
});

test("search across profiles leads to the action for the chosen profile", async ({ app }) => {
  await app.launchSignedIn("/", SAMPLES);
  await app.getButton("Search all profiles").click();
  await app.getField("Handle").fill("@Maya.Creates");

  await app.getButton("@clay_and_kiln Fan").click();

  await expect(app.getText("Make sure Instagram is on @clay_and_kiln")).toBeVisible();
});

test("the CSV export holds the visible rows", async ({ app, page }) => {
  await launchWithImport(app, ["007", "ada"], ["eli"]);
  await app.getField("Search").fill("00");
  const download = page.waitForEvent("download");

  await app.getButton("Export as CSV").click();

  const lines = (await readFile(await (await download).path(), "utf8")).trim().split("\r\n");
  expect(lines.slice(1)).toEqual([`"'007",2026-03-05,https://www.instagram.com/007/`]);
});
