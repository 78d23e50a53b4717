import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { useProfile } from "@/lib/profiles/useProfiles";
import { getCaptionStart, getPostTime, type PostStatus } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { openPost } from "./navigation";
import { PostThumbnail } from "./PostThumbnail";
import { ProfileDot } from "./ProfileDot";
import { StatusBadge } from "./StatusBadge";
import { usePostLabel } from "./usePostLabel";

interface PostRowProps {
  post: QueuedPost;
  status: PostStatus;
}

export function PostRow({ post, status }: PostRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const profile = useProfile(post.profileId);
  const caption = getCaptionStart(post.caption);

  return (
    <Touchable
      aria-label={usePostLabel(post, status)}
      className="flex-row py-2.5"
      onPress={() => openPost(post.id)}
    >
      <PostThumbnail post={post} className="h-20 w-16 rounded-thumbnail" />
      <View className="ml-3 flex-1 justify-between gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text isNumeric variant="row">
            {formatTime(getPostTime(post))}
          </Text>
          <StatusBadge status={status} />
        </View>
        <Text
          variant="detail"
          tone={caption ? "secondary" : "tertiary"}
          numberOfLines={2}
          className="grow"
        >
          {caption || t("queue.noCaption")}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <ProfileDot profileId={post.profileId} />
          <Text variant="footnote" tone="tertiary" numberOfLines={1} className="shrink">
            @{profile?.handle}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
