import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useActivateProfile } from "@/components/accounts/useActivateProfile";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Divider } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { getFollowBackRate } from "@/lib/relations/insights";
import type { ProfileLists } from "@/lib/relations/profileLists";

const SPLIT_LIST_NAMES = ["fans", "mutual", "nonFollowers"] as const;

function FollowBackRate({ lists }: { lists: ProfileLists }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const rate = getFollowBackRate(lists);
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="label">{t("insights.followBack.title")}</Text>
        <Text variant="detail" tone="tertiary">
          {rate === null
            ? t("insights.followBack.none")
            : t("insights.followBack.detail", {
                mutual: formatNumber(lists.mutual.count),
                follows: formatNumber(lists.follows.count),
              })}
        </Text>
      </View>
      {rate !== null && (
        <Text isNumeric variant="title" tone="accent">
          {formatPercent(rate)}
        </Text>
      )}
    </View>
  );
}

interface RelationshipSplitProps {
  profileId: string;
  lists: ProfileLists;
}

/** Each bar opens its list. */
export function RelationshipSplit({ profileId, lists }: RelationshipSplitProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const activateProfile = useActivateProfile();
  const total = SPLIT_LIST_NAMES.reduce((sum, name) => sum + lists[name].count, 0);

  return (
    <Section title={t("insights.split.title")}>
      <Card>
        <View className="py-1.5">
          {SPLIT_LIST_NAMES.map((list) => {
            const fraction = total === 0 ? 0 : lists[list].count / total;
            const name = t(`lists.names.${list}`);
            const value = formatNumber(lists[list].count);
            const percent = formatPercent(fraction);
            return (
              <Touchable
                key={list}
                aria-label={t("insights.split.barLabel", { name, value, percent })}
                className="gap-2 px-4 py-2.5"
                onPress={() => {
                  activateProfile(profileId);
                  router.dismissTo({ pathname: "/lists", params: { list } });
                }}
              >
                <View className="flex-row items-center gap-2">
                  <Text variant="label" className="flex-1">
                    {name}
                  </Text>
                  <Text isNumeric variant="label">
                    {value}
                  </Text>
                  <Text isNumeric variant="detail" tone="tertiary" className="min-w-9 text-right">
                    {percent}
                  </Text>
                  <Icon name="chevron-forward" size={14} tone="tertiary" />
                </View>
                <View className="h-[5px] rounded-full bg-pressed">
                  <View
                    className="h-full rounded-full bg-accent-400"
                    style={{ width: `${fraction * 100}%` }}
                  />
                </View>
              </Touchable>
            );
          })}
        </View>
        <Divider />
        <FollowBackRate lists={lists} />
      </Card>
    </Section>
  );
}
