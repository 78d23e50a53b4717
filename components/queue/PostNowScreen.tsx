import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import type { Profile } from "@/lib/profiles/records";
import { canSnoozePost, getPostStatus, MAX_SNOOZE_COUNT } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { LaterButton } from "./LaterButton";
import { MissingAppSheet } from "./MissingAppSheet";
import { openEditor } from "./navigation";
import { PostedQuestionSheet } from "./PostedQuestionSheet";
import { PostOptionsSheet } from "./PostOptionsSheet";
import { PostPreview } from "./PostPreview";
import { usePostSharing } from "./usePostSharing";
import { useQueueTime } from "./useQueueTime";

export function PostNowScreen({
  post,
  profile,
}: {
  post: QueuedPost;
  profile: Profile;
}): ReactNode {
  const { t } = useTranslation();
  const status = getPostStatus(post, useQueueTime());
  const { step, share, askQuestion, dismissQuestion } = usePostSharing(post);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isPosted = status === "posted";

  const header = (
    <ScreenHeader
      hasBackButton
      title={t(isPosted ? "queue.status.posted" : "queue.post.title")}
      actions={
        <>
          {!isPosted && (
            <IconButton
              icon="create-outline"
              label={t("queue.post.edit")}
              onPress={() => openEditor({ postId: post.id })}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            label={t("queue.post.options")}
            onPress={() => setAreOptionsOpen(true)}
          />
        </>
      }
    />
  );

  const footer = isPosted ? (
    <Button
      variant="secondary"
      icon="repeat"
      label={t("queue.post.queueAgain")}
      onPress={() => openEditor({ copyOf: post.id })}
    />
  ) : (
    <>
      <Text variant="detail" tone="secondary" className="pb-1 text-center">
        {t("queue.post.checkProfile", { handle: profile.handle })}
      </Text>
      <View className="flex-row gap-2">
        {status === "due" && (
          <View className="max-w-[45%] flex-row">
            <LaterButton post={post} />
          </View>
        )}
        <Button
          label={t("queue.post.share")}
          isBusy={share.isPending}
          className="flex-1"
          onPress={share.run}
        />
      </View>
    </>
  );

  const sheets = (
    <>
      {areOptionsOpen && (
        <PostOptionsSheet post={post} profile={profile} onClose={() => setAreOptionsOpen(false)} />
      )}
      {step.name === "missingApp" && (
        <MissingAppSheet
          profile={profile}
          outcome={step.outcome}
          onClose={() => askQuestion(step.outcome)}
        />
      )}
      {step.name === "question" && (
        <PostedQuestionSheet
          post={post}
          profile={profile}
          outcome={step.outcome}
          onClose={dismissQuestion}
        />
      )}
    </>
  );

  return (
    <>
      <ScrollScreen header={header} footer={footer} gap={12}>
        {status === "due" && !canSnoozePost(post) && (
          <Banner
            tone="warning"
            icon="alarm"
            message={t("queue.errors.snoozeLimit", { limit: MAX_SNOOZE_COUNT })}
          />
        )}
        <PostPreview post={post} profile={profile} status={status} />
      </ScrollScreen>
      {sheets}
    </>
  );
}
