import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { openProfile } from "@/lib/relations/followCommands";
import { answerYes, getRowHandles, openList } from "@/tests/support/lists";
import { addTestPost } from "@/tests/support/posts";
import {
  addImportedProfile,
  confirmAction,
  corruptSnapshot,
  createNumberedRelations,
  createRelation,
  type ExportInput,
  getSnapshot,
  openImportedProfile,
} from "@/tests/support/relations";
import {
  advanceTimers,
  enterText,
  pressControl,
  renderSignedInApp,
  returnToApp,
} from "@/tests/support/renderApp";
import { silenceReportedErrors } from "@/tests/support/reportedErrors";
import { addTestProfile, fillDisk, openTestScope, readStoredData } from "@/tests/support/scope";

const EXPORT = { followers: ["ada", "ben"], following: ["ben", "eli"] };
const QUESTION = "Did you follow @ada?";

afterEach(() => jest.restoreAllMocks());

async function renderLists(listName = "fans", input: ExportInput = EXPORT) {
  const { scope, profileId } = await openImportedProfile(input);
  const app = await renderSignedInApp(scope, `/lists?list=${listName}`);
  return { app, scope, profileId, services: scope.services };
}

async function openFanInInstagram() {
  await pressControl("Follow @ada");
  await pressControl("Open in Instagram");
}

async function navigateTo(path: string) {
  await act(() => router.navigate(path));
  await advanceTimers();
}

describe("the lists", () => {
  test("a launch on another tab reads no snapshot", async () => {
    const { scope, profileId } = await openImportedProfile(EXPORT);
    const getMany = jest.spyOn(scope.services.keyValueStorage, "getMany");
    const { id } = getSnapshot(scope, profileId).followers.handles;

    await renderSignedInApp(scope);

    expect(getMany.mock.calls.join()).not.toContain(id);
    await navigateTo("/lists");
    expect(getMany.mock.calls.join()).toContain(id);
  });

  test("a profile without data links to its Import screen", async () => {
    const scope = await openTestScope();
    const profileId = await addTestProfile(scope);
    const app = await renderSignedInApp(scope, "/lists");
    expect(screen.getByText("Import data to see lists")).toBeOnTheScreen();

    await pressControl("Import data");

    expect(app.getPathname()).toBe(`/import/${profileId}`);
  });

  test("each list has its count and its row action", async () => {
    await renderLists();

    for (const [name, count, buttonName] of [
      ["Fans", 1, "Follow @ada"],
      ["Non Followers", 1, "Unfollow @eli"],
      ["Mutual", 1, "Unfollow @ben"],
      ["Follows", 2, "Unfollow @eli"],
      ["Followed By", 2, "Follow @ada"],
    ] as const) {
      await openList(name);
      expect(screen.getByRole("tab", { name: `${name} ${count}`, selected: true })).toBeVisible();
      expect(screen.getByRole("button", { name: buttonName })).toBeOnTheScreen();
    }
  });

  test("a row shows its date, or that it has none", async () => {
    await renderLists("fans", { followers: ["ada", createRelation("ben", null)] });

    expect(screen.getByText("Since Mar 5, 2026")).toBeOnTheScreen();
    expect(screen.getByText("Date unknown")).toBeOnTheScreen();
  });

  test("Following on Followed By opens the unfollow sheet", async () => {
    await renderLists("followedBy");

    await pressControl("Following @ben");

    expect(screen.getByText("Unfollow @ben")).toBeOnTheScreen();
  });

  test("Show all expands Followed By", async () => {
    await renderLists("followedBy", { followers: createNumberedRelations(101) });

    await pressControl("Show all 101");

    expect(screen.getByText("Everyone who follows you.")).toBeOnTheScreen();
  });

  test("the sort control changes which rows come first", async () => {
    await renderLists("fans", { followers: createNumberedRelations(300) });
    expect(getRowHandles()).not.toContain("user0");

    await pressControl("Sort by");
    await pressControl(/Name, A–Z/, "radio");

    expect(getRowHandles()).toContain("user0");
  });

  test("search filters the rows", async () => {
    await renderLists("follows");

    await enterText("Search", "@EL");

    expect(getRowHandles()).toEqual(["eli"]);
  });

  test("the stale banner appears on a return after 30 days", async () => {
    const { services } = await renderLists();
    expect(screen.queryByText("Data may be stale")).toBeNull();

    services.clock.offsetMs += 31 * 24 * 60 * 60 * 1000;
    await returnToApp(services);

    expect(screen.getByText("Data may be stale")).toBeOnTheScreen();
  });

  test("a partial date range is shown", async () => {
    await renderLists("nonFollowers", { ...EXPORT, hasPartialDateRange: true });

    expect(screen.getByText("Older followers may be missing")).toBeOnTheScreen();
  });

  test("an unreadable snapshot can be read again", async () => {
    silenceReportedErrors();
    const { scope, profileId } = await openImportedProfile(EXPORT);
    const restoreSnapshot = await corruptSnapshot(scope, profileId);
    await renderSignedInApp(scope, "/lists");
    await restoreSnapshot();

    await pressControl("Try again");

    expect(getRowHandles()).toEqual(["ada"]);
  });
});

