import { useLocalSearchParams } from "expo-router";
import { type ComponentType, type ReactNode, useState } from "react";

import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { AccentScope } from "@/components/ui/AccentScope";
import type { Profile } from "@/lib/profiles/records";
import { useProfile } from "@/lib/profiles/useProfiles";

/** Renders `screen` for the profile in the route's `profileId` parameter, in its accent. */
export function ProfileRoute({
  screen: ProfileScreen,
}: {
  screen: ComponentType<{ profile: Profile }>;
}): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const storedProfile = useProfile(profileId);
  // A screen that removes its profile keeps rendering it during the closing transition.
  const [initialProfile] = useState(storedProfile);
  const profile = storedProfile ?? initialProfile;

  if (profile === undefined) {
    return <NotFoundScreen />;
  }
  return (
    <AccentScope accent={profile.accent}>
      <ProfileScreen key={profile.id} profile={profile} />
    </AccentScope>
  );
}
