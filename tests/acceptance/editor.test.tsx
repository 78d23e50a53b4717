import { screen } from "expo-router/testing-library";

import { choosePhoto, openEditorScope, pickValue } from "@/tests/support/editor";
import { pressControl, renderSignedInApp } from "@/tests/support/renderApp";
import { readStoredData } from "@/tests/support/scope";

test("acceptance 9: a time 1 minute ahead shows an error and blocks the save", async () => {
  const { scope } = await openEditorScope();
  const app = await renderSignedInApp(scope, "/editor");
  await choosePhoto(scope);

  await pickValue("Date", "2027-01-13T00:00");
  await pickValue("Time", "2027-01-13T10:31");
  await pressControl("Save");

  expect(screen.getByText("Pick a time at least 2 minutes from now.")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/editor");
  expect((await readStoredData(scope)).posts).toEqual([]);
});
