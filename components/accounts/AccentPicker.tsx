import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { ACCENT_NAMES, ACCENT_RAMPS, type AccentName } from "@/lib/theme/accents";

interface AccentPickerProps {
  value: AccentName;
  onChange(accent: AccentName): void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="label" tone="secondary">
        {t("accounts.form.color")}
      </Text>
      <View
        role="radiogroup"
        aria-label={t("accounts.form.color")}
        className="flex-row flex-wrap rounded-card border border-border bg-card p-2"
      >
        {ACCENT_NAMES.map((accent) => (
          <Touchable
            key={accent}
            role="radio"
            aria-checked={accent === value}
            aria-label={t(`accounts.colors.${accent}`)}
            feedback="selection"
            className="h-12 w-1/5 items-center justify-center"
            onPress={() => onChange(accent)}
          >
            <View
              className="size-8 items-center justify-center rounded-full"
              style={{ backgroundColor: ACCENT_RAMPS[accent][400] }}
            >
              {accent === value && <Icon name="checkmark" tone="inverse" />}
            </View>
          </Touchable>
        ))}
      </View>
      <Text variant="detail" tone="tertiary">
        {t("accounts.form.colorHint")}
      </Text>
    </View>
  );
}
