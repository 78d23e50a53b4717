import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

interface GridHintProps {
  canSwap: boolean;
  isChoosingTarget: boolean;
  onCancel(): void;
}

/** The prompt covers the hint instead of replacing it, so the grid never moves under a drag. */
export function GridHint({ canSwap, isChoosingTarget, onCancel }: GridHintProps): ReactNode {
  const { t } = useTranslation();
  const prompt = isChoosingTarget ? t("queue.grid.chooseTarget") : null;
  useAnnouncement(prompt);

  return (
    <View className="min-h-[52px] justify-center px-gutter py-2">
      <Text aria-hidden={isChoosingTarget} variant="detail" tone="tertiary">
        {t(canSwap ? "queue.grid.hint" : "queue.grid.previewHint")}
      </Text>
      {prompt !== null && (
        <View className="absolute inset-0 flex-row items-center gap-3 bg-raised px-gutter">
          <Text variant="detail" className="flex-1">
            {prompt}
          </Text>
          <Button variant="link" size="compact" label={t("common.cancel")} onPress={onCancel} />
        </View>
      )}
    </View>
  );
}
