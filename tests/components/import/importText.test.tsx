import { screen } from "expo-router/testing-library";

import { createListFiles, pickFiles } from "@/tests/support/exports";
import { pressControl, renderSignedInApp } from "@/tests/support/renderApp";
import { addTestProfile, openTestScope } from "@/tests/support/scope";

test("the instructions name the three export settings", async () => {
  const scope = await openTestScope();

  await renderSignedInApp(scope, `/import/${await addTestProfile(scope)}`);

  expect(screen.getByText("Only “Followers and following”")).toBeOnTheScreen();
  expect(screen.getByText("All time")).toBeOnTheScreen();
  expect(screen.getByText("JSON")).toBeOnTheScreen();
});

test("the preview names the profile", async () => {
  const scope = await openTestScope();
  await renderSignedInApp(scope, `/import/${await addTestProfile(scope)}`);
  scope.services.documentPicker.nextFiles = pickFiles(createListFiles(["ada"], ["ben"]));

  await pressControl(/Choose files/);

  expect(screen.getByText("Check your import")).toBeOnTheScreen();
  expect(screen.getByText("@studio")).toBeOnTheScreen();
});
