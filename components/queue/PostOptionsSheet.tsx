import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { SheetOption } from "@/components/ui/SheetOption";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";
import { deletePost } from "@/lib/queue/postCommands";
import type { QueuedPost } from "@/lib/queue/records";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { openEditor } from "./navigation";
import { PostThumbnail } from "./PostThumbnail";
import { useMarkAsPosted } from "./useMarkAsPosted";

interface PostOptionsSheetProps {
  post: QueuedPost;
  profile: Profile;
  onClose(): void;
}

export function PostOptionsSheet({ post, profile, onClose }: PostOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const hasOtherProfiles = useProfiles().length > 1;
  const confirmation = useMarkAsPosted(post, profile);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isPosted = post.status === "posted";

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        isDestructive
        illustration={<PostThumbnail post={post} className="h-20 w-16 rounded-thumbnail" />}
        title={t("queue.post.deleteTitle")}
        message={t("queue.post.deleteMessage", { handle: profile.handle })}
        confirmLabel={t("queue.post.delete")}
        onConfirm={() => deletePost(scope, post.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t("queue.post.options")} message={`@${profile.handle}`} onClose={onClose}>
      {!isPosted && hasOtherProfiles && (
        <SheetOption
          icon="copy-outline"
          label={t("queue.post.copy")}
          onPress={() => {
            onClose();
            openEditor({ copyOf: post.id });
          }}
        />
      )}
      {!isPosted && (
        <SheetOption
          icon="checkmark-circle-outline"
          label={t("queue.post.markPosted")}
          onPress={() => {
            onClose();
            confirmation.run();
          }}
        />
      )}
      <SheetOption
        isDestructive
        icon="trash-outline"
        label={t("queue.post.delete")}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}
