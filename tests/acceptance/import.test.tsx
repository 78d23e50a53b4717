import { screen, within } from "expo-router/testing-library";

import { createExportArchive, type ExportFile } from "@/dev/samples/exportGenerator";
import { MAX_FILE_BYTES } from "@/lib/import/limits";
import { confirmFollowQuestion } from "@/lib/relations/followCommands";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import type { PickedFile } from "@/lib/services/documentPicker";
import { createFile, createListFiles, pickFiles } from "@/tests/support/exports";
import { enterText, pressControl, renderSignedInApp } from "@/tests/support/renderApp";
import {
  addTestProfile,
  fillDisk,
  openTestScope,
  readStoredData,
  type TestScope,
} from "@/tests/support/scope";

const LIST_FILES = createListFiles(["a", "b", "c"], ["b", "c", "d"]);
const [FOLLOWERS_FILE, FOLLOWING_FILE] = LIST_FILES;

type Arrangement = (scope: TestScope, profileId: string) => Promise<unknown>;

/** Opens Import for the profile "studio". */
async function openImport(arrange?: Arrangement) {
  const scope = await openTestScope();
  const profileId = await addTestProfile(scope);
  await arrange?.(scope, profileId);
  const app = await renderSignedInApp(scope, `/import/${profileId}`);

  async function submitFiles(files: PickedFile[], buttonName = /Choose files/) {
    scope.services.documentPicker.nextFiles = files;
    await pressControl(buttonName);
  }
  const chooseFiles = (files: ExportFile[], buttonName?: RegExp) =>
    submitFiles(pickFiles(files), buttonName);
  return { scope, app, submitFiles, chooseFiles };
}

const storeSnapshot: Arrangement = (scope, profileId) =>
  saveSnapshot(scope, profileId, {
    followers: ["a", "b", "c"].map((handle) => ({ handle, since: null })),
    following: ["b", "c", "d"].map((handle) => ({ handle, since: null })),
    exportedAt: null,
    hasPartialDateRange: false,
  });

const storePendingFollow: Arrangement = async (scope, profileId) => {
  await storeSnapshot(scope, profileId);
  await confirmFollowQuestion(scope, {
    profileId,
    targetHandle: "a",
    kind: "follow",
    reviewListName: null,
  });
};

async function readList(listName: string) {
  await pressControl(new RegExp(`^${listName} ?\\d+$`), "tab");
  return screen
    .queryAllByRole("button", { name: /^(Follow|Following|Unfollow) @/ })
    .map((button) => button.props.accessibilityLabel.split("@")[1])
    .sort();
}

test("acceptance 3: importing followers and following gives the five lists", async () => {
  const { chooseFiles } = await openImport();

  await chooseFiles(LIST_FILES);
  await pressControl("Confirm import");

  expect(await readList("Fans")).toEqual(["a"]);
  expect(await readList("Non Followers")).toEqual(["d"]);
  expect(await readList("Mutual")).toEqual(["b", "c"]);
  expect(await readList("Follows")).toEqual(["b", "c", "d"]);
  expect(await readList("Followed By")).toEqual(["a", "b", "c"]);
});

test("acceptance 5: a new import clears the pending action", async () => {
  const { scope, chooseFiles } = await openImport(storePendingFollow);

  await chooseFiles(createListFiles(["a", "b", "e"], ["b", "d"]));
  await pressControl("Confirm import");

  expect((await readStoredData(scope)).pendingActions).toEqual([]);
  expect(await readList("Fans")).toEqual(["a", "e"]);
  expect(await readList("Mutual")).toEqual(["b"]);
});

test("acceptance 12: a file that is not JSON is refused and the snapshot is kept", async () => {
  const { scope, chooseFiles } = await openImport(storeSnapshot);
  const expected = await readStoredData(scope);

  await chooseFiles([createFile("notes.txt", "not JSON")]);

  expect(screen.getByText("Unrecognised file")).toBeOnTheScreen();
  expect(await readStoredData(scope)).toEqual(expected);
});

describe("the instructions", () => {
  test("open Instagram's export page", async () => {
    const { scope } = await openImport();

    await pressControl(/Open Instagram’s export page/);

    expect(scope.services.links.openedUrls).toEqual([
      "https://accountscenter.instagram.com/info_and_permissions/dyi/",
    ]);
  });

  test("can be left, and reopened from Accounts", async () => {
    await openImport();

    await pressControl("I’ll come back later");
    await pressControl("Import data for @studio");

    expect(screen.getByText("Request your export")).toBeOnTheScreen();
  });

  test("show no error when the picker is cancelled", async () => {
    const { chooseFiles } = await openImport();

    await chooseFiles([]);

    expect(screen.queryByText("Unrecognised file")).not.toBeOnTheScreen();
  });
});

