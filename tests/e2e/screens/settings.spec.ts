import { type App, expect } from "../support/fixtures";
import { defineScreenState } from "../support/screenState";
import {
  confirmAction,
  downloadBackup,
  invalidateToken,
  openLanguageSheet,
  previewBackup,
  relaunchWithManifest,
  selectLanguage,
} from "../support/settings";

const PROFILES_ONLY = { hasRelations: false, hasPosts: false };

function launchSettings(app: App) {
  return app.launchSignedIn("/settings", PROFILES_ONLY);
}

defineScreenState("settings", async (app) => {
  await launchSettings(app);
  await expect(app.page.getByText(app.t("settings.reminders.on"), { exact: true })).toHaveCount(2);
});

defineScreenState("settings-permissions-denied", async (app) => {
  await launchSettings(app);
  await app.page.evaluate(() =>
    Object.assign(window.rollcue.services.reminders.system, {
      permission: "denied",
      hasExactAlarms: false,
    }),
  );
  await app.returnToApp();
  await expect(app.getText(app.t("settings.reminders.exactAlarmsOff"))).toBeVisible();
});

defineScreenState("settings-language", async (app) => {
  await launchSettings(app);
  await openLanguageSheet(app);
  await expect(app.page.getByRole("radio")).toHaveCount(6);
});

for (const [name, action] of [
  ["settings-sign-out", "signOut"],
  ["settings-delete-data", "deleteData"],
  ["settings-delete-account", "deleteAccount"],
] as const) {
  defineScreenState(name, async (app) => {
    await launchSettings(app);
    await app.getButton(app.t(`settings.${action}.action`)).click();
    await expect(app.page.getByRole("dialog")).toBeVisible();
  });
}

defineScreenState("settings-delete-account-code", async (app) => {
  await launchSettings(app);
  await invalidateToken(app);
  await app.page.route("**/auth/request", (route) =>
    // The server would refuse a second code so soon after the sign-in.
    route.fulfill({ status: 204 }),
  );
  await confirmAction(app, "deleteAccount");
  await expect(app.getButton(app.t("auth.resend"))).toBeEnabled();
});

defineScreenState("settings-stored-data", async (app) => {
  await launchSettings(app);
  await app.getButton(app.t("settings.storedData.title")).click();
  await expect(app.getText(app.t("settings.storedData.introduction"))).toBeVisible();
});

defineScreenState("backup-progress", async (app) => {
  await app.launchSignedIn("/settings");
  await app.page.evaluate(() => {
    window.rollcue.services.imageFiles.readImage = () => new Promise(() => {});
  });
  await app.getButton(app.t("settings.backup.create")).click();
  await expect(app.page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", /^[1-9]\d$/);
});

defineScreenState("backup-restore-preview", async (app) => {
  await app.launchSignedIn("/settings");
  const path = await downloadBackup(app);
  await app.launchSignedIn("/settings", { ...PROFILES_ONLY, profileCount: 1 });
  await previewBackup(app, path);
});

defineScreenState("backup-restore-error", async (app) => {
  await launchSettings(app);
  const file = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("notes") };
  await app.chooseFiles(app.t("settings.restore.action"), file);
  await expect(app.getText(app.t("settings.restore.failed"))).toBeVisible();
});

defineScreenState("storage-error", async (app) => {
  await launchSettings(app);
  await relaunchWithManifest(app, "{");
  await expect(app.getText(app.t("settings.recovery.unreadable.title"))).toBeVisible();
});

defineScreenState("storage-newer-version", async (app) => {
  await launchSettings(app);
  await relaunchWithManifest(app, JSON.stringify({ version: 2, value: {} }));
  await expect(app.getText(app.t("settings.recovery.newerVersion.title"))).toBeVisible();
});

defineScreenState("lists-german", async (app) => {
  await app.launchSignedIn("/settings");
  await selectLanguage(app, "Deutsch");
  await app.openTab("lists");
  await expect(app.page.getByText("Folgen", { exact: true }).first()).toBeVisible();
});
