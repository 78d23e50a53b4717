import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      {title !== undefined && (
        <Text role="heading" variant="overline" tone="tertiary">
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="footnote" tone="tertiary">
          {footnote}
        </Text>
      )}
    </View>
  );
}
