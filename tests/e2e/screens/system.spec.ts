import { expect } from "../support/fixtures";
import { defineScreenState } from "../support/screenState";

defineScreenState("not-found", async (app) => {
  await app.launchSignedIn("/no/such/page", null);
  await expect(app.getText(app.t("common.notFound.title"))).toBeVisible();
});

defineScreenState("unexpected-error", async (app) => {
  await app.launchSignedIn();
  await app.page.evaluate(() => {
    window.rollcue.services.imageFiles.getImageUri = () => {
      throw new Error("Injected rendering failure");
    };
  });
  await app.openTab("queue");
  await expect(app.getText(app.t("common.crash.title"))).toBeVisible();
});
