import { selectListRecords } from "@/lib/relations/decisionRules";
import { confirmFollowQuestion, setKeepMark } from "@/lib/relations/followCommands";
import { REVIEW_OUTCOMES, type ReviewStep } from "@/lib/relations/records";
import {
  recordReviewStep,
  removeSkippedSteps,
  type ReviewOptions,
  selectUnreviewedRows,
  undoLastReviewStep,
} from "@/lib/relations/review";
import {
  confirmAction,
  createRelation,
  getHandles,
  loadLists,
  openImportedProfile,
} from "@/tests/support/relations";
import { restartScope, type TestScope } from "@/tests/support/scope";

const NOW = new Date("2027-01-13T12:00:00Z");
const listName = "nonFollowers";

function prepareReview() {
  return openImportedProfile({
    followers: ["fan", "friend"],
    following: [
      "friend",
      createRelation("yesterday", "2027-01-12T12:00:00Z"),
      createRelation("oldest", "2020-01-01T12:00:00Z"),
      createRelation("middle", "2024-01-01T12:00:00Z"),
    ],
  });
}

async function getUnreviewedHandles(
  scope: TestScope,
  profileId: string,
  overrides: Partial<ReviewOptions> = {},
) {
  const options: ReviewOptions = { listName, hidesRecentFollows: false, ...overrides };
  const { keepMarks, reviewSteps } = scope.store.getState();
  const decisions = selectListRecords([...keepMarks, ...reviewSteps], profileId, options.listName);
  const lists = await loadLists(scope, profileId);
  return getHandles(selectUnreviewedRows(lists, options, decisions, NOW));
}

function decide(
  scope: TestScope,
  profileId: string,
  handle: string,
  outcome: ReviewStep["outcome"],
) {
  if (outcome !== "confirmed") {
    return recordReviewStep(scope, { profileId, listName, handle, outcome });
  }
  const question = { profileId, targetHandle: handle, kind: "unfollow" } as const;
  return confirmFollowQuestion(scope, { ...question, reviewListName: listName });
}

test("non followers are reviewed oldest first", async () => {
  const { scope, profileId } = await prepareReview();

  expect(await getUnreviewedHandles(scope, profileId)).toEqual(["oldest", "middle", "yesterday"]);
});

test("the 7-day filter applies to the review", async () => {
  const { scope, profileId } = await prepareReview();

  const actual = await getUnreviewedHandles(scope, profileId, { hidesRecentFollows: true });

  expect(actual).toEqual(["oldest", "middle"]);
});

test("a person kept outside the review is left out", async () => {
  const { scope, profileId } = await prepareReview();

  await setKeepMark(scope, { profileId, listName, handle: "middle" }, true);

  expect(await getUnreviewedHandles(scope, profileId)).toEqual(["oldest", "yesterday"]);
});

test("a person who was just unfollowed is not offered as a fan", async () => {
  const { scope, profileId } = await prepareReview();

  await confirmAction(scope, profileId, "unfollow", "friend");

  expect(await getUnreviewedHandles(scope, profileId, { listName: "fans" })).toEqual(["fan"]);
});

test.each(REVIEW_OUTCOMES)(
  "the outcome %s advances the review across a restart",
  async (outcome) => {
    const { scope, profileId } = await prepareReview();

    await decide(scope, profileId, "oldest", outcome);

    const actual = await getUnreviewedHandles(await restartScope(scope), profileId);
    expect(actual).toEqual(["middle", "yesterday"]);
  },
);

test.each(REVIEW_OUTCOMES)("undo reverts only the last step, with outcome %s", async (outcome) => {
  const { scope, profileId } = await prepareReview();
  await decide(scope, profileId, "oldest", outcome);
  const expected = scope.store.getState();
  await decide(scope, profileId, "middle", outcome);

  await undoLastReviewStep(scope, profileId, listName);

  expect(scope.store.getState()).toEqual(expected);
});

test("Keep in a review sets the keep mark", async () => {
  const { scope, profileId } = await prepareReview();

  await decide(scope, profileId, "oldest", "kept");

  expect(scope.store.getState().keepMarks).toEqual([{ profileId, listName, handle: "oldest" }]);
});

test("removing a keep mark returns the person to the review", async () => {
  const { scope, profileId } = await prepareReview();
  await decide(scope, profileId, "oldest", "kept");

  await setKeepMark(scope, { profileId, listName, handle: "oldest" }, false);

  expect(await getUnreviewedHandles(scope, profileId)).toContain("oldest");
});

test("reviewing skipped people again keeps the other decisions", async () => {
  const { scope, profileId } = await prepareReview();
  await decide(scope, profileId, "oldest", "unavailable");
  await decide(scope, profileId, "middle", "skipped");

  await removeSkippedSteps(scope, profileId, listName);

  expect(await getUnreviewedHandles(scope, profileId)).toEqual(["middle", "yesterday"]);
});
