import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Tone } from "@/components/ui/tones";

interface ListHeadingProps {
  title: string;
  postCount: number;
  tone?: Tone;
}

export function ListHeading({ title, postCount, tone = "secondary" }: ListHeadingProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-gutter mb-1 flex-row items-end justify-between gap-3 border-b border-white/[0.07] pb-2 pt-5">
      <Text role="heading" variant="overline" tone={tone} className="shrink">
        {title}
      </Text>
      <Text variant="footnote" tone="tertiary">
        {t("queue.postCount", { count: postCount })}
      </Text>
    </View>
  );
}
