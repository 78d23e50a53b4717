import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { useProfiles } from "@/lib/profiles/useProfiles";

import { ChipRow } from "./ChipRow";

interface ProfileFieldProps {
  profileId: string;
  onChange(profileId: string): void;
}

export function ProfileField({ profileId, onChange }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  // The profile that the form opened with comes first, so that it is visible without scrolling.
  const [firstProfileId] = useState(profileId);
  const orderedProfiles = [
    ...profiles.filter(({ id }) => id === firstProfileId),
    ...profiles.filter(({ id }) => id !== firstProfileId),
  ];

  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary">
        {t("editor.profile")}
      </Text>
      <ChipRow role="radiogroup" label={t("editor.profile")}>
        {orderedProfiles.map(({ id, handle, accent }) => (
          <Chip
            key={id}
            role="radio"
            label={`@${handle}`}
            accessibilityLabel={`@${handle}`}
            isSelected={id === profileId}
            leading={
              <View className="-ml-1.5">
                <Avatar handle={handle} accent={accent} isFilled={id === profileId} size={26} />
              </View>
            }
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
