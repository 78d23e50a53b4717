import { fireEvent, screen } from "expo-router/testing-library";

import { ACCENT_RAMPS } from "@/lib/theme/accents";
import { withOpacity } from "@/lib/theme/colors";
import { addTestPost } from "@/tests/support/posts";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderSignedInApp,
} from "@/tests/support/renderApp";
import { addTestProfile, fillDisk, openTestScope, readStoredData } from "@/tests/support/scope";

// Swipeable opens by measuring native views, which Jest lacks. This mock is always open.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => {
  return function OpenSwipeable({ children, renderRightActions }) {
    return (
      <>
        {children}
        {renderRightActions(null, null, { close: jest.fn() })}
      </>
    );
  };
});

async function createScopeWithProfiles(...handles) {
  const scope = await openTestScope();
  const profileIds = [];
  for (const handle of handles) {
    profileIds.push(await addTestProfile(scope, handle));
  }
  return { scope, profileIds };
}

/** iOS mounts all tabs, so the later matches are the profile switchers of the other tabs. */
function getAccountRow(handle) {
  return screen.getAllByRole("radio", { name: new RegExp(`@${handle}`) })[0];
}

function requestRemoval(handle) {
  return fireEvent(getAccountRow(handle), "accessibilityAction", {
    nativeEvent: { actionName: "remove" },
  });
}

test("a row shows the counts and the import date", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  const importResult = {
    lastImportAt: "2027-01-05T15:00:00.000Z",
    followerCount: 12_345,
    followingCount: 678,
  };
  await scope.store.update((data) => ({
    ...data,
    profiles: [{ ...data.profiles[0], ...importResult }],
  }));

  await renderSignedInApp(scope);

  expect(getAccountRow("studio")).toHaveTextContent(/12,345Followers678Following/);
  expect(screen.getByText("Imported Jan 5, 2027")).toBeOnTheScreen();
});

test("one tap makes a profile active", async () => {
  const { scope } = await createScopeWithProfiles("studio", "shop");
  await renderSignedInApp(scope);

  await fireEvent.press(getAccountRow("studio"));
  await advanceTimers();

  expect(getAccountRow("studio")).toBeChecked();
  expect(getAccountRow("shop")).not.toBeChecked();
});

test("other screens use the accent of the active profile", async () => {
  const { scope } = await createScopeWithProfiles("studio", "shop");

  await renderSignedInApp(scope, "/lists");

  const expected = withOpacity(ACCENT_RAMPS.sky[400], 0.2);
  const actual = screen.getByRole("button", { name: "Import data" });
  expect(actual).toHaveStyle({ boxShadow: `0 4px 20px ${expected}` });
});

test("the add button is disabled at ten profiles", async () => {
  const { scope } = await createScopeWithProfiles(..."abcdefghij");

  await renderSignedInApp(scope);

  expect(screen.getByRole("button", { name: "Add account" })).toBeDisabled();
});

test("the swipe action opens the removal confirmation", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  await renderSignedInApp(scope);

  await fireEvent.press(screen.getByText("Remove", { includeHiddenElements: true }));

  expect(await screen.findByRole("button", { name: "Remove account" })).toBeOnTheScreen();
});

test("the removal confirmation counts the queued posts", async () => {
  const { scope, profileIds } = await createScopeWithProfiles("studio");
  await addTestPost(scope, profileIds[0]);
  await addTestPost(scope, profileIds[0]);
  await renderSignedInApp(scope);

  await requestRemoval("studio");

  expect(screen.getByText(/and 2 queued posts from this phone/)).toBeOnTheScreen();
});

test("cancelling the removal keeps the profile", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  await renderSignedInApp(scope);
  await requestRemoval("studio");

  await pressControl("Cancel");

  expect((await readStoredData(scope)).profiles).toHaveLength(1);
});

test("confirming the removal deletes the profile", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  await renderSignedInApp(scope);
  await requestRemoval("studio");

  await pressControl("Remove account");

  expect(screen.getByText("No accounts yet.")).toBeOnTheScreen();
});

test("adding a profile navigates to its Import screen", async () => {
  const { scope } = await createScopeWithProfiles();
  const app = await renderSignedInApp(scope, "/accounts/new");

  await enterText("Handle", "@Studio");
  await pressControl("Continue");

  const [profile] = (await readStoredData(scope)).profiles;
  expect(app.getPathname()).toBe(`/import/${profile.id}`);
});

test("a failed save is shown and keeps the typed handle", async () => {
  const { scope } = await createScopeWithProfiles();
  await renderSignedInApp(scope, "/accounts/new");
  await enterText("Handle", "studio");
  fillDisk(scope.services);

  await pressControl("Continue");

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Handle")).toHaveDisplayValue("studio");
});

test("an edit appears in the list", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  await renderSignedInApp(scope);
  await pressControl("Edit @studio");

  await enterText("Label (optional)", "Prints");
  await pressControl("Save");

  expect(getAccountRow("studio")).toHaveTextContent(/Prints/);
});

test("leaving with unsaved changes requires confirmation", async () => {
  const { scope } = await createScopeWithProfiles("studio");
  const app = await renderSignedInApp(scope);
  await pressControl("Edit @studio");
  await enterText("Label (optional)", "Prints");

  await pressControl("Back");
  expect(app.getPathname()).not.toBe("/");
  await pressControl("Discard");

  expect(app.getPathname()).toBe("/");
});

test.each(["/no/such/page", "/accounts/unknown-id"])(
  "the unknown URL %s links to Accounts",
  async (url) => {
    const { scope } = await createScopeWithProfiles("studio");
    await renderSignedInApp(scope, url);

    await pressControl("Back to Rollcue");

    expect(getAccountRow("studio")).toBeOnTheScreen();
  },
);
