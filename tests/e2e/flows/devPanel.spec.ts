import { expect, test } from "../support/fixtures";

test("the dev panel loads three sample profiles in one tap", async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, "webdriver", { value: false }));
  await app.launch();
  await page.getByText("Dev", { exact: true }).click();

  await app.getButton("Sign in with sample data").click();

  await expect(app.getText("3 of 10 profiles")).toBeVisible();
});
