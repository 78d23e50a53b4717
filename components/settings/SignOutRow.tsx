import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { useSessionStore } from "@/lib/auth/SessionContext";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { endSession } = useSessionStore();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon="log-out-outline"
        title={t("settings.signOut.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          illustration={<SheetIcon name="log-out-outline" />}
          title={t("settings.signOut.title")}
          message={t("settings.signOut.message")}
          confirmLabel={t("settings.signOut.confirm")}
          onConfirm={endSession}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