describe("the action sheet", () => {
  test("names the profile to use in Instagram", async () => {
    await renderLists();

    await pressControl("Follow @ada");

    expect(screen.getByText("Make sure Instagram is on @studio")).toBeOnTheScreen();
  });

  test("names the other profiles that the person follows", async () => {
    const { scope } = await openImportedProfile(EXPORT);
    await addImportedProfile(scope, { followers: ["adam"] }, "trails");
    await addImportedProfile(scope, EXPORT, "shop");
    await renderSignedInApp(scope, "/lists");

    await pressControl("Follow @ada");

    expect(screen.getByText(/^Also follows/)).toHaveTextContent("Also follows @studio");
  });

  test("closes when another screen opens", async () => {
    await renderLists();
    await pressControl("Follow @ada");

    await navigateTo("/search");

    expect(screen.queryByText("Open in Instagram", { includeHiddenElements: true })).toBeNull();
  });

  test("removes a pending action", async () => {
    const { scope, profileId } = await openImportedProfile(EXPORT);
    await confirmAction(scope, profileId, "unfollow", "ben");
    await renderSignedInApp(scope, "/lists");
    expect(screen.getByText("Unfollowed")).toBeOnTheScreen();

    await pressControl("Follow @ben");
    await pressControl("I didn’t unfollow them");

    expect(getRowHandles()).toEqual(["ada"]);
  });
});

describe("the question on return", () => {
  test("is not shown until the app is in the foreground", async () => {
    const { services } = await renderLists();
    await openFanInInstagram();
    expect(screen.queryByText(QUESTION)).toBeNull();

    await returnToApp(services);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test("names the profile whose lists it changes", async () => {
    const { services } = await renderLists();
    await openFanInInstagram();

    await returnToApp(services);

    expect(screen.getByText(/^Yes updates the lists of @studio /)).toBeOnTheScreen();
  });

  test("is asked at launch after the process was ended", async () => {
    const { scope, profileId } = await openImportedProfile(EXPORT);
    const question = { profileId, targetHandle: "ada", kind: "follow" } as const;
    await openProfile(scope, { ...question, reviewListName: null });

    await renderSignedInApp(scope);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test("does not cover Post Now", async () => {
    const { scope, profileId } = await openImportedProfile(EXPORT);
    const post = await addTestPost(scope, profileId);
    await renderSignedInApp(scope, "/lists");
    await openFanInInstagram();
    await returnToApp(scope.services);

    await navigateTo(`/posts/${post.id}`);

    expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).toBeNull();
  });

  test("No changes nothing and is not asked again", async () => {
    const { services } = await renderLists();
    await openFanInInstagram();
    await returnToApp(services);

    await pressControl("No");
    await returnToApp(services);

    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(getRowHandles()).toEqual(["ada"]);
  });

  test("Yes can be undone", async () => {
    const { scope, services } = await renderLists();
    await openFanInInstagram();
    await answerYes(services);

    await pressControl("Undo");

    expect((await readStoredData(scope)).pendingActions).toEqual([]);
  });

  test("stays open with the reason when Yes cannot be saved", async () => {
    const { services } = await renderLists();
    await openFanInInstagram();
    fillDisk(services);

    await answerYes(services);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe("review, insights and search", () => {
  async function renderReview() {
    const rendered = await renderLists("fans", { followers: ["ada", "ben"] });
    await pressControl("Review");
    return rendered;
  }

  test("one tap on return confirms and shows the next person", async () => {
    const { services } = await renderReview();
    await pressControl("Follow");

    await answerYes(services);

    expect(screen.getByText("@ben")).toBeOnTheScreen();
    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("the last step of a finished review can be undone", async () => {
    await renderReview();
    await pressControl("Skip");
    await pressControl("Profile not available");
    expect(screen.getByText("All reviewed")).toBeOnTheScreen();

    await pressControl("Undo last step");

    expect(screen.getByText("@ben")).toBeOnTheScreen();
  });

  test("a bar of the Insights chart opens its list", async () => {
    await renderLists();
    await pressControl("Insights");

    await pressControl("Non Followers: 1, 33%");

    expect(getRowHandles()).toEqual(["eli"]);
  });

  test("search marks a profile that has no data", async () => {
    const { scope } = await openImportedProfile(EXPORT);
    await addTestProfile(scope, "shop");
    await renderSignedInApp(scope, "/search");

    await enterText("Handle", "@ELI");

    expect(screen.getByRole("button", { name: /@studio Non follower/ })).toBeEnabled();
    expect(screen.getByRole("button", { name: /@shop No data/ })).toBeDisabled();
  });
});
