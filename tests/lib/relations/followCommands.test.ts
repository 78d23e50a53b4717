import { UserError } from "@/lib/errors/UserError";
import {
  confirmFollowQuestion,
  dismissFollowQuestion,
  openProfile,
  removePendingAction,
} from "@/lib/relations/followCommands";
import type { FollowQuestion } from "@/lib/relations/records";
import { saveSnapshot } from "@/lib/relations/saveSnapshot";
import { StorageWriteError } from "@/lib/storage/errors";
import {
  confirmAction,
  createExport,
  loadHandles,
  openImportedProfile,
} from "@/tests/support/relations";
import { fillDisk, readStoredData } from "@/tests/support/scope";

async function prepareFan() {
  const { scope, profileId } = await openImportedProfile({ followers: ["ada"] });
  const question: FollowQuestion = {
    profileId,
    targetHandle: "ada",
    kind: "follow",
    reviewListName: null,
  };
  return { scope, profileId, question, links: scope.services.links };
}

test.each([
  [true, "instagram://user?username=ada"],
  [false, "https://www.instagram.com/ada/"],
])("with Instagram installed: %s, a profile opens at %s", async (isInstalled, expected) => {
  const { scope, question, links } = await prepareFan();
  links.isInstagramInstalled = isInstalled;

  await openProfile(scope, question);

  expect(links.openedUrls).toEqual([expected]);
});

test("the question is on the disk before Instagram opens", async () => {
  const { scope, question, links } = await prepareFan();
  let actual: unknown;
  links.openUrl = async () => void (actual = (await readStoredData(scope)).followQuestions);

  await openProfile(scope, question);

  expect(actual).toEqual([question]);
});

test("Instagram does not open when the question cannot be stored", async () => {
  const { scope, question, links } = await prepareFan();
  fillDisk(scope.services);

  await expect(openProfile(scope, question)).rejects.toThrow(StorageWriteError);

  expect(links.openedUrls).toEqual([]);
});

test("a link that fails to open leaves no question", async () => {
  const { scope, question, links } = await prepareFan();
  links.openUrl = () => Promise.reject(new Error("No activity found"));

  await expect(openProfile(scope, question)).rejects.toThrow(UserError);

  expect(scope.store.getState().followQuestions).toEqual([]);
});

test("dismissing the question changes nothing else", async () => {
  const { scope, question } = await prepareFan();
  const expected = scope.store.getState();
  await openProfile(scope, question);

  await dismissFollowQuestion(scope);

  expect(scope.store.getState()).toEqual(expected);
});

test("confirming replaces the question with a pending action", async () => {
  const { scope, profileId, question } = await prepareFan();
  await openProfile(scope, question);

  await confirmFollowQuestion(scope, question);

  expect(await readStoredData(scope)).toMatchObject({
    followQuestions: [],
    pendingActions: [{ profileId, targetHandle: "ada", kind: "follow" }],
  });
});

test("the latest action for a handle replaces the earlier one", async () => {
  const { scope, profileId } = await prepareFan();
  await confirmAction(scope, profileId, "follow", "ada");

  await confirmAction(scope, profileId, "unfollow", "ada");

  expect(scope.store.getState().pendingActions).toMatchObject([{ kind: "unfollow" }]);
});

test("undo restores the action that was replaced", async () => {
  const { scope, profileId } = await prepareFan();
  await confirmAction(scope, profileId, "follow", "ada");
  const undoAction = await confirmAction(scope, profileId, "unfollow", "ada");

  await undoAction();

  expect(await loadHandles(scope, profileId, "mutual")).toEqual(["ada"]);
});

test("undo after an import restores no action", async () => {
  const { scope, profileId } = await prepareFan();
  await confirmAction(scope, profileId, "follow", "ada");
  const undoAction = await confirmAction(scope, profileId, "unfollow", "ada");
  await saveSnapshot(scope, profileId, createExport({ followers: ["ada"] }));

  await undoAction();

  expect(scope.store.getState().pendingActions).toEqual([]);
});

test("removing a pending action returns the person to the exported list", async () => {
  const { scope, profileId } = await prepareFan();
  await confirmAction(scope, profileId, "follow", "ada");

  await removePendingAction(scope, profileId, "ada");

  expect(await loadHandles(scope, profileId, "fans")).toEqual(["ada"]);
});
