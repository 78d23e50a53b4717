import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Row } from "@/components/ui/Row";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { useSessionStore } from "@/lib/auth/SessionContext";

export function DeleteDataRow({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const { eraseDataAndEndSession } = useSessionStore();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        isDestructive
        icon="trash-outline"
        title={t("settings.deleteData.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          isDestructive
          illustration={<SheetIcon name="trash-outline" tone="danger" />}
          title={t("settings.deleteData.title")}
          message={t("settings.deleteData.message")}
          confirmLabel={t("settings.deleteData.confirm")}
          onConfirm={() => eraseDataAndEndSession(ownerId)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
