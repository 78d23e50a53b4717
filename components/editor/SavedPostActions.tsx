import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useProfiles } from "@/lib/profiles/useProfiles";
import type { QueuedPost } from "@/lib/queue/records";

import { DeletePostSheet } from "./DeletePostSheet";

interface SavedPostActionsProps {
  post: QueuedPost;
  hasChanges: boolean;
  onCopy(): void;
  onDeleted(): void;
}

export function SavedPostActions({
  post,
  hasChanges,
  onCopy,
  onDeleted,
}: SavedPostActionsProps): ReactNode {
  const { t } = useTranslation();
  const hasOtherProfile = useProfiles().length > 1;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <RowGroup>
        {hasOtherProfile && (
          <Row
            icon="copy-outline"
            title={t("queue.post.copy")}
            description={hasChanges ? t("editor.copySavesFirst") : undefined}
            onPress={onCopy}
          />
        )}
        <Row
          isDestructive
          icon="trash-outline"
          title={t("queue.post.delete")}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && (
        <DeletePostSheet post={post} onDeleted={onDeleted} onClose={() => setIsDeleting(false)} />
      )}
    </>
  );
}
