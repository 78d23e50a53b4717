import { MAX_SNOOZE_COUNT, SNOOZE_MINUTES } from "@/lib/queue/postRules";

import { choosePhoto } from "../support/editor";
import { type App, expect } from "../support/fixtures";
import {
  getPosts,
  openDuePost,
  selectView,
  setNotificationPermission,
  showAllProfiles,
} from "../support/queue";
import { defineScreenState } from "../support/screenState";

async function openQueue(app: App) {
  await app.launchSignedIn("/queue", { hasRelations: false });
  await expect(getPosts(app, "due")).toBeVisible();
}

defineScreenState("queue", openQueue);

defineScreenState("queue-empty", async (app) => {
  await app.launchSignedIn("/queue", { hasRelations: false, hasPosts: false });
  await expect(app.getText(app.t("queue.empty.title"))).toBeVisible();
});

defineScreenState("queue-all-profiles", async (app) => {
  await openQueue(app);
  await showAllProfiles(app);
  await expect(app.getText("@clay_and_kiln").first()).toBeVisible();
});

defineScreenState("queue-notifications-denied", async (app) => {
  await openQueue(app);
  await setNotificationPermission(app, "denied");
  await expect(app.getText(app.t("queue.banners.inAppOnly"))).toBeVisible();
});

defineScreenState("queue-permission-request", async (app) => {
  await app.launchSignedIn("/queue", { hasRelations: false, hasPosts: false });
  await setNotificationPermission(app, "undetermined");
  await app.getButton(app.t("queue.add")).click();
  await choosePhoto(app);
  await app.getButton(app.t("common.save")).click();
  await expect(app.getText(app.t("queue.permission.title"))).toBeVisible();
  await expect(app.page).toHaveURL("/queue");
});

defineScreenState("queue-planning", async (app) => {
  await openQueue(app);
  await app.getButton(app.t("queue.planning.title")).click();
  await expect(app.page.getByRole("dialog")).toBeVisible();
});

defineScreenState("queue-calendar", async (app) => {
  await openQueue(app);
  await showAllProfiles(app);
  await selectView(app, "calendar");
  await app.getButton(new RegExp(app.t("queue.calendar.week.toggle"))).click();
  await expect(app.getButton(app.t("queue.calendar.month.next"))).toBeVisible();
});

defineScreenState("queue-calendar-week", async (app) => {
  await openQueue(app);
  await selectView(app, "calendar");
  await app.getButton(app.t("queue.calendar.week.next")).click();
  await expect(app.getButton(app.t("queue.today"))).toBeVisible();
});

defineScreenState("queue-grid", async (app) => {
  await openQueue(app);
  await selectView(app, "grid");
  await expect(getPosts(app, "scheduled")).toHaveCount(5);
});

defineScreenState("queue-grid-swap", async (app) => {
  await openQueue(app);
  await selectView(app, "grid");
  await getPosts(app, "scheduled").first().hover();
  await app.page.mouse.down();
  await expect(app.getText(app.t("queue.grid.chooseTarget"))).toBeVisible();
  await app.page.mouse.up();
});

defineScreenState("post-now", async (app) => {
  await openDuePost(app);
  await expect(app.getButton(app.t("queue.post.share"))).toBeVisible();
});

defineScreenState("post-now-options", async (app) => {
  await openDuePost(app);
  await app.getButton(app.t("queue.post.options")).click();
  await expect(app.page.getByRole("dialog")).toBeVisible();
});

defineScreenState("post-now-confirm", async (app) => {
  await openDuePost(app);
  await app.getButton(app.t("queue.post.share")).click();
  await expect(app.getButton(app.t("queue.question.yes"))).toBeVisible();
});

defineScreenState("post-now-no-app", async (app) => {
  await openDuePost(app);
  await app.page.evaluate(() => {
    window.rollcue.services.links.isInstagramInstalled = false;
  });
  await app.getButton(app.t("queue.post.share")).click();
  await expect(app.getButton(app.t("queue.noApp.open"))).toBeVisible();
});

defineScreenState("post-now-snooze-limit", async (app) => {
  await openDuePost(app);
  const url = new URL(app.page.url());
  for (let snoozeCount = 0; snoozeCount < MAX_SNOOZE_COUNT; snoozeCount += 1) {
    await app.getButton(app.t("queue.later")).click();
    await expect(app.page).toHaveURL("/queue");
    await app.advanceClock(SNOOZE_MINUTES);
    await getPosts(app, "due").click();
  }
  // A restart removes the last snooze's toast.
  await app.launch(url.pathname);
  await expect(app.getButton(app.t("queue.post.reschedule"))).toBeVisible();
});
