import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DeletePostSheet } from "@/components/editor/DeletePostSheet";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { SheetOption } from "@/components/ui/SheetOption";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";
import type { QueuedPost } from "@/lib/queue/records";

import { openEditor } from "./navigation";
import { useMarkAsPosted } from "./useMarkAsPosted";

interface PostOptionsSheetProps {
  post: QueuedPost;
  profile: Profile;
  onClose(): void;
}

export function PostOptionsSheet({ post, profile, onClose }: PostOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const hasOtherProfiles = useProfiles().length > 1;
  const confirmation = useMarkAsPosted(post, profile);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isPosted = post.status === "posted";

  if (isConfirmingDeletion) {
    return <DeletePostSheet post={post} onClose={onClose} />;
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
      <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
