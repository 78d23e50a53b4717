import { screen } from "expo-router/testing-library";

import { createFakeServices } from "@/dev/fakes/services";
import { createFakeApi, VALID_CODE } from "@/tests/support/fakeApi";
import { enterText, pressControl, renderApp, renderSignedInApp } from "@/tests/support/renderApp";
import { addTestProfile, openTestScope, readStoredData } from "@/tests/support/scope";

test("acceptance 1: signing in on a fresh install opens Add Account over an empty list", async () => {
  const app = await renderApp(createFakeServices({ sendRequest: createFakeApi() }));

  await enterText("E-mail", "owner@example.com");
  await pressControl("Send code");
  await enterText("6-digit code", VALID_CODE);

  expect(app.getPathname()).toBe("/accounts/new");
  await pressControl("Back");
  expect(screen.getByText("No accounts yet.")).toBeOnTheScreen();
});

test("acceptance 2: an invalid handle shows an error and saves nothing", async () => {
  const scope = await openTestScope();
  await addTestProfile(scope);
  await renderSignedInApp(scope, "/accounts/new");

  await enterText("Handle", "bad handle!");
  await pressControl("Continue");

  expect(screen.getByText("Use only letters, digits, periods and underscores.")).toBeOnTheScreen();
  expect((await readStoredData(scope)).profiles).toHaveLength(1);
});
