import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import { getPostTime, type PostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { StatusBadge } from "./StatusBadge";

/** The screen's header and footer, the card's header, and two lines of the caption. */
const RESERVED_HEIGHT = 370;
const MIN_PHOTO_HEIGHT = 160;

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
  const insets = useSafeAreaInsets();
  const availableHeight =
    useWindowDimensions().height - insets.top - insets.bottom - RESERVED_HEIGHT;
  const { crop, imageName, thumbnailName } = post.photo;
  const time = getPostTime(post);

  return (
    // Focusable, so that a hardware keyboard can scroll a long caption.
    <Card tabIndex={0}>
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
      <View className="items-center overflow-hidden bg-black">
        {/* Fills the sides of a photo that is limited by its height. */}
        <Image
          aria-hidden
          accessibilityLabel=""
          source={{ uri: store.getImageUri(thumbnailName) }}
          blurRadius={30}
          style={[StyleSheet.absoluteFill, { opacity: 0.5 }]}
        />
        <Image
          accessible
          accessibilityLabel={t("queue.post.photoLabel")}
          source={{ uri: store.getImageUri(imageName) }}
          contentFit="contain"
          style={{
            aspectRatio: crop.width / crop.height,
            width: "100%",
            maxHeight: Math.max(MIN_PHOTO_HEIGHT, availableHeight),
          }}
        />
      </View>
      <Text selectable tone={post.caption ? "primary" : "tertiary"} className="px-3.5 py-3">
        {post.caption || t("queue.noCaption")}
      </Text>
    </Card>
  );
}
