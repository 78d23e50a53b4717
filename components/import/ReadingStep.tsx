import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { type StoreApi, useStore } from "zustand";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import { useToneColor } from "@/components/ui/tones";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { useFormatter } from "@/lib/i18n/FormatterContext";
import type { Profile } from "@/lib/profiles/records";

import { ImportHeader } from "./ImportHeader";

interface ProgressProps {
  percentStore: StoreApi<number>;
  label: string;
}

function Progress({ percentStore, label }: ProgressProps): ReactNode {
  const { formatPercent } = useFormatter();
  const fraction = useStore(percentStore) / 100;
  return (
    <View className="gap-2.5">
      <ProgressBar fraction={fraction} label={label} />
      <Text isNumeric variant="label" tone="secondary" className="text-center">
        {formatPercent(fraction)}
      </Text>
    </View>
  );
}

interface ReadingStepProps {
  profile: Profile;
  percentStore: StoreApi<number>;
  onCancel(): void;
}

export function ReadingStep({ profile, percentStore, onCancel }: ReadingStepProps): ReactNode {
  const { t } = useTranslation();
  const accentColor = useToneColor("accent");
  const title = t("importing.reading.title");
  useAnnouncement(title);

  return (
    <ScrollScreen
      header={<ImportHeader handle={profile.handle} />}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
    >
      <View className="grow justify-center gap-6 px-4">
        <View className="items-center gap-1.5">
          {/* The native spinner keeps turning while opening a ZIP blocks the JavaScript thread. */}
          <View className="mb-2.5 size-20 items-center justify-center rounded-full bg-accent-500/10">
            <ActivityIndicator aria-hidden size="large" color={accentColor} />
          </View>
          <Text role="heading" variant="section" className="text-center">
            {title}
          </Text>
          <Text tone="secondary" className="text-center">
            {t("importing.reading.message")}
          </Text>
        </View>
        <Progress percentStore={percentStore} label={title} />
      </View>
    </ScrollScreen>
  );
}
