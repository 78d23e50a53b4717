import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Divider } from "@/components/ui/RowGroup";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";

import { useActivateProfile } from "./useActivateProfile";

function Count({ value, label }: { value: number; label: string }): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <View>
      <Text isNumeric variant="section">
        {formatNumber(value)}
      </Text>
      <Text variant="footnote" tone="tertiary">
        {label}
      </Text>
    </View>
  );
}

interface AccountCardProps {
  profile: Profile;
  onRemove(profile: Profile): void;
}

export const AccountCard = memo(function AccountCard({
  profile,
  onRemove,
}: AccountCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const activateProfile = useActivateProfile();
  const { id, handle, label, isActive, lastImportAt } = profile;

  return (
    <SwipeRow
      removeAction={{ label: t("accounts.remove.action"), onPress: () => onRemove(profile) }}
    >
      <Card isHighlighted={isActive}>
        <Touchable
          role="radio"
          aria-checked={isActive}
          feedback="selection"
          accessibilityActions={[{ name: "remove", label: t("accounts.remove.action") }]}
          onAccessibilityAction={(event) =>
            event.nativeEvent.actionName === "remove" && onRemove(profile)
          }
          onPress={() => activateProfile(id)}
          className="gap-3 px-4 py-3.5"
        >
          <View className="flex-row items-center gap-3 pr-9">
            <Avatar handle={handle} accent={profile.accent} isFilled={isActive} />
            <View className="flex-1 gap-0.5">
              <Text variant="row" numberOfLines={2}>
                @{handle}
              </Text>
              {(label !== null || isActive) && (
                <View className="flex-row items-center gap-2">
                  {label !== null && (
                    <Text variant="detail" tone="secondary" numberOfLines={1} className="shrink">
                      {label}
                    </Text>
                  )}
                  {isActive && <Badge tone="accent" label={t("accounts.active")} />}
                </View>
              )}
            </View>
          </View>
          {lastImportAt !== null && (
            <View className="flex-row flex-wrap gap-x-8 gap-y-2">
              <Count value={profile.followerCount} label={t("accounts.followers")} />
              <Count value={profile.followingCount} label={t("accounts.following")} />
            </View>
          )}
        </Touchable>
        <View className="absolute right-1.5 top-3.5">
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t("accounts.editLabel", { handle })}
            onPress={() => router.navigate(`/accounts/${id}`)}
          />
        </View>
        <Divider />
        <View className="flex-row items-center gap-3 px-4">
          <Text variant="detail" tone="tertiary" className="flex-1 py-2">
            {lastImportAt === null
              ? t("accounts.neverImported")
              : t("accounts.importedOn", { date: formatDate(lastImportAt) })}
          </Text>
          <Button
            variant="link"
            size="compact"
            label={t("accounts.import")}
            accessibilityLabel={t("accounts.importLabel", { handle })}
            onPress={() => router.navigate(`/import/${id}`)}
          />
        </View>
      </Card>
    </SwipeRow>
  );
});
