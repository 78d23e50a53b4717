import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useAction } from "@/components/ui/useAction";
import { useServices } from "@/lib/services/ServicesContext";

import type { SelectionProblem } from "./usePhotoSelection";

export function SelectionProblemBanner({ problem }: { problem: SelectionProblem }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const openSettings = useAction(() => links.openSystemSettings());

  if (problem.kind === "failed") {
    return <Banner tone="danger" message={problem.message} />;
  }
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t(`editor.denied.${problem.source}.title`)}
      message={t(`editor.denied.${problem.source}.message`)}
      action={{ label: t("common.openSystemSettings"), onPress: openSettings.run }}
    />
  );
}
