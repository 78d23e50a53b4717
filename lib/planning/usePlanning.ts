import { useMemo } from "react";

import { useOwnerData } from "@/lib/storage/ownerScope";

import { getProfilePlan, type ProfilePlan } from "./postingSchedule";
import type { HashtagSet } from "./records";

/**
 * The posts in `ownPostIds` belong to the calling form and occupy no time, so that its proposed
 * times do not move on when it saves them.
 */
export function useProfilePlan(profileId: string, ownPostIds: readonly string[] = []): ProfilePlan {
  const schedules = useOwnerData((data) => data.postingSchedules);
  const posts = useOwnerData((data) => data.posts);
  const otherPosts = posts.filter(({ id }) => !ownPostIds.includes(id));
  return getProfilePlan(schedules, otherPosts, profileId);
}

export function useHashtagSets(profileId: string): HashtagSet[] {
  const sets = useOwnerData((data) => data.hashtagSets);
  return useMemo(() => sets.filter((set) => set.profileId === profileId), [sets, profileId]);
}
