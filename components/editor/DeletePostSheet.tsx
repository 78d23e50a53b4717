import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PostThumbnail } from "@/components/queue/PostThumbnail";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { useProfile } from "@/lib/profiles/useProfiles";
import { deletePost } from "@/lib/queue/postCommands";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

interface DeletePostSheetProps {
  post: QueuedPost;
  onClose(): void;
  onDeleted?(): void;
}

export function DeletePostSheet({ post, onClose, onDeleted }: DeletePostSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const handle = useProfile(post.profileId)?.handle ?? "";

  return (
    <ConfirmSheet
      isDestructive
      illustration={<PostThumbnail post={post} className="h-20 w-16 rounded-thumbnail" />}
      title={t("queue.post.deleteTitle")}
      message={t("queue.post.deleteMessage", { handle })}
      confirmLabel={t("common.delete")}
      onConfirm={async () => {
        await deletePost(scope, post.id);
        onDeleted?.();
      }}
      onClose={onClose}
    />
  );
}
