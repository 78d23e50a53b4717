import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface ModalHeaderProps {
  title: string;
  subtitle?: string;
  /** A compact Button that completes the task. */
  action?: ReactNode;
  onCancel(): void;
}

/** The header of a page sheet or full-screen task: Cancel, the title and the main action. */
export function ModalHeader({ title, subtitle, action, onCancel }: ModalHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[72px] flex-row items-center gap-3 px-gutter py-3">
      <IconButton icon="close" label={t("common.cancel")} onPress={onCancel} />
      <View className="flex-1">
        <Text role="heading" variant="button" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="accent" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
