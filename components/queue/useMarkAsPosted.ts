import { useTranslation } from "react-i18next";

import { useShowToast } from "@/components/ui/Toast";
import { type Action, useAction } from "@/components/ui/useAction";
import type { Profile } from "@/lib/profiles/records";
import { markPostAsPosted } from "@/lib/queue/postCommands";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { useLeavePost } from "./useLeavePost";

export function useMarkAsPosted(
  post: QueuedPost,
  profile: Profile,
  onError?: (message: string) => void,
): Action<[]> {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showToast = useShowToast();
  const leavePost = useLeavePost();

  return useAction(async () => {
    await markPostAsPosted(scope, post.id);
    scope.services.haptics.playFeedback("success");
    showToast({ message: t("queue.post.markedPosted", { handle: profile.handle }) });
    leavePost();
  }, onError);
}
