import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isValid } from "date-fns/isValid";
import { max } from "date-fns/max";

import { UserError } from "@/lib/errors/UserError";
import type { OwnerData } from "@/lib/storage/ownerData";

import type { QueuedPost } from "./records";

/** In UTF-16 code units. */
export const MAX_CAPTION_LENGTH = 2200;
/** Across all profiles. iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_POST_COUNT = 60;
const MIN_LEAD_MINUTES = 2;
export const MAX_LEAD_DAYS = 365;
export const SNOOZE_MINUTES = 15;
export const MAX_SNOOZE_COUNT = 10;

const CAPTION_START_LENGTH = 120;

export type PostStatus = QueuedPost["status"] | "due";

export function findPost(data: OwnerData, postId: string): QueuedPost | undefined {
  return data.posts.find((post) => post.id === postId);
}

export function getPost(data: OwnerData, postId: string): QueuedPost {
  const post = findPost(data, postId);
  if (post === undefined) {
    throw new UserError("queue.errors.postMissing");
  }
  return post;
}

export function getPostStatus(post: QueuedPost, now: Date): PostStatus {
  const isDue = post.status === "scheduled" && Date.parse(post.scheduledAt) <= now.getTime();
  return isDue ? "due" : post.status;
}

/** Whether `post` exists and is still to be posted at `time`. */
export function isScheduledAt(post: QueuedPost | undefined, time: Date): boolean {
  return post?.status === "scheduled" && Date.parse(post.scheduledAt) === time.getTime();
}

export function filterPostsByStatus(
  posts: readonly QueuedPost[],
  status: PostStatus,
  now: Date,
): QueuedPost[] {
  return posts.filter((post) => getPostStatus(post, now) === status);
}

/** The ISO instant at which the post was posted, or is to be. */
export function getPostTime(post: QueuedPost): string {
  return post.postedAt ?? post.scheduledAt;
}

/** Returns a copy, earliest first. */
export function sortPostsByTime(posts: readonly QueuedPost[]): QueuedPost[] {
  return posts
    .map((post) => ({ post, timestamp: Date.parse(getPostTime(post)) }))
    .sort((left, right) => left.timestamp - right.timestamp)
    .map(({ post }) => post);
}

/** Returns the beginning of `caption` as one line, without splitting a surrogate pair. */
export function getCaptionStart(caption: string): string {
  const codePoints = Array.from(caption.trim().replace(/\s+/g, " "));
  const ellipsis = codePoints.length > CAPTION_START_LENGTH ? "…" : "";
  return codePoints.slice(0, CAPTION_START_LENGTH).join("") + ellipsis;
}

/** Returns why a post cannot be scheduled at `time`, or null if it can. */
export function validateScheduledAt(time: Date, now: Date): UserError | null {
  if (!isValid(time) || time < addMinutes(now, MIN_LEAD_MINUTES)) {
    return new UserError("queue.errors.timeTooEarly", { minutes: MIN_LEAD_MINUTES });
  }
  if (time > addDays(now, MAX_LEAD_DAYS)) {
    return new UserError("queue.errors.timeTooLate", { days: MAX_LEAD_DAYS });
  }
  return null;
}

export function validateCaption(caption: string): UserError | null {
  return caption.length > MAX_CAPTION_LENGTH
    ? new UserError("queue.errors.captionTooLong", { limit: MAX_CAPTION_LENGTH })
    : null;
}

/** Returns why `addedCount` more scheduled posts cannot join `posts`, or null if they can. */
export function validateCapacity(
  posts: readonly QueuedPost[],
  addedCount: number,
  now: Date,
): UserError | null {
  const limit = MAX_SCHEDULED_POST_COUNT;
  const availableCount = Math.max(0, limit - filterPostsByStatus(posts, "scheduled", now).length);
  if (addedCount <= availableCount) {
    return null;
  }
  return availableCount === 0
    ? new UserError("queue.errors.limitReached", { limit })
    : new UserError("queue.errors.limitExceeded", { limit, availableCount });
}

export function canSnoozePost(post: QueuedPost): boolean {
  return post.snoozeCount < MAX_SNOOZE_COUNT;
}

export function getSnoozedTime(post: QueuedPost, now: Date): Date {
  return addMinutes(max([now, post.scheduledAt]), SNOOZE_MINUTES);
}
