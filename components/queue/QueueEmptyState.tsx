import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { useBottomInset } from "@/components/ui/Screen";

import { openEditor } from "./navigation";

export function QueueEmptyState({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: useBottomInset() }}>
      {header}
      <View className="grow px-gutter">
        <EmptyState
          icon="images-outline"
          title={t("queue.empty.title")}
          message={t("queue.empty.message")}
          action={{ label: t("queue.empty.action"), onPress: () => openEditor() }}
        />
      </View>
    </ScrollView>
  );
}
