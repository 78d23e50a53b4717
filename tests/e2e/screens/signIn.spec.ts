import { createTestEmail } from "@/dev/testLogin";

import { expect } from "../support/fixtures";
import { defineScreenState } from "../support/screenState";
import { requestCode, submitEmail } from "../support/signIn";

defineScreenState("sign-in", async (app) => {
  await app.launch();
  await expect(app.getButton(app.t("auth.sendCode"))).toBeVisible();
});

defineScreenState("sign-in-invalid-email", async (app) => {
  await app.launch();
  await submitEmail(app, "studio@example");
  await expect(app.getText(app.t("auth.errors.invalidEmail"))).toBeVisible();
});

defineScreenState("sign-in-offline", async (app) => {
  await app.launch();
  await app.page.evaluate(() => (window.rollcue.services.network.isAirplaneMode = true));
  await submitEmail(app, "studio@example.com");
  await expect(app.getText(app.t("auth.errors.offline"))).toBeVisible();
});

defineScreenState("sign-in-timeout", async (app) => {
  await app.page.clock.install();
  await app.page.route("**/auth/request", () => {});
  await app.launch();
  const request = app.page.waitForRequest("**/auth/request");
  await submitEmail(app, "studio@example.com");
  await request;
  await app.page.clock.fastForward(15_000);
  await expect(app.getText(app.t("auth.errors.timeout"))).toBeVisible();
});

defineScreenState("sign-in-code", async (app) => {
  await app.launch();
  const code = await requestCode(app);
  await app.getField(app.t("auth.codeLabel")).fill(code.slice(0, 3));
});

defineScreenState("sign-in-code-invalid", async (app) => {
  await app.launch();
  const code = await requestCode(app);
  await app.getField(app.t("auth.codeLabel")).fill(code === "000000" ? "111111" : "000000");
  await expect(app.getText(app.t("auth.errors.invalidCode"))).toBeVisible();
});

defineScreenState("sign-in-rate-limited", async (app) => {
  const email = createTestEmail();
  await app.launch();
  await requestCode(app, email);
  await app.getButton(app.t("auth.changeEmail")).click();
  await submitEmail(app, email);
  await expect(app.getButton(app.t("auth.haveCode"))).toBeVisible();
});
