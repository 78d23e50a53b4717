import type { OwnerScope } from "@/lib/storage/ownerScope";

import { selectListRecords, withoutReviewStep, withReviewStep } from "./decisionRules";
import { withoutRecentFollows } from "./listView";
import type { ProfileLists } from "./profileLists";
import type { KeepMark, ReviewListName, ReviewStep } from "./records";
import { type OrderedRows, orderRows, withoutHandles } from "./rowSet";

export interface ReviewOptions {
  listName: ReviewListName;
  /** Applies to Non Followers. */
  hidesRecentFollows: boolean;
}

/**
 * Returns the people about whom the owner has not decided yet. `decisions` are the keep marks and
 * the review steps of this list. Non followers who had the most time to follow back come first.
 */
export function selectUnreviewedRows(
  lists: ProfileLists,
  { listName, hidesRecentFollows }: ReviewOptions,
  decisions: readonly KeepMark[],
  now: Date,
): OrderedRows {
  const decidedHandles = new Set([
    ...decisions.map((decision) => decision.handle),
    ...lists.pendingActionsByHandle.keys(),
  ]);
  const undecided = withoutHandles(lists[listName], decidedHandles);
  if (listName === "fans") {
    return orderRows(undecided, "newest");
  }
  return orderRows(hidesRecentFollows ? withoutRecentFollows(undecided, now) : undecided, "oldest");
}

export function recordReviewStep({ store }: OwnerScope, step: ReviewStep): Promise<void> {
  return store.update((data) => withReviewStep(data, step));
}

export function undoLastReviewStep(
  { store }: OwnerScope,
  profileId: string,
  listName: ReviewListName,
): Promise<void> {
  return store.update((data) => {
    const lastStep = selectListRecords(data.reviewSteps, profileId, listName).at(-1);
    return lastStep ? withoutReviewStep(data, lastStep) : data;
  });
}

/** Returns the skipped people to the review. */
export function removeSkippedSteps(
  { store }: OwnerScope,
  profileId: string,
  listName: ReviewListName,
): Promise<void> {
  return store.update((data) => {
    const listSteps = new Set(selectListRecords(data.reviewSteps, profileId, listName));
    const reviewSteps = data.reviewSteps.filter(
      (step) => !(listSteps.has(step) && step.outcome === "skipped"),
    );
    return { ...data, reviewSteps };
  });
}
