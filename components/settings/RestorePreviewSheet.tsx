import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Banner } from "@/components/ui/Banner";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Text } from "@/components/ui/Text";
import type { Backup } from "@/lib/backup/openBackup";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";
import type { OwnerData } from "@/lib/storage/ownerData";

import { DataCountTable } from "./DataCountTable";

function ProfileList({ profiles }: { profiles: readonly Profile[] }): ReactNode {
  return (
    <View className="-mt-1 flex-row flex-wrap justify-center gap-x-3 gap-y-1.5">
      {profiles.map(({ id, handle, accent }) => (
        <View key={id} className="max-w-full flex-row items-center gap-1.5">
          <Avatar handle={handle} accent={accent} size={22} />
          <Text variant="detail" numberOfLines={1} className="shrink">
            @{handle}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface RestorePreviewSheetProps {
  backup: Backup;
  /** Null when the stored data is unreadable. */
  currentData: OwnerData | null;
  onConfirm(): void;
  onClose(): void;
}

export function RestorePreviewSheet({
  backup,
  currentData,
  ...handlers
}: RestorePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const isReplacing = currentData === null || currentData.profiles.length > 0;
  const currentColumns = currentData
    ? [{ title: t("settings.restore.currentColumn"), data: currentData }]
    : [];

  return (
    <ConfirmSheet
      isDestructive={isReplacing}
      title={t("settings.restore.title")}
      message={t("settings.restore.createdAt", {
        date: formatDate(backup.createdAt),
        time: formatTime(backup.createdAt),
      })}
      confirmLabel={t(isReplacing ? "settings.restore.replace" : "settings.restore.confirm")}
      {...handlers}
    >
      <ProfileList profiles={backup.data.profiles} />
      <DataCountTable
        columns={[
          ...currentColumns,
          { title: t("settings.restore.backupColumn"), data: backup.data },
        ]}
      />
      {isReplacing && <Banner tone="warning" message={t("settings.restore.warning")} />}
    </ConfirmSheet>
  );
}
