import { UserError } from "@/lib/errors/UserError";
import { findProfile } from "@/lib/profiles/profileRules";
import type { OwnerData } from "@/lib/storage/ownerData";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { Transaction } from "@/lib/storage/transaction";

import {
  canSnoozePost,
  findPost,
  getPost,
  getPostStatus,
  getSnoozedTime,
  isScheduledAt,
  MAX_SNOOZE_COUNT,
  validateCapacity,
  validateCaption,
  validateScheduledAt,
} from "./postRules";
import type { PostPhoto, QueuedPost } from "./records";

export interface PostInput {
  /** Chosen by the caller, so that submitting the same form twice saves one post. */
  id: string;
  profileId: string;
  caption: string;
  scheduledAt: Date;
  /** Writes the post's image files. Runs only after all validation has passed. */
  createPhoto(transaction: Transaction): Promise<PostPhoto>;
}

/** Without `createPhoto`, the post keeps its photo. */
export type PostEdit = Omit<PostInput, "id" | "createPhoto"> &
  Partial<Pick<PostInput, "createPhoto">>;

function throwIfError(error: UserError | null): void {
  if (error !== null) {
    throw error;
  }
}

function assertValidContent(data: OwnerData, { profileId, caption }: PostEdit): void {
  if (findProfile(data, profileId) === undefined) {
    throw new UserError("queue.errors.profileMissing");
  }
  throwIfError(validateCaption(caption));
}

/** A due post does not count against the limit until it is scheduled again. */
function assertCapacityToReschedule(data: OwnerData, post: QueuedPost, now: Date): void {
  if (getPostStatus(post, now) === "due") {
    throwIfError(validateCapacity(data.posts, 1, now));
  }
}

function getUnpublishedPost(data: OwnerData, postId: string): QueuedPost {
  const post = getPost(data, postId);
  if (post.status === "posted") {
    throw new UserError("queue.errors.alreadyPosted");
  }
  return post;
}

function withPostFields(
  data: OwnerData,
  postId: string,
  fields: Partial<QueuedPost>,
  now: Date,
): OwnerData {
  const posts = data.posts.map((post) =>
    post.id === postId ? { ...post, ...fields, updatedAt: now.toISOString() } : post,
  );
  return { ...data, posts };
}

function getRescheduledFields(time: Date | string, snoozeCount: number): Partial<QueuedPost> {
  return { scheduledAt: new Date(time).toISOString(), snoozeCount, isAwaitingConfirmation: false };
}

/** Saves all of `inputs` or none. An input whose ID is already saved is skipped. */
export function addPosts(scope: OwnerScope, inputs: readonly PostInput[]): Promise<void> {
  return scope.store.update(async (data, transaction) => {
    const now = scope.services.clock.now();
    const distinctInputs = [...new Map(inputs.map((input) => [input.id, input])).values()];
    const newInputs = distinctInputs.filter(({ id }) => findPost(data, id) === undefined);
    if (newInputs.length === 0) {
      return data;
    }
    for (const input of newInputs) {
      assertValidContent(data, input);
      throwIfError(validateScheduledAt(input.scheduledAt, now));
    }
    throwIfError(validateCapacity(data.posts, newInputs.length, now));

    const posts = [...data.posts];
    // Sequential, so that only one decoded image is in memory at a time.
    for (const input of newInputs) {
      posts.push({
        id: input.id,
        profileId: input.profileId,
        photo: await input.createPhoto(transaction),
        caption: input.caption,
        scheduledAt: input.scheduledAt.toISOString(),
        status: "scheduled",
        snoozeCount: 0,
        postedAt: null,
        isInCameraRoll: false,
        isAwaitingConfirmation: false,
        updatedAt: now.toISOString(),
      });
    }
    return { ...data, posts };
  });
}

/** The time is validated only when it changed, so a due post's caption can be edited. */
export function editPost(scope: OwnerScope, postId: string, edit: PostEdit): Promise<void> {
  return scope.store.update(async (data, transaction) => {
    const now = scope.services.clock.now();
    const post = getUnpublishedPost(data, postId);
    assertValidContent(data, edit);
    const isRescheduled = !isScheduledAt(post, edit.scheduledAt);
    if (isRescheduled) {
      throwIfError(validateScheduledAt(edit.scheduledAt, now));
      assertCapacityToReschedule(data, post, now);
    }
    const photo = await edit.createPhoto?.(transaction);
    const fields = {
      profileId: edit.profileId,
      caption: edit.caption,
      ...(isRescheduled && getRescheduledFields(edit.scheduledAt, 0)),
      ...(photo && { photo, isInCameraRoll: false }),
    };
    return withPostFields(data, postId, fields, now);
  });
}

/** Also deletes the post's images. Does nothing when the post does not exist. */
export function deletePost(scope: OwnerScope, postId: string): Promise<void> {
  return scope.store.update((data) => ({
    ...data,
    posts: data.posts.filter((post) => post.id !== postId),
  }));
}

/** Does nothing when the post is no longer at `scheduledAt`, so a repeated tap snoozes once. */
export function snoozePost(scope: OwnerScope, postId: string, scheduledAt: Date): Promise<void> {
  return scope.store.update((data) => {
    const now = scope.services.clock.now();
    const post = getUnpublishedPost(data, postId);
    if (!isScheduledAt(post, scheduledAt)) {
      return data;
    }
    if (!canSnoozePost(post)) {
      throw new UserError("queue.errors.snoozeLimit", { limit: MAX_SNOOZE_COUNT });
    }
    assertCapacityToReschedule(data, post, now);
    const fields = getRescheduledFields(getSnoozedTime(post, now), post.snoozeCount + 1);
    return withPostFields(data, postId, fields, now);
  });
}

export function markPostAsPosted(scope: OwnerScope, postId: string): Promise<void> {
  return scope.store.update((data) => {
    const now = scope.services.clock.now();
    const { id } = getUnpublishedPost(data, postId);
    const postedAt = now.toISOString();
    const fields = { status: "posted", postedAt, isAwaitingConfirmation: false } as const;
    return withPostFields(data, id, fields, now);
  });
}

/** Exchanges the times of two scheduled posts. */
export function swapPostTimes(scope: OwnerScope, firstId: string, secondId: string): Promise<void> {
  return scope.store.update((data) => {
    const now = scope.services.clock.now();
    const first = getPost(data, firstId);
    const second = getPost(data, secondId);
    for (const post of [first, second]) {
      if (getPostStatus(post, now) !== "scheduled") {
        throw new UserError("queue.errors.swapUnscheduled");
      }
      throwIfError(validateScheduledAt(new Date(post.scheduledAt), now));
    }
    const firstMoved = withPostFields(
      data,
      firstId,
      getRescheduledFields(second.scheduledAt, 0),
      now,
    );
    return withPostFields(firstMoved, secondId, getRescheduledFields(first.scheduledAt, 0), now);
  });
}

export function setSharingState(
  scope: OwnerScope,
  postId: string,
  fields: Partial<Pick<QueuedPost, "isInCameraRoll" | "isAwaitingConfirmation">>,
): Promise<void> {
  return scope.store.update((data) =>
    withPostFields(data, postId, fields, scope.services.clock.now()),
  );
}
