import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import { getPostTime, type PostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";
import { GUTTER } from "@/lib/theme/metrics";

import { StatusBadge } from "./StatusBadge";

/** Of the window's height. Leaves room for the start of the caption above the buttons. */
const MAX_PHOTO_HEIGHT_FRACTION = 0.52;

interface PostPreviewProps {
  post: QueuedPost;
  profile: Profile;
  status: PostStatus;
}

/** The post as it will appear in a feed. */
export function PostPreview({ post, profile, status }: PostPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatter();
  const { store } = useOwnerScope();
  const window = useWindowDimensions();
  const { crop, imageName } = post.photo;
  const fullHeight = ((window.width - 2 * GUTTER) * crop.height) / crop.width;
  const time = getPostTime(post);

  return (
    <Card>
      <View className="flex-row items-center gap-2.5 px-3.5 py-2.5">
        <Avatar isFilled handle={profile.handle} accent={profile.accent} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            @{profile.handle}
          </Text>
          <Text variant="footnote" tone="tertiary">
            {formatWeekdayDate(time)} · {formatTime(time)}
          </Text>
        </View>
        <StatusBadge status={status} />
      </View>
      <View className="bg-black">
        <Image
          accessible
          accessibilityLabel={t("queue.post.photoLabel")}
          source={{ uri: store.getImageUri(imageName) }}
          contentFit="contain"
          style={{ height: Math.min(fullHeight, window.height * MAX_PHOTO_HEIGHT_FRACTION) }}
        />
      </View>
      <Text selectable tone={post.caption ? "primary" : "tertiary"} className="px-3.5 py-3">
        {post.caption || t("queue.noCaption")}
      </Text>
    </Card>
  );
}
