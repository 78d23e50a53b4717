import { fireEvent, screen } from "expo-router/testing-library";

import { answerYes, getRowHandles, openList } from "@/tests/support/lists";
import { addTestPost } from "@/tests/support/posts";
import { addImportedProfile, openImportedProfile } from "@/tests/support/relations";
import { advanceTimers, pressControl, renderSignedInApp } from "@/tests/support/renderApp";

const EXPORT = { followers: ["a", "b", "c"], following: ["b", "c", "d"] };

test("acceptance 4: a confirmed follow moves the person from Fans to Mutual", async () => {
  const { scope } = await openImportedProfile(EXPORT);
  await renderSignedInApp(scope, "/lists");

  await pressControl("Follow @a");
  await pressControl("Open in Instagram");
  await answerYes(scope.services);

  expect(getRowHandles()).toEqual([]);
  await openList("Mutual");
  expect(getRowHandles()).toEqual(["a", "b", "c"]);
});

test("acceptance 6: one tap in the header switcher shows the other profile's lists", async () => {
  const { scope } = await openImportedProfile(EXPORT);
  await addImportedProfile(scope, { followers: ["shop.fan"] }, "shop");
  const app = await renderSignedInApp(scope, "/lists");
  expect(getRowHandles()).toEqual(["shop.fan"]);

  // The native tabs of iOS also mount the Queue, whose switcher comes later.
  await fireEvent.press(screen.getAllByLabelText("@studio")[0]);
  await advanceTimers();

  expect(getRowHandles()).toEqual(["a"]);
  expect(app.getPathname()).toBe("/lists");
});

test.each([
  ["/lists?list=nonFollowers", "d"],
  ["/queue", "Morning light"],
])("acceptance 11: in airplane mode, %s shows its data and no error", async (path, expected) => {
  const { scope, profileId } = await openImportedProfile(EXPORT);
  await addTestPost(scope, profileId, { caption: "Morning light" });
  scope.services.network.isAirplaneMode = true;

  await renderSignedInApp(scope, path);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});
