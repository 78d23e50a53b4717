import { UserError } from "@/lib/errors/UserError";
import type { OwnerScope } from "@/lib/storage/ownerScope";
import type { AccentName } from "@/lib/theme/accents";

import { normalizeHandle } from "./handle";
import {
  MAX_PROFILE_COUNT,
  validateHandle,
  withActiveProfile,
  withoutProfile,
} from "./profileRules";
import type { Profile } from "./records";

/** The fields of the profile form, as typed. */
export interface ProfileInput {
  handle: string;
  label: string;
  accent: AccentName;
}

function parseProfileInput(
  input: ProfileInput,
  otherProfiles: readonly Profile[],
): Pick<Profile, "handle" | "label" | "accent"> {
  const handle = normalizeHandle(input.handle);
  const error = validateHandle(handle, otherProfiles);
  if (error !== null) {
    throw error;
  }
  return { handle, label: input.label.trim() || null, accent: input.accent };
}

/** Makes the new profile active, and resolves to its ID. */
export async function addProfile(scope: OwnerScope, input: ProfileInput): Promise<string> {
  const id = scope.services.createId();
  await scope.store.update((data) => {
    if (data.profiles.length >= MAX_PROFILE_COUNT) {
      throw new UserError("accounts.errors.limitReached", { limit: MAX_PROFILE_COUNT });
    }
    const profile: Profile = {
      id,
      ...parseProfileInput(input, data.profiles),
      isActive: false,
      lastImportAt: null,
      followerCount: 0,
      followingCount: 0,
      createdAt: scope.services.clock.now().toISOString(),
    };
    return withActiveProfile({ ...data, profiles: [...data.profiles, profile] }, id);
  });
  return id;
}

export function editProfile(
  scope: OwnerScope,
  profileId: string,
  input: ProfileInput,
): Promise<void> {
  return scope.store.update((data) => {
    const otherProfiles = data.profiles.filter((profile) => profile.id !== profileId);
    const fields = parseProfileInput(input, otherProfiles);
    const profiles = data.profiles.map((profile) =>
      profile.id === profileId ? { ...profile, ...fields } : profile,
    );
    return { ...data, profiles };
  });
}

export function activateProfile(scope: OwnerScope, profileId: string): Promise<void> {
  return scope.store.updateOptimistically((data) => withActiveProfile(data, profileId));
}

export function removeProfile(scope: OwnerScope, profileId: string): Promise<void> {
  return scope.store.update((data) => withoutProfile(data, profileId));
}
