import { type App, expect, test } from "../support/fixtures";
import {
  confirmAction,
  downloadBackup,
  previewBackup,
  relaunchWithManifest,
  selectLanguage,
} from "../support/settings";
import { signIn } from "../support/signIn";

function listDiskKeys(app: App) {
  return app.page.evaluate(() =>
    [...window.rollcue.services.disk.entries.keys()].filter((key) => !key.startsWith("clock/")),
  );
}

function readImageUris(app: App) {
  return app.page.evaluate(() =>
    [...window.rollcue.services.disk.entries]
      .filter(([key]) => key.startsWith("images/"))
      .map(([, uri]) => uri)
      .sort(),
  );
}

test("a backup moves all data to a new account after the old one is deleted", async ({ app }) => {
  await app.launchSignedIn("/settings");
  const expectedImageUris = await readImageUris(app);
  const path = await downloadBackup(app);
  await confirmAction(app, "deleteAccount");
  await signIn(app);
  await app.getButton("Back").click();
  await app.openTab("settings");

  await previewBackup(app, path);
  await app.getButton("Restore").click();

  await expect(app.getText("Backup restored.")).toBeVisible();
  await app.launch();
  await expect(app.getText("3 of 10 profiles")).toBeVisible();
  expect(await readImageUris(app)).toEqual(expectedImageUris);
});

test("a backup repairs unreadable data", async ({ app }) => {
  await app.launchSignedIn("/settings");
  const path = await downloadBackup(app);
  await relaunchWithManifest(app, "{");

  await previewBackup(app, path);
  await app.getButton("Replace my data").click();

  await expect(app.getText("3 of 10 profiles")).toBeVisible();
});

test("deleting the account ends its session on the server and empties the phone", async ({
  app,
  page,
}) => {
  await app.launchSignedIn("/settings");
  const deletionResponse = page.waitForResponse("**/auth/account");
  const signOutResponse = page.waitForResponse("**/auth/signout");

  await confirmAction(app, "deleteAccount");

  await expect(app.getField("E-mail")).toBeVisible();
  expect((await deletionResponse).status()).toBe(204);
  expect((await signOutResponse).status()).toBe(401);
  expect(await listDiskKeys(app)).toEqual([]);
});

test("a second owner starts empty after the first signs out", async ({ app }) => {
  await app.launchSignedIn("/settings");
  await confirmAction(app, "signOut");

  await signIn(app);
  await app.getButton("Back").click();

  await expect(app.getText("No accounts yet.")).toBeVisible();
});

test("the chosen language survives a restart", async ({ app }) => {
  await app.launchSignedIn("/settings", null);
  await selectLanguage(app, "Français");

  await app.launch("/settings");

  await expect(app.getButton("Créer une sauvegarde")).toBeVisible();
});
