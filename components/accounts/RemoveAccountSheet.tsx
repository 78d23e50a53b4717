import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { removeProfile } from "@/lib/profiles/profileCommands";
import type { Profile } from "@/lib/profiles/records";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

interface RemoveAccountSheetProps {
  profile: Profile;
  onClose(): void;
  onRemoved?(): void;
}

export function RemoveAccountSheet({
  profile,
  onClose,
  onRemoved,
}: RemoveAccountSheetProps): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const queuedPostCount = useOwnerData(
    (data) =>
      data.posts.filter((post) => post.profileId === profile.id && post.status !== "posted").length,
  );

  return (
    <ConfirmSheet
      isDestructive
      illustration={<Avatar handle={profile.handle} accent={profile.accent} size={56} />}
      title={t("accounts.remove.title", { handle: profile.handle })}
      message={
        queuedPostCount === 0
          ? t("accounts.remove.message")
          : t("accounts.remove.messageWithPosts", { count: queuedPostCount })
      }
      confirmLabel={t("accounts.remove.confirm")}
      onConfirm={async () => {
        await removeProfile(scope, profile.id);
        onRemoved?.();
      }}
      onClose={onClose}
    />
  );
}
