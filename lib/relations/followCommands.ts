import { UserError } from "@/lib/errors/UserError";
import type { OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";

import {
  findPendingAction,
  withKeepMark,
  withoutKeepMark,
  withoutPendingAction,
  withPendingAction,
  withReviewStep,
} from "./decisionRules";
import { openProfileLink } from "./profileLinks";
import type { FollowQuestion, KeepMark, PendingAction, ReviewStep } from "./records";

function withoutFollowQuestion(data: OwnerData): OwnerData {
  return data.followQuestions.length === 0 ? data : { ...data, followQuestions: [] };
}

/** Removes the question, and advances the review that it came from. */
function withAnswer(
  data: OwnerData,
  { profileId, targetHandle, reviewListName }: FollowQuestion,
  outcome: ReviewStep["outcome"],
): OwnerData {
  const answeredData = withoutFollowQuestion(data);
  if (reviewListName === null) {
    return answeredData;
  }
  const step = { profileId, listName: reviewListName, handle: targetHandle, outcome };
  return withReviewStep(answeredData, step);
}

export function dismissFollowQuestion({ store }: OwnerScope): Promise<void> {
  return store.update(withoutFollowQuestion);
}

/** Stores `question` first, because the system can end this process while Instagram is open. */
export async function openProfile(scope: OwnerScope, question: FollowQuestion): Promise<void> {
  await scope.store.update((data) => ({ ...data, followQuestions: [question] }));
  try {
    await openProfileLink(scope.services.links, question.targetHandle);
  } catch (cause) {
    await dismissFollowQuestion(scope);
    throw new UserError("lists.errors.cannotOpen", {}, { cause });
  }
}

/** Records the answer Yes. Resolves to the command that restores the earlier state. */
export async function confirmFollowQuestion(
  { store, services }: OwnerScope,
  question: FollowQuestion,
): Promise<() => Promise<void>> {
  const { profileId, targetHandle, kind } = question;
  const previousAction = findPendingAction(store.getState(), profileId, targetHandle);
  const confirmedAt = services.clock.now().toISOString();
  const id = services.createId();
  const action: PendingAction = { id, profileId, targetHandle, kind, confirmedAt };
  await store.update((data) => withPendingAction(withAnswer(data, question, "confirmed"), action));

  return () =>
    store.update((data) => {
      // An import or a later answer has superseded the action.
      if (findPendingAction(data, profileId, targetHandle)?.id !== id) {
        return data;
      }
      return previousAction
        ? withPendingAction(data, previousAction)
        : withoutPendingAction(data, profileId, targetHandle);
    });
}

export function reportProfileUnavailable(
  { store }: OwnerScope,
  question: FollowQuestion,
): Promise<void> {
  return store.update((data) => withAnswer(data, question, "unavailable"));
}

export function removePendingAction(
  { store }: OwnerScope,
  profileId: string,
  handle: string,
): Promise<void> {
  return store.update((data) => withoutPendingAction(data, profileId, handle));
}

export function setKeepMark({ store }: OwnerScope, mark: KeepMark, isKept: boolean): Promise<void> {
  return store.update((data) => (isKept ? withKeepMark(data, mark) : withoutKeepMark(data, mark)));
}
