import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { Profile } from "@/lib/profiles/records";
import type { ActionKind } from "@/lib/relations/records";

/** Switching profiles here does not switch the account in Instagram, so this names the profile. */
export function ProfileReminder({
  profile,
  kind,
}: {
  profile: Profile;
  kind: ActionKind;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isHighlighted className="flex-row items-center gap-3 px-3.5 py-3">
      <Avatar isFilled handle={profile.handle} accent={profile.accent} size={32} />
      <View className="flex-1">
        <Text variant="label">{t("lists.action.checkProfile", { handle: profile.handle })}</Text>
        <Text variant="detail" tone="secondary">
          {t(`lists.action.${kind}Hint`)}
        </Text>
      </View>
    </Card>
  );
}
