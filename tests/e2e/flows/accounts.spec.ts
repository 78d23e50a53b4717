import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

test("acceptance 1: signing in on a fresh install opens Add Account over an empty list", async ({
  app,
}) => {
  await app.launch();

  await signIn(app);

  await expect(app.getField("Handle")).toBeVisible();
  await app.getButton("Back").click();
  await expect(app.getText("No accounts yet.")).toBeVisible();
});

test("acceptance 2: an invalid handle shows an error and saves nothing", async ({ app }) => {
  await app.launchSignedIn("/", { profileCount: 1 });
  await app.getButton("Add account").click();

  await app.getField("Handle").fill("bad handle!");
  await app.getButton("Continue").click();

  await expect(app.getText("Use only letters, digits, periods and underscores.")).toBeVisible();
  await app.getButton("Back").click();
  await app.getButton("Discard").click();
  await expect(app.getText("1 of 10 profiles")).toBeVisible();
});

test("the session survives a restart while the server is unreachable", async ({ app, page }) => {
  await app.launchSignedIn();
  await page.route("**/auth/**", (route) => route.abort());

  await app.launch();

  await expect(app.getText("3 of 10 profiles")).toBeVisible();
});

test("swiping a row offers to remove the profile", async ({ app, page }) => {
  await app.launchSignedIn();
  const row = page.getByRole("radio", { name: /@clay_and_kiln/ });
  const { x, y, width } = await row.boundingBox();

  await page.mouse.move(x + width - 70, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 12 });
  await page.mouse.up();
  await page.getByText("Remove", { exact: true }).nth(1).click();
  await app.getButton("Remove account").click();

  await expect(app.getText("2 of 10 profiles")).toBeVisible();
  await expect(row).toBeHidden();
});
