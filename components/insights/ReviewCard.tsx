import { fromUnixTime } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { OtherConnections } from "@/components/lists/OtherConnections";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { ReviewListName } from "@/lib/relations/records";
import type { Relation } from "@/lib/relations/relation";

/** Below this height, in points at the default text size, the avatar would push text off screen. */
const MIN_HEIGHT_WITH_AVATAR = 760;

interface ReviewCardProps {
  profileId: string;
  listName: ReviewListName;
  person: Relation;
}

export function ReviewCard({
  profileId,
  listName,
  person: { handle, since },
}: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { height, fontScale } = useWindowDimensions();
  const isFan = listName === "fans";
  useAnnouncement(handle);

  return (
    <Card className="mb-2.5 mt-3 grow items-center justify-center gap-4 p-3">
      {height / fontScale >= MIN_HEIGHT_WITH_AVATAR && (
        <View className="rounded-full bg-accent-500/[0.07] p-4">
          <View className="rounded-full border-2 border-accent-400/60 p-1.5">
            <Avatar handle={handle} size={112} />
          </View>
        </View>
      )}
      <View className="w-full items-center gap-2">
        <Text role="heading" variant="section" className="w-full text-center">
          @{handle}
        </Text>
        <Badge
          tone={isFan ? "accent" : "warning"}
          label={t(isFan ? "lists.relationships.fan" : "lists.relationships.nonFollower")}
        />
        <Text variant="detail" tone="tertiary" className="text-center">
          {since === null
            ? t("lists.row.noDate")
            : t(`insights.review.since.${listName}`, { date: formatDate(fromUnixTime(since)) })}
        </Text>
      </View>
      <OtherConnections handle={handle} profileId={profileId} isFollower={isFan} />
    </Card>
  );
}
