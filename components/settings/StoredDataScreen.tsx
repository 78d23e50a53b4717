import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";

const LOCATIONS = [
  { name: "phone", icon: "phone-portrait-outline" },
  { name: "server", icon: "server-outline" },
  { name: "backups", icon: "archive-outline" },
  { name: "nowhere", icon: "eye-off-outline" },
] as const;

export function StoredDataScreen(): ReactNode {
  const { t } = useTranslation();
  const header = <ScreenHeader hasBackButton title={t("settings.storedData.title")} />;

  return (
    <ScrollScreen header={header} gap={10}>
      <Text tone="secondary" className="mb-2">
        {t("settings.storedData.introduction")}
      </Text>
      {LOCATIONS.map(({ name, icon }) => (
        // Focusable, because the page has no control through which a keyboard could scroll it.
        <Card key={name} tabIndex={0} className="gap-2.5 p-4">
          <View className="flex-row items-center gap-3">
            <View className="size-9 items-center justify-center rounded-full bg-accent-500/10">
              <Icon name={icon} size={18} tone="accent" />
            </View>
            <Text role="heading" variant="row" className="flex-1">
              {t(`settings.storedData.${name}.title`)}
            </Text>
          </View>
          <Text tone="secondary">{t(`settings.storedData.${name}.message`)}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}
