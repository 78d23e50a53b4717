import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ModalHeader } from "@/components/ui/ModalHeader";
import { goBack } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** For a link that opens a post form before the owner has a profile. */
export function ProfileRequiredScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen isModal header={<ModalHeader title={title} onCancel={goBack} />}>
      <EmptyState
        icon="person-add-outline"
        title={t("editor.noProfile.title")}
        message={t("editor.noProfile.message")}
        action={{ label: t("accounts.add.title"), onPress: () => router.replace("/accounts/new") }}
      />
    </ScrollScreen>
  );
}
