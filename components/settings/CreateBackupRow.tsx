import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/Row";
import { useAction } from "@/components/ui/useAction";
import { createBackup } from "@/lib/backup/createBackup";
import { useOwnerScope } from "@/lib/storage/ownerScope";

import { useProgressSheet } from "./useProgressSheet";

export function CreateBackupRow(): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const { progressSheet, runWithProgress } = useProgressSheet();
  const backup = useAction(async () => {
    const uri = await runWithProgress(t("settings.backup.progress"), (options) =>
      createBackup(scope, options),
    );
    // The share sheet does not report whether the file was saved, so no success is claimed.
    if (uri !== null) {
      await scope.services.sharing.shareFile(uri, "application/zip");
    }
  });

  return (
    <>
      <Row icon="share-outline" title={t("settings.backup.create")} onPress={backup.run} />
      {progressSheet}
    </>
  );
}
