import { getDevUrl } from "@/dev/ports";
import { createTestEmail, readSignInCode } from "@/dev/testLogin";

import { type App, expect } from "./fixtures";

export async function submitEmail(app: App, email: string) {
  await app.getField(app.t("auth.emailLabel")).fill(email);
  await app.getButton(app.t("auth.sendCode")).click();
}

export async function requestCode(app: App, email = createTestEmail()) {
  await submitEmail(app, email);
  await expect(app.getField(app.t("auth.codeLabel"))).toBeVisible();
  return readSignInCode(getDevUrl(app.page.url(), "inbox"), email);
}

/** Signs in through the form, with the code from the inbox. */
export async function signIn(app: App, email = createTestEmail()) {
  const code = await requestCode(app, email);
  await app.getField(app.t("auth.codeLabel")).fill(code);
}
