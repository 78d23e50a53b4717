import type { ExportedRelations } from "@/lib/relations/relation";
import type { ListName } from "@/lib/relations/snapshotLists";

import { type App, expect } from "./fixtures";

type RowAction = "follow" | "unfollow" | "following";

export function getListTab(app: App, listName: ListName) {
  const name = new RegExp(`^${app.t(`lists.names.${listName}`)}( ?[\\d.,]+)?$`);
  return app.page.getByRole("tab", { name });
}

/** Without `handle`, matches the button of every rendered row. */
export function getRowButton(app: App, action: RowAction, handle = "[a-z0-9._]+") {
  const name = app.t("lists.row.actionLabel", { action: app.t(`lists.row.${action}`), handle });
  return app.getButton(new RegExp(`^${name}$`));
}

export async function openList(app: App, listName: ListName) {
  await getListTab(app, listName).click();
  await expect(getListTab(app, listName)).toHaveAttribute("aria-selected", "true");
}

/** Presses `buttonName`, which opens Instagram, and returns to the app. */
export async function visitInstagram(app: App, buttonName = app.t("lists.action.open")) {
  const countOpenedUrls = () =>
    app.page.evaluate(() => window.rollcue.services.links.openedUrls.length);
  const previousCount = await countOpenedUrls();
  await app.page.evaluate(() => {
    window.rollcue.services.links.onOpen = () => {};
  });
  await app.getButton(buttonName).click();
  await expect.poll(countOpenedUrls).toBe(previousCount + 1);
  await app.returnToApp();
}

function createListFile(name: string, content: unknown) {
  return { name, mimeType: "application/json", buffer: Buffer.from(JSON.stringify(content)) };
}

/** Imports the two lists through the Import screen, which then opens Lists. */
export async function importRelations(
  app: App,
  profileId: string,
  { followers, following }: Pick<ExportedRelations, "followers" | "following">,
) {
  const createRecords = (relations: typeof followers) =>
    relations.map(({ handle, since }) => ({
      string_list_data: [{ value: handle, timestamp: since }],
    }));
  await app.launch(`/import/${profileId}`);
  await app.chooseFiles(app.t("importing.chooseFiles"), [
    createListFile("followers_1.json", createRecords(followers)),
    createListFile("following.json", { relationships_following: createRecords(following) }),
  ]);
  await app.getButton(app.t("importing.preview.confirm")).click({ timeout: 120_000 });
  await expect(app.getField(app.t("lists.searchLabel"))).toBeVisible({ timeout: 120_000 });
}

/** Each person followed on the same day, long before the tests' start time. */
export function importHandles(
  app: App,
  profileId: string,
  followers: string[],
  following: string[],
) {
  const createRelations = (handles: string[]) =>
    handles.map((handle) => ({ handle, since: Date.parse("2026-03-05T12:00:00Z") / 1000 }));
  return importRelations(app, profileId, {
    followers: createRelations(followers),
    following: createRelations(following),
  });
}
