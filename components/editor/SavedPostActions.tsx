import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { useProfiles } from "@/lib/profiles/useProfiles";
import { deletePost } from "@/lib/queue/postCommands";
import { useOwnerScope } from "@/lib/storage/ownerScope";

interface SavedPostActionsProps {
  postId: string;
  hasChanges: boolean;
  onCopy(): void;
  onDeleted(): void;
}

export function SavedPostActions({
  postId,
  hasChanges,
  onCopy,
  onDeleted,
}: SavedPostActionsProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const hasOtherProfile = useProfiles().length > 1;
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <>
      <RowGroup>
        {hasOtherProfile && (
          <Row
            icon="copy-outline"
            title={t("editor.copy.action")}
            description={hasChanges ? t("editor.copy.savesFirst") : undefined}
            onPress={onCopy}
          />
        )}
        <Row
          isDestructive
          icon="trash-outline"
          title={t("editor.delete.action")}
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t("editor.delete.title")}
          message={t("editor.delete.message")}
          confirmLabel={t("common.delete")}
          onConfirm={async () => {
            await deletePost(scope, postId);
            onDeleted();
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
