// The owner's decisions about people. A review step that caused a pending action or a keep mark
// is removed with it, so that the review shows the person again.
import type { OwnerData } from "@/lib/storage/ownerData";

import type { KeepMark, PendingAction, ReviewListName, ReviewStep } from "./records";

/** Identifies a person in one list of one profile. */
type ListEntry = KeepMark;

export function isSameEntry(left: ListEntry, right: ListEntry): boolean {
  return (
    left.handle === right.handle &&
    left.listName === right.listName &&
    left.profileId === right.profileId
  );
}

export function selectListRecords<Entry extends ListEntry>(
  records: readonly Entry[],
  profileId: string,
  listName: ReviewListName,
): Entry[] {
  return records.filter((record) => record.profileId === profileId && record.listName === listName);
}

export function findPendingAction(
  data: OwnerData,
  profileId: string,
  handle: string,
): PendingAction | undefined {
  return data.pendingActions.find(
    (action) => action.targetHandle === handle && action.profileId === profileId,
  );
}

/** Replaces an earlier action for the same handle. */
export function withPendingAction(data: OwnerData, action: PendingAction): OwnerData {
  const previousAction = findPendingAction(data, action.profileId, action.targetHandle);
  const otherActions = data.pendingActions.filter((other) => other !== previousAction);
  return { ...data, pendingActions: [...otherActions, action] };
}

export function withoutPendingAction(
  data: OwnerData,
  profileId: string,
  handle: string,
): OwnerData {
  const action = findPendingAction(data, profileId, handle);
  const isCause = (step: ReviewStep): boolean =>
    step.outcome === "confirmed" && step.handle === handle && step.profileId === profileId;
  return {
    ...data,
    pendingActions: data.pendingActions.filter((other) => other !== action),
    reviewSteps: data.reviewSteps.filter((step) => !isCause(step)),
  };
}

export function withKeepMark(
  data: OwnerData,
  { profileId, listName, handle }: KeepMark,
): OwnerData {
  const mark = { profileId, listName, handle };
  const otherMarks = data.keepMarks.filter((other) => !isSameEntry(other, mark));
  return { ...data, keepMarks: [...otherMarks, mark] };
}

export function withoutKeepMark(data: OwnerData, mark: KeepMark): OwnerData {
  const isCause = (step: ReviewStep): boolean => step.outcome === "kept" && isSameEntry(step, mark);
  return {
    ...data,
    keepMarks: data.keepMarks.filter((other) => !isSameEntry(other, mark)),
    reviewSteps: data.reviewSteps.filter((step) => !isCause(step)),
  };
}

export function withReviewStep(data: OwnerData, step: ReviewStep): OwnerData {
  const otherSteps = data.reviewSteps.filter((other) => !isSameEntry(other, step));
  const steppedData = { ...data, reviewSteps: [...otherSteps, step] };
  return step.outcome === "kept" ? withKeepMark(steppedData, step) : steppedData;
}

/** Also reverts the pending action or keep mark that `step` caused. */
export function withoutReviewStep(data: OwnerData, step: ReviewStep): OwnerData {
  switch (step.outcome) {
    case "confirmed":
      return withoutPendingAction(data, step.profileId, step.handle);
    case "kept":
      return withoutKeepMark(data, step);
    default:
      return { ...data, reviewSteps: data.reviewSteps.filter((other) => other !== step) };
  }
}
