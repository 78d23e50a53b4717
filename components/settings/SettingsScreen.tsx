import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { restoreBackup } from "@/lib/backup/restoreBackup";
import { useOwnerData, useOwnerScope } from "@/lib/storage/ownerScope";

import { CreateBackupRow } from "./CreateBackupRow";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { DeleteDataRow } from "./DeleteDataRow";
import { LanguageRow } from "./LanguageRow";
import { ReminderSection } from "./ReminderSection";
import { RestoreBackupRow } from "./RestoreBackupRow";
import { SignOutRow } from "./SignOutRow";

function DataSection(): ReactNode {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const currentData = useOwnerData((data) => data);

  return (
    <Section title={t("settings.sections.data")} footnote={t("settings.backup.footnote")}>
      <RowGroup>
        <CreateBackupRow />
        <RestoreBackupRow
          currentData={currentData}
          onRestore={(backup, options) => restoreBackup(scope, backup, options)}
        />
        <Row
          icon="shield-checkmark-outline"
          title={t("settings.storedData.title")}
          onPress={() => router.navigate("/stored-data")}
        />
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { owner } = useOwnerScope();

  return (
    <ScrollScreen header={<ScreenHeader title={t("common.tabs.settings")} />} gap={20}>
      <ReminderSection />
      <DataSection />
      <Section title={t("settings.sections.general")}>
        <RowGroup>
          <LanguageRow />
          <SignOutRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <DeleteDataRow ownerId={owner.id} />
        <DeleteAccountRow />
      </RowGroup>
      <View className="gap-0.5">
        <Text variant="detail" tone="secondary" className="text-center">
          {t("settings.signedInAs", { email: owner.email })}
        </Text>
        <Text variant="footnote" tone="tertiary" className="text-center">
          {t("settings.version", { version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </View>
    </ScrollScreen>
  );
}
