import type { ReactNode } from "react";
import { View } from "react-native";

import { useProfile } from "@/lib/profiles/useProfiles";
import { ACCENT_RAMPS, DEFAULT_ACCENT } from "@/lib/theme/accents";

export function ProfileDot({ profileId }: { profileId: string }): ReactNode {
  const accent = useProfile(profileId)?.accent ?? DEFAULT_ACCENT;
  return (
    <View
      className="size-1.5 rounded-full"
      style={{ backgroundColor: ACCENT_RAMPS[accent][400] }}
    />
  );
}
