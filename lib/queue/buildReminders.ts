import type { TFunction } from "i18next";

import { findProfile } from "@/lib/profiles/profileRules";
import type { Reminder } from "@/lib/services/reminderScheduler";
import type { OwnerStore } from "@/lib/storage/ownerStore";

import {
  filterPostsByStatus,
  getCaptionStart,
  MAX_SCHEDULED_POST_COUNT,
  MAX_SNOOZE_COUNT,
  sortPostsByTime,
} from "./postRules";

/** Returns the reminder of each scheduled post, earliest first. */
export function buildReminders(store: OwnerStore, now: Date, t: TFunction): Reminder[] {
  const data = store.getState();
  const dueCount = filterPostsByStatus(data.posts, "due", now).length;
  // Setting the clock back can exceed the limit. Later posts follow as earlier ones become due.
  const posts = sortPostsByTime(filterPostsByStatus(data.posts, "scheduled", now)).slice(
    0,
    MAX_SCHEDULED_POST_COUNT,
  );
  return posts.map((post, index) => ({
    id: post.id,
    at: new Date(post.scheduledAt),
    payload: {
      title: t("queue.reminder.title", { handle: findProfile(data, post.profileId)?.handle ?? "" }),
      body: getCaptionStart(post.caption) || t("queue.reminder.bodyWithoutCaption"),
      imageUri: store.getImageUri(post.photo.thumbnailName),
      badgeCount: dueCount + index + 1,
      remainingSnoozeCount: Math.max(0, MAX_SNOOZE_COUNT - post.snoozeCount),
    },
  }));
}
