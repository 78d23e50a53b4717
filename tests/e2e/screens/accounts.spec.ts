import { expect } from "../support/fixtures";
import { defineScreenState } from "../support/screenState";

defineScreenState("accounts", async (app) => {
  await app.launchSignedIn();
  await expect(app.page.getByRole("radio")).toHaveCount(3);
});

defineScreenState("accounts-empty", async (app) => {
  await app.launchSignedIn("/", null);
  await expect(app.getText(app.t("accounts.empty.title"))).toBeVisible();
});

defineScreenState("accounts-limit", async (app) => {
  await app.launchSignedIn("/", { profileCount: 10 });
  await expect(app.getButton(app.t("accounts.add.title"))).toBeDisabled();
});

defineScreenState("accounts-remove", async (app) => {
  await app.launchSignedIn("/accounts/:profileId");
  await app.getButton(app.t("accounts.remove.confirm")).click();
  await expect(app.page.getByRole("dialog")).toBeVisible();
});

defineScreenState("account-add", async (app) => {
  await app.launchSignedIn("/accounts/new", null);
  await app.getField(app.t("accounts.form.handle")).fill("north.light.studio");
});

defineScreenState("account-add-invalid", async (app) => {
  await app.launchSignedIn("/accounts/new", null);
  await app.getField(app.t("accounts.form.handle")).fill("bad handle!");
  await expect(app.getText(app.t("accounts.errors.handleCharacters"))).toBeVisible();
});

defineScreenState("account-edit", async (app) => {
  await app.launchSignedIn("/accounts/:profileId");
  await expect(app.getText(app.t("accounts.editTitle"))).toBeVisible();
});
