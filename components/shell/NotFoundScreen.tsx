import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { ScrollScreen } from "@/components/ui/ScrollScreen";

/** For an unknown link, and for a route whose record no longer exists. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass-outline"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
        action={{ label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
      />
    </ScrollScreen>
  );
}
