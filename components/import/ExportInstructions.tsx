import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/components/ui/useAction";
import { useServices } from "@/lib/services/ServicesContext";

const EXPORT_PAGE_URL = "https://accountscenter.instagram.com/info_and_permissions/dyi/";

/** The export settings whose default in Instagram is not the one that Rollcue needs. */
const SETTING_NAMES = ["information", "dateRange", "format"] as const;

interface StepCardProps {
  stepNumber: number;
  title: string;
  message: string;
  children?: ReactNode;
}

function StepCard({ stepNumber, title, message, children }: StepCardProps): ReactNode {
  return (
    <Card className="gap-3 px-4 py-3.5">
      <View className="flex-row gap-3">
        <View className="size-7 items-center justify-center rounded-full bg-accent-500/15">
          <Text variant="label" tone="accent" allowFontScaling={false}>
            {stepNumber}
          </Text>
        </View>
        <View className="flex-1 gap-1 pt-[3px]">
          <Text role="heading" variant="row">
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function ExportSettings(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="rounded-field bg-white/[0.04]">
      {SETTING_NAMES.map((name, index) => (
        <View key={name}>
          {index > 0 && <Divider />}
          <View accessible className="flex-row flex-wrap items-center gap-x-3 px-3 py-2.5">
            <Text variant="detail" tone="secondary" className="grow">
              {t(`importing.settings.${name}.label`)}
            </Text>
            <Text variant="label" className="shrink">
              {t(`importing.settings.${name}.value`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

export function ExportInstructions({ handle }: { handle: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const opening = useAction(() => links.openUrl(EXPORT_PAGE_URL));

  return (
    <View className="gap-2.5">
      <StepCard
        stepNumber={1}
        title={t("importing.steps.request.title")}
        message={t("importing.steps.request.message", { handle })}
      >
        <Button
          variant="secondary"
          size="compact"
          icon="open-outline"
          label={t("importing.steps.request.action")}
          onPress={opening.run}
        />
      </StepCard>
      <StepCard
        stepNumber={2}
        title={t("importing.steps.settings.title")}
        message={t("importing.steps.settings.message")}
      >
        <ExportSettings />
      </StepCard>
      <StepCard
        stepNumber={3}
        title={t("importing.steps.download.title")}
        message={t("importing.steps.download.message")}
      />
      <Text variant="footnote" tone="tertiary" className="mt-1 text-center">
        {t("importing.privacy")}
      </Text>
    </View>
  );
}