describe("errors", () => {
  test("a large file is refused with both remedies", async () => {
    const { submitFiles } = await openImport();

    await submitFiles([{ name: "export.zip", size: MAX_FILE_BYTES + 1, readBytes: jest.fn() }]);

    expect(
      screen.getByText(/^export\.zip is over 50 MB\. Export only .* or unzip/),
    ).toBeOnTheScreen();
  });

  test.each([
    ["Empty file", [createFile("export.zip", "")]],
    ["No lists in this export", [createExportArchive([createFile("media/photo.jpg", "JPEG")])]],
    ["Files from different exports", [...LIST_FILES, ...createListFiles(["z"], [])]],
  ])("%s is shown", async (expected, files) => {
    const { chooseFiles } = await openImport();

    await chooseFiles(files);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("a missing list is asked for and added to the kept one", async () => {
    const { chooseFiles } = await openImport();
    await chooseFiles([FOLLOWERS_FILE]);
    expect(screen.getByText(/^Add following\.json/)).toBeOnTheScreen();

    await chooseFiles([FOLLOWING_FILE], /Add files/);

    expect(screen.getByText("Check your import")).toBeOnTheScreen();
  });

  test("another profile's export can be imported for that profile", async () => {
    const { scope, chooseFiles } = await openImport((scope) => addTestProfile(scope, "shop"));
    await chooseFiles([createExportArchive(LIST_FILES, { ownerHandle: "shop" })]);
    expect(screen.getByText("It belongs to @shop, not @studio.")).toBeOnTheScreen();

    await pressControl("Import for @shop");
    await pressControl("Confirm import");

    expect((await readStoredData(scope)).profiles).toMatchObject([
      { handle: "studio", followerCount: 0 },
      { handle: "shop", followerCount: 3 },
    ]);
  });

  test("an export can be imported after the handle is corrected", async () => {
    const { chooseFiles } = await openImport();
    await chooseFiles([createExportArchive(LIST_FILES, { ownerHandle: "renamed" })]);

    await pressControl("Edit handle");
    await enterText("Handle", "renamed");
    await pressControl("Save");
    await pressControl("Import for @renamed");

    expect(screen.getByText("Check your import")).toBeOnTheScreen();
  });
});

test("reading can be cancelled while a file is still loading", async () => {
  const { submitFiles, chooseFiles } = await openImport();
  await submitFiles([{ name: "export.zip", size: 10, readBytes: () => new Promise(() => {}) }]);

  await pressControl("Cancel");
  await chooseFiles(LIST_FILES);

  expect(screen.getByText("Check your import")).toBeOnTheScreen();
});

describe("the preview", () => {
  test("shows both counts and the date range", async () => {
    const { chooseFiles } = await openImport();

    await chooseFiles(createListFiles(["a", "b", "c"], ["b", "c"]));

    expect(within(screen.getByText("Followers").parent!).getByText("3")).toBeOnTheScreen();
    expect(within(screen.getByText("Following").parent!).getByText("2")).toBeOnTheScreen();
    expect(screen.getAllByText("Dec 31, 2025")).toHaveLength(2);
  });

  test("counts the pending actions that confirming clears", async () => {
    const { chooseFiles } = await openImport(storePendingFollow);

    await chooseFiles(LIST_FILES);

    expect(screen.getByText("Pending actions to clear").parent?.parent).toHaveTextContent(/1$/);
  });

  test("warns about an empty list and about lost followers", async () => {
    const { chooseFiles } = await openImport(storeSnapshot);

    await chooseFiles(createListFiles([], ["b"]));

    expect(screen.getByText("A list is empty")).toBeOnTheScreen();
    expect(screen.getByText(/^This export has 0 of the previous 3\./)).toBeOnTheScreen();
  });

  test("stores nothing when it is discarded", async () => {
    const { scope, chooseFiles } = await openImport();
    await chooseFiles(LIST_FILES);

    await pressControl("Choose other files");

    expect((await readStoredData(scope)).snapshots).toEqual([]);
  });

  test("makes the profile active and opens Lists when it is confirmed", async () => {
    const { scope, app, chooseFiles } = await openImport((scope) => addTestProfile(scope, "shop"));
    await chooseFiles(LIST_FILES);

    await pressControl("Confirm import");

    expect(app.getPathname()).toBe("/lists");
    expect((await readStoredData(scope)).profiles[0]).toMatchObject({
      handle: "studio",
      isActive: true,
    });
  });

  test("stays open with an error when saving fails", async () => {
    const { scope, chooseFiles } = await openImport();
    await chooseFiles(LIST_FILES);
    fillDisk(scope.services);

    await pressControl("Confirm import");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Confirm import" })).toBeEnabled();
  });
});
