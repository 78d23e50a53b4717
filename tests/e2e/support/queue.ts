import type { App } from "./fixtures";

/** The rows or grid cells of the posts that have `status`. */
export function getPosts(app: App, status: "due" | "scheduled" | "posted") {
  return app.getButton(new RegExp(`, ${app.t(`queue.status.${status}`)}, `));
}

export async function selectView(app: App, view: "list" | "calendar" | "grid") {
  await app.page.getByRole("tab", { name: app.t(`queue.views.${view}`), exact: true }).click();
}

export async function showAllProfiles(app: App) {
  await app.page.getByRole("radio", { name: app.t("queue.allProfilesLabel") }).click();
}

/** Opens Post Now for the one due post of the sample data. */
export async function openDuePost(app: App) {
  await app.launchSignedIn("/queue", { hasRelations: false });
  await getPosts(app, "due").click();
  await app.page.waitForURL("**/posts/*");
}

/** Delivers the reminders whose time has come, and resolves to all delivered ones. */
export function fireDueReminders(app: App) {
  return app.page.evaluate(() => window.rollcue.services.reminders.fireDueReminders());
}

export function listPendingReminders(app: App) {
  return app.page.evaluate(() => window.rollcue.services.reminders.listPending());
}

export async function setNotificationPermission(app: App, status: "denied" | "undetermined") {
  await app.page.evaluate((value) => {
    window.rollcue.services.reminders.system.permission = value;
  }, status);
  await app.returnToApp();
}
