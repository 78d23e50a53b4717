import { useOwnerData } from "@/lib/storage/ownerScope";

import { findProfile, getActiveProfile } from "./profileRules";
import type { Profile } from "./records";

export function useProfiles(): readonly Profile[] {
  return useOwnerData((data) => data.profiles);
}

/** Undefined only when the owner has no profile. */
export function useActiveProfile(): Profile | undefined {
  return useOwnerData(getActiveProfile);
}

export function useProfile(profileId: string): Profile | undefined {
  return useOwnerData((data) => findProfile(data, profileId));
}
