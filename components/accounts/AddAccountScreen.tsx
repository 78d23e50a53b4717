import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { addProfile } from "@/lib/profiles/profileCommands";
import { getUnusedAccent } from "@/lib/profiles/profileRules";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { AccountForm } from "./AccountForm";

export function AddAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  // Read once: after saving, the live list would report the new handle as a duplicate.
  const [existingProfiles] = useState(scope.store.getState().profiles);

  return (
    <AccountForm
      title={t("accounts.add.title")}
      introduction={t("accounts.add.introduction")}
      submitLabel={t("accounts.add.submit")}
      initialInput={{ handle: "", label: "", accent: getUnusedAccent(existingProfiles) }}
      otherProfiles={existingProfiles}
      onSave={(input) => addProfile(scope, input)}
      onSaved={(profileId) => router.replace(`/import/${profileId}`)}
    />
  );
}
