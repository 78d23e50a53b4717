import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { useAction } from "@/components/ui/useAction";
import { canSnoozePost } from "@/lib/queue/postRules";
import type { QueuedPost } from "@/lib/queue/records";

import { openEditor } from "./navigation";
import { useLeavePost } from "./useLeavePost";
import { useSnoozePost } from "./useSnoozePost";

interface LaterButtonProps {
  post: QueuedPost;
  /** Without it, a refusal is shown as a toast. */
  onError?(message: string): void;
  /** Called before the editor opens. */
  onReschedule?(): void;
}

/** Snoozes the post. After the last permitted snooze, it opens the editor instead. */
export function LaterButton({ post, onError, onReschedule }: LaterButtonProps): ReactNode {
  const { t } = useTranslation();
  const snoozePost = useSnoozePost();
  const leavePost = useLeavePost();
  const snooze = useAction(async () => {
    await snoozePost(post.id, new Date(post.scheduledAt));
    leavePost();
  }, onError);

  if (canSnoozePost(post)) {
    return (
      <Button
        variant="secondary"
        className="shrink"
        label={t("queue.later")}
        isBusy={snooze.isPending}
        onPress={snooze.run}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      className="shrink"
      label={t("queue.post.reschedule")}
      onPress={() => {
        onReschedule?.();
        openEditor({ postId: post.id });
      }}
    />
  );
}
