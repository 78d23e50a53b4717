import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";
import { GUTTER } from "@/lib/theme/metrics";

import { useActivateProfile } from "./useActivateProfile";

interface ProfileSwitcherProps {
  /** An option before the profiles, such as "All". */
  leading?: ReactNode;
  /** False while the `leading` option is selected. */
  isActiveProfileSelected?: boolean;
  onSelect?(profile: Profile): void;
}

/** A row of avatars that switches the active profile in one tap. Applies the gutter itself. */
export function ProfileSwitcher({
  leading,
  isActiveProfileSelected = true,
  onSelect,
}: ProfileSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const activateProfile = useActivateProfile();

  return (
    <View role="radiogroup" aria-label={t("accounts.switcherLabel")}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER }}
      >
        {leading}
        {profiles.map((profile) => {
          const isSelected = profile.isActive && isActiveProfileSelected;
          return (
            <Touchable
              key={profile.id}
              role="radio"
              aria-checked={isSelected}
              aria-label={`@${profile.handle}`}
              feedback="selection"
              className={`min-h-11 min-w-11 flex-row items-center gap-2 rounded-full border p-[3px] ${isSelected ? "border-accent-500/40 bg-accent-500/10 pr-3.5" : "border-transparent"}`}
              onPress={() => {
                activateProfile(profile.id);
                onSelect?.(profile);
              }}
            >
              <Avatar
                handle={profile.handle}
                accent={profile.accent}
                isFilled={isSelected}
                size={36}
              />
              {isSelected && (
                <Text variant="label" numberOfLines={1} className="max-w-36">
                  @{profile.handle}
                </Text>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
