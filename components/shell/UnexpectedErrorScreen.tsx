import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

export function UnexpectedErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();

  // The error can occur during launch, while the splash screen still covers the app.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollScreen>
      <EmptyState
        icon="bandage-outline"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.tryAgain"), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
