import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { AccentScope } from "@/components/ui/AccentScope";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useProfile } from "@/lib/profiles/useProfiles";
import { findPost } from "@/lib/queue/postRules";
import { useOwnerData } from "@/lib/storage/ownerScope";

import { returnToQueue } from "./navigation";
import { PostNowScreen } from "./PostNowScreen";

function MissingPostScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="image-outline"
        title={t("queue.post.missingTitle")}
        message={t("queue.post.missingMessage")}
        action={{ label: t("queue.post.missingAction"), onPress: returnToQueue }}
      />
    </ScrollScreen>
  );
}

/** Renders Post Now in the accent of the post's profile, which need not be the active one. */
export function PostRoute({ postId }: { postId: string }): ReactNode {
  const isFocused = useIsFocused();
  const post = useOwnerData((data) => findPost(data, postId));
  const profile = useProfile(post?.profileId ?? "");
  const [didExist] = useState(post !== undefined);
  // The owner deleted it here or in the editor above, and needs no explanation.
  const isDeleted = didExist && post === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      returnToQueue();
    }
  }, [isDeleted, isFocused]);

  if (post === undefined || profile === undefined) {
    return isDeleted ? <Screen>{null}</Screen> : <MissingPostScreen />;
  }
  return (
    <AccentScope accent={profile.accent}>
      <PostNowScreen post={post} profile={profile} />
    </AccentScope>
  );
}
