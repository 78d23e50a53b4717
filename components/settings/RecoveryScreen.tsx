import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { useAction } from "@/components/ui/useAction";
import type { Owner } from "@/lib/api/types";
import { useSessionStore } from "@/lib/auth/SessionContext";
import { restoreOverUnreadableData } from "@/lib/backup/restoreBackup";
import { UserError } from "@/lib/errors/UserError";
import { useServices } from "@/lib/services/ServicesContext";
import { StorageReadError } from "@/lib/storage/errors";

import { DeleteDataRow } from "./DeleteDataRow";
import { RestoreBackupRow } from "./RestoreBackupRow";
import { SignOutRow } from "./SignOutRow";

interface RecoveryScreenProps {
  /** Null when the session record itself is unreadable. */
  owner: Owner | null;
  error: unknown;
}

/** Replaces the app when its data cannot be opened. Nothing is written without a confirmation. */
export function RecoveryScreen({ owner, error }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { getState, restoreSession } = useSessionStore();
  const isNewerVersion = error instanceof StorageReadError && error.reason === "newer_version";
  const reason = isNewerVersion ? "newerVersion" : "unreadable";

  const retry = useAction(async () => {
    await restoreSession();
    if (getState().status === "failed") {
      throw new UserError("common.errors.storageRead");
    }
  });

  return (
    <ScrollScreen gap={0}>
      <EmptyState
        icon={isNewerVersion ? "arrow-up-circle-outline" : "help-buoy-outline"}
        title={t(`settings.recovery.${reason}.title`)}
        message={t(`settings.recovery.${reason}.message`)}
        action={{ label: t("common.tryAgain"), onPress: retry.run }}
      />
      <Section
        title={t("settings.recovery.otherOptions")}
        footnote={
          owner
            ? t("settings.signedInAs", { email: owner.email })
            : t("settings.recovery.signInAgain")
        }
      >
        <RowGroup>
          {owner && (
            <RestoreBackupRow
              currentData={null}
              onRestore={async (backup, options) => {
                await restoreOverUnreadableData(services, owner.id, backup, options);
                await restoreSession();
              }}
            />
          )}
          <SignOutRow />
          {owner && <DeleteDataRow ownerId={owner.id} />}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
