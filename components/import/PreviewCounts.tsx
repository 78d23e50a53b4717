import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import type { ExportedRelations } from "@/lib/relations/relation";

interface CountProps {
  label: string;
  count: number;
  /** Null before the first import. */
  previousCount: number | null;
}

function Count({ label, count, previousCount }: CountProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View accessible className="grow">
      <Text variant="detail" tone="secondary">
        {label}
      </Text>
      <Text isNumeric variant="title">
        {formatNumber(count)}
      </Text>
      {previousCount !== null && (
        <Text isNumeric variant="footnote" tone="tertiary">
          {t("importing.preview.previousCount", { value: formatNumber(previousCount) })}
        </Text>
      )}
    </View>
  );
}

interface PreviewCountsProps {
  profile: Profile;
  relations: ExportedRelations;
}

export function PreviewCounts({ profile, relations }: PreviewCountsProps): ReactNode {
  const { t } = useTranslation();
  const hasSnapshot = profile.lastImportAt !== null;
  return (
    <Card isHighlighted>
      <View className="flex-row items-center gap-3 px-4 py-3.5">
        <Avatar isFilled handle={profile.handle} accent={profile.accent} />
        <View className="flex-1">
          <Text variant="row">@{profile.handle}</Text>
          {profile.label !== null && (
            <Text variant="detail" tone="secondary" numberOfLines={1}>
              {profile.label}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-x-4 gap-y-3 px-4 py-3.5">
        <Count
          label={t("accounts.followers")}
          count={relations.followers.length}
          previousCount={hasSnapshot ? profile.followerCount : null}
        />
        <Count
          label={t("accounts.following")}
          count={relations.following.length}
          previousCount={hasSnapshot ? profile.followingCount : null}
        />
      </View>
    </Card>
  );
}
