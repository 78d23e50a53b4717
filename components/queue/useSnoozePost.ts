import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui/Toast";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import { findProfile } from "@/lib/profiles/profileRules";
import { snoozePost } from "@/lib/queue/postCommands";
import { getPost } from "@/lib/queue/postRules";
import { useOwnerScope } from "@/lib/storage/ownerScope";

/** Returns the function that snoozes a post and confirms its new time. */
export function useSnoozePost(): (postId: string, scheduledAt: Date) => Promise<void> {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const scope = useOwnerScope();
  const showToast = useShowToast();

  return async (postId, scheduledAt) => {
    await snoozePost(scope, postId, scheduledAt);
    const data = scope.store.getState();
    const post = getPost(data, postId);
    const handle = findProfile(data, post.profileId)?.handle ?? "";
    showToast({ message: t("queue.snoozed", { handle, time: formatTime(post.scheduledAt) }) });
  };
}
