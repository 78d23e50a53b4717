import { UserError } from "@/lib/errors/UserError";
import { type OwnerData, PROFILE_TABLE_NAMES } from "@/lib/storage/ownerData";
import { ACCENT_NAMES, type AccentName, DEFAULT_ACCENT } from "@/lib/theme/accents";

import { HANDLE_PATTERN, MAX_HANDLE_LENGTH } from "./handle";
import type { Profile } from "./records";

export const MAX_PROFILE_COUNT = 10;
export const MAX_LABEL_LENGTH = 30;

export function getActiveProfile(data: OwnerData): Profile | undefined {
  return data.profiles.find((profile) => profile.isActive);
}

export function findProfile(data: OwnerData, profileId: string): Profile | undefined {
  return data.profiles.find((profile) => profile.id === profileId);
}

/** Returns why the normalized `handle` cannot join `otherProfiles`, or null if it can. */
export function validateHandle(
  handle: string,
  otherProfiles: readonly Profile[],
): UserError | null {
  if (handle === "") {
    return new UserError("accounts.errors.handleRequired");
  }
  if (handle.length > MAX_HANDLE_LENGTH) {
    return new UserError("accounts.errors.handleTooLong", { limit: MAX_HANDLE_LENGTH });
  }
  if (!HANDLE_PATTERN.test(handle)) {
    return new UserError("accounts.errors.handleCharacters");
  }
  if (otherProfiles.some((profile) => profile.handle === handle)) {
    return new UserError("accounts.errors.handleDuplicate", { handle });
  }
  return null;
}

export function getUnusedAccent(profiles: readonly Profile[]): AccentName {
  const usedAccents = profiles.map((profile) => profile.accent);
  return ACCENT_NAMES.find((accent) => !usedAccents.includes(accent)) ?? DEFAULT_ACCENT;
}

/** Returns `data` unchanged when no profile has `profileId`. */
export function withActiveProfile(data: OwnerData, profileId: string): OwnerData {
  const target = findProfile(data, profileId);
  if (target === undefined || target.isActive) {
    return data;
  }
  const profiles = data.profiles.map((profile) =>
    profile === target || profile.isActive ? { ...profile, isActive: profile === target } : profile,
  );
  return { ...data, profiles };
}

/** Removes the profile and its records in every table. */
export function withoutProfile(data: OwnerData, profileId: string): OwnerData {
  const remainingTables = PROFILE_TABLE_NAMES.map((name) => [
    name,
    data[name].filter((record) => record.profileId !== profileId),
  ]);
  const remainingData: OwnerData = {
    ...Object.fromEntries(remainingTables),
    profiles: data.profiles.filter((profile) => profile.id !== profileId),
  };
  const activeProfile = getActiveProfile(remainingData) ?? remainingData.profiles[0];
  return activeProfile ? withActiveProfile(remainingData, activeProfile.id) : remainingData;
}
