import { type App, expect } from "./fixtures";

/** Creates a backup from the Settings tab, and resolves to the path of the downloaded file. */
export async function downloadBackup(app: App) {
  const download = app.page.waitForEvent("download");
  await app.getButton(app.t("settings.backup.create")).click();
  return (await download).path();
}

export async function previewBackup(app: App, path: string) {
  await app.chooseFiles(app.t("settings.restore.action"), path);
  await expect(app.getText(app.t("settings.counts.imports"))).toBeVisible();
}

/** Replaces the signed-in owner's manifest with `text`, and restarts the app. */
export async function relaunchWithManifest(app: App, text: string) {
  await app.page.evaluate(async (value) => {
    const storage = window.rollcue.services.keyValueStorage;
    const key = (await storage.listKeys()).find((name) => name.endsWith("/manifest"));
    await storage.setMany([[key, value]]);
  }, text);
  await app.launch();
}

export function openLanguageSheet(app: App) {
  return app.getButton(new RegExp(`^${app.t("settings.language.title")}`)).click();
}

export async function selectLanguage(app: App, languageName: string) {
  await openLanguageSheet(app);
  await app.page.getByRole("radio", { name: languageName, exact: true }).click();
  await expect(app.page.getByRole("dialog")).toBeHidden();
}

export async function confirmAction(app: App, action: "signOut" | "deleteData" | "deleteAccount") {
  await app.getButton(app.t(`settings.${action}.action`)).click();
  await app.getButton(app.t(`settings.${action}.confirm`)).click();
}

/** Makes the server refuse the stored token, as it does after the token has expired. */
export function invalidateToken(app: App) {
  return app.page.evaluate(() => window.rollcue.services.tokenStorage.writeToken("expired"));
}
