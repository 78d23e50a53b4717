import { choosePhoto } from "../support/editor";
import { expect, test } from "../support/fixtures";
import {
  fireDueReminders,
  getPosts,
  listPendingReminders,
  openDuePost,
  selectView,
} from "../support/queue";

test("acceptance 7: a photo queued 3 minutes ahead sends a reminder that opens it as Due", async ({
  app,
  page,
}) => {
  await app.launchSignedIn("/queue", { hasRelations: false, hasPosts: false });
  await app.getButton("Add a post").click();
  await choosePhoto(app);
  await app.getField("Date").fill("2027-01-13");
  await app.getField("Time").fill("10:34");
  // The clock has been running since 10:30, for a duration that depends on the machine.
  await page.evaluate(() => window.rollcue.services.clock.setTime("2027-01-13T10:31:00-05:00"));
  await app.getButton("Save").click();
  await expect.poll(() => listPendingReminders(app)).toHaveLength(1);

  await app.advanceClock(3);
  const [reminder] = await fireDueReminders(app);
  await page.evaluate((id) => window.rollcue.services.reminders.tapReminder(id), reminder.id);

  expect(reminder.payload.title).toBe("Time to post on @north.light.studio");
  await expect(app.getButton("Copy caption & open")).toBeVisible();
  await expect(app.getText(/^Due$/)).toBeVisible();
});

test("acceptance 8: Later schedules a due post 15 minutes later with snoozeCount 1", async ({
  app,
  page,
}) => {
  await openDuePost(app);
  const postId = page.url().split("/").at(-1);
  await page.evaluate(() => window.rollcue.services.clock.setTime("2027-01-13T11:00:00-05:00"));

  await app.getButton("Later").click();

  await expect(app.getButton(/11:15 AM, Scheduled, First light/)).toBeVisible();
  await expect
    .poll(() => listPendingReminders(app))
    .toContainEqual(
      expect.objectContaining({
        id: postId,
        payload: expect.objectContaining({ remainingSnoozeCount: 9 }),
      }),
    );
});

test("acceptance 10: removing a profile removes its posts, and no reminder fires", async ({
  app,
  page,
}) => {
  const [, shopId] = await app.launchSignedIn("/", { hasRelations: false, profileCount: 2 });
  const listShopReminders = async () =>
    (await listPendingReminders(app)).filter(({ payload }) =>
      payload.title.endsWith("@clay_and_kiln"),
    );
  await app.launch(`/accounts/${shopId}`);
  await expect.poll(listShopReminders).toHaveLength(2);

  await app.getButton("Remove account").click();
  await page.getByRole("dialog").getByRole("button", { name: "Remove account" }).click();
  await expect.poll(listShopReminders).toEqual([]);
  await app.advanceClock(30 * 24 * 60);

  const titles = (await fireDueReminders(app)).map(({ payload }) => payload.title);
  expect(titles).not.toContain("Time to post on @clay_and_kiln");
  await app.openTab("queue");
  await expect(getPosts(app, "due")).toHaveCount(6);
  await expect(app.getText("@clay_and_kiln")).toHaveCount(0);
});

test("the Queue tab counts the due posts of all profiles", async ({ app, page }) => {
  await app.launchSignedIn("/", { hasRelations: false });

  await app.advanceClock(26 * 60);

  await expect(page.locator('a[role=tab][href="/queue"]')).toContainText("3");
});

test("the question after sharing survives a restart", async ({ app }) => {
  await openDuePost(app);
  await app.getButton("Copy caption & open").click();
  await expect(app.getText("Posted?")).toBeVisible();

  await app.launch();
  await app.getButton("Yes").click();

  await expect(app.getText("Marked as posted on @north.light.studio.")).toBeVisible();
  await expect(getPosts(app, "scheduled").first()).toBeVisible();
  await expect(getPosts(app, "due")).toHaveCount(0);
});

test("dragging a scheduled post onto another swaps their times", async ({ app, page }) => {
  await app.launchSignedIn("/queue", { hasRelations: false });
  await selectView(app, "grid");
  const target = await app.getButton(/Jan 13, 6:00 PM, Scheduled, Last minutes/).boundingBox();

  await app.getButton(/Jan 20, 6:00 PM, Scheduled, Lunch break/).hover();
  await page.mouse.down();
  await expect(page.getByTestId("drag-preview")).toBeVisible();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(app.getButton(/Jan 13, 6:00 PM, Scheduled, Lunch break/)).toBeVisible();
  await expect(app.getButton(/Jan 20, 6:00 PM, Scheduled, Last minutes/)).toBeVisible();
});
