import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AccentScope } from "@/components/ui/AccentScope";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useProfile } from "@/lib/profiles/useProfiles";
import { findPost } from "@/lib/queue/postRules";
import { useOwnerData } from "@/lib/storage/ownerScope";

import { PostNowScreen } from "./PostNowScreen";
import { useLeavePost } from "./useLeavePost";

function MissingPostScreen(): ReactNode {
  const { t } = useTranslation();
  const leavePost = useLeavePost();
  return (
    <ScrollScreen>
      <EmptyState
        icon="image-outline"
        title={t("queue.post.missingTitle")}
        message={t("queue.post.missingMessage")}
        action={{ label: t("queue.post.missingAction"), onPress: leavePost }}
      />
    </ScrollScreen>
  );
}

/** Renders Post Now in the accent of the post's profile, which need not be the active one. */
export function PostRoute({ postId }: { postId: string }): ReactNode {
  const isFocused = useIsFocused();
  const leavePost = useLeavePost();
  const post = useOwnerData((data) => findPost(data, postId));
  const profile = useProfile(post?.profileId ?? "");
  const [didExist] = useState(post !== undefined);
  // The owner deleted it here or in the editor above, and needs no explanation.
  const isDeleted = didExist && post === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) {
      leavePost();
    }
  }, [isDeleted, isFocused, leavePost]);

  if (post === undefined || profile === undefined) {
    return isDeleted ? <Screen>{null}</Screen> : <MissingPostScreen />;
  }
  return (
    // Above a modal route, iOS shows this screen as a page sheet, which has its own safe area.
    <SafeAreaProvider>
      <AccentScope accent={profile.accent}>
        <PostNowScreen post={post} profile={profile} />
      </AccentScope>
    </SafeAreaProvider>
  );
}
