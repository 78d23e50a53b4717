import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenHeader } from "@/components/ui/ScreenHeader";

export function ImportHeader({ handle }: { handle: string }): ReactNode {
  const { t } = useTranslation();
  return <ScreenHeader hasBackButton title={t("importing.title")} subtitle={`@${handle}`} />;
}
