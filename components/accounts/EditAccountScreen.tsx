import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "@/components/ui/navigation";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { editProfile } from "@/lib/profiles/profileCommands";
import type { Profile } from "@/lib/profiles/records";
import { useProfiles } from "@/lib/profiles/useProfiles";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { AccountForm } from "./AccountForm";
import { RemoveAccountSheet } from "./RemoveAccountSheet";

export function EditAccountScreen({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const profiles = useProfiles();
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <AccountForm
      title={t("accounts.editTitle")}
      submitLabel={t("common.save")}
      initialInput={{ handle: profile.handle, label: profile.label ?? "", accent: profile.accent }}
      otherProfiles={profiles.filter(({ id }) => id !== profile.id)}
      onSave={(input) => editProfile(scope, profile.id, input)}
      onSaved={goBack}
      renderExtras={(allowLeaving) => (
        <>
          <RowGroup>
            <Row
              isDestructive
              icon="trash-outline"
              title={t("accounts.remove.confirm")}
              onPress={() => setIsRemoving(true)}
            />
          </RowGroup>
          {isRemoving && (
            <RemoveAccountSheet
              profile={profile}
              onClose={() => setIsRemoving(false)}
              onRemoved={() => {
                allowLeaving();
                // The screen beneath can be the import of the removed profile.
                router.dismissTo("/");
              }}
            />
          )}
        </>
      )}
    />
  );
}
