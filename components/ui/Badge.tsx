import type { ReactNode } from "react";
import { View } from "react-native";

import { withOpacity } from "@/lib/theme/colors";

import { Text } from "./Text";
import { type Tone, useToneColor } from "./tones";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = withOpacity(useToneColor(tone), 0.12);
  return (
    <View className="rounded-full px-2 py-0.5" style={{ backgroundColor }}>
      <Text variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
