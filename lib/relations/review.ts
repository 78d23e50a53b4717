import type { OwnerScope } from "@/lib/storage/ownerScope";

import { selectListRecords, withoutReviewStep, withReviewStep } from "./decisionRules";
import { excludeRecentFollows } from "./listView";
import type { ProfileLists } from "./profileLists";
import type { KeepMark, ReviewListName, ReviewStep } from "./records";
import type { Relation } from "./relation";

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
): readonly Relation[] {
  const decidedHandles = new Set(decisions.map((decision) => decision.handle));
  const isUndecided = ({ handle }: Relation): boolean =>
    !decidedHandles.has(handle) && lists.getPendingAction(handle) === undefined;
  const rows = lists.getRows(listName, listName === "fans" ? "newest" : "oldest", isUndecided);
  return listName === "nonFollowers" && hidesRecentFollows ? excludeRecentFollows(rows, now) : rows;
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
