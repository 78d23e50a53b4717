import { max } from "date-fns/max";

import { MAX_POSTING_TIME_COUNT } from "@/lib/planning/postingSchedule";
import { MAX_PROFILE_COUNT } from "@/lib/profiles/profileRules";
import {
  filterPostsByStatus,
  MAX_SCHEDULED_POST_COUNT,
  MAX_SNOOZE_COUNT,
  validateCaption,
} from "@/lib/queue/postRules";
import { type OwnerData, PROFILE_TABLE_NAMES, TABLE_NAMES } from "@/lib/storage/ownerData";

function isUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function listRecordIds(records: readonly object[]): string[] {
  return records.flatMap((record) => ("id" in record ? [String(record.id)] : []));
}

/** The rules across records that the commands maintain and that the schemas cannot express. */
const INVARIANTS: Record<string, (data: OwnerData, createdAt: string) => boolean> = {
  "IDs are unique within each table": (data) =>
    TABLE_NAMES.every((name) => isUnique(listRecordIds(data[name]))),

  "every record belongs to a profile": (data) => {
    const profileIds = new Set(listRecordIds(data.profiles));
    return PROFILE_TABLE_NAMES.every((name) =>
      data[name].every((record) => profileIds.has(record.profileId)),
    );
  },

  "the profile count is within its limit": ({ profiles }) => profiles.length <= MAX_PROFILE_COUNT,

  "handles are unique": ({ profiles }) => isUnique(profiles.map((profile) => profile.handle)),

  "exactly one profile is active": ({ profiles }) =>
    profiles.length === 0 || profiles.filter((profile) => profile.isActive).length === 1,

  "a profile has at most one snapshot, diff and posting schedule": (data) =>
    [data.snapshots, data.snapshotDiffs, data.postingSchedules].every((table) =>
      isUnique(table.map((record) => record.profileId)),
    ),

  "a handle has at most one pending action per profile": ({ pendingActions }) =>
    isUnique(pendingActions.map((action) => `${action.profileId}/${action.targetHandle}`)),

  "captions and snooze counts are within their limits": ({ posts }) =>
    posts.every(
      (post) => validateCaption(post.caption) === null && post.snoozeCount <= MAX_SNOOZE_COUNT,
    ),

  "the posting time count is within its limit": ({ postingSchedules }) =>
    postingSchedules.every((schedule) => schedule.times.length <= MAX_POSTING_TIME_COUNT),

  "the scheduled post count is within its limit": ({ posts }, createdAt) => {
    // Due posts do not count. They look scheduled at `createdAt` if the clock was set back.
    const latestTime = max([createdAt, ...posts.map((post) => post.updatedAt)]);
    return filterPostsByStatus(posts, "scheduled", latestTime).length <= MAX_SCHEDULED_POST_COUNT;
  },
};

/** `createdAt` is the instant of the backup that holds `data`. */
export function assertRecordInvariants(data: OwnerData, createdAt: string): void {
  for (const [description, isSatisfied] of Object.entries(INVARIANTS)) {
    if (!isSatisfied(data, createdAt)) {
      throw new Error(`The records violate the invariant "${description}"`);
    }
  }
}
