import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { SheetIcon } from "@/components/ui/SheetIcon";
import { useShowToast } from "@/components/ui/Toast";
import { useAction } from "@/components/ui/useAction";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { type Backup, openBackup } from "@/lib/backup/openBackup";
import type { ProgressOptions } from "@/lib/backup/progress";
import { useServices } from "@/lib/services/ServicesContext";
import type { OwnerData } from "@/lib/storage/ownerData";

import { RestorePreviewSheet } from "./RestorePreviewSheet";
import { useProgressSheet } from "./useProgressSheet";

interface RestoreBackupRowProps {
  /** What the backup would replace, or null when that data is unreadable. */
  currentData: OwnerData | null;
  onRestore(backup: Backup, options: ProgressOptions): Promise<void>;
}

/** Picks a file, validates it, previews it, and restores it after a confirmation. */
export function RestoreBackupRow({ currentData, onRestore }: RestoreBackupRowProps): ReactNode {
  const { t } = useTranslation();
  const { documentPicker, haptics } = useServices();
  const showToast = useShowToast();
  const { progressSheet, runWithProgress } = useProgressSheet();
  const [previewedBackup, setPreviewedBackup] = useState<Backup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAnnouncement(errorMessage);

  const selection = useAction(async () => {
    setErrorMessage(null);
    const [file] = await documentPicker.pickFiles({ multiple: false });
    if (file !== undefined) {
      const title = t("settings.restore.checking");
      setPreviewedBackup(await runWithProgress(title, (options) => openBackup(file, options)));
    }
  }, setErrorMessage);

  const restoration = useAction(
    (backup: Backup) =>
      runWithProgress(t("settings.restore.progress"), async (options) => {
        await onRestore(backup, options);
        haptics.playFeedback("success");
        showToast({ message: t("settings.restore.done") });
      }),
    setErrorMessage,
  );

  return (
    <>
      <Row icon="download-outline" title={t("settings.restore.action")} onPress={selection.run} />
      {progressSheet}
      {previewedBackup && (
        <RestorePreviewSheet
          backup={previewedBackup}
          currentData={currentData}
          onConfirm={() => restoration.run(previewedBackup)}
          onClose={() => setPreviewedBackup(null)}
        />
      )}
      {errorMessage !== null && (
        <Sheet
          illustration={<SheetIcon name="alert-circle-outline" tone="danger" />}
          title={t("settings.restore.failed")}
          message={errorMessage}
          onClose={() => setErrorMessage(null)}
        >
          <Button label={t("settings.restore.chooseFile")} onPress={selection.run} />
          <Button
            variant="secondary"
            label={t("common.cancel")}
            onPress={() => setErrorMessage(null)}
          />
        </Sheet>
      )}
    </>
  );
}
