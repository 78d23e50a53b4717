import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { goBack } from "./navigation";
import { Text } from "./Text";

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Set on every screen that is pushed over the tabs. */
  hasBackButton?: boolean;
  /** IconButtons at the end of the line. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  actions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[76px] flex-row items-center gap-3 px-gutter py-3">
      {hasBackButton && (
        <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
      )}
      <View className="flex-1">
        <Text role="heading" variant={hasBackButton ? "section" : "title"} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" tone="tertiary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions ? <View className="flex-row gap-2">{actions}</View> : null}
    </View>
  );
}
