import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { GUTTER } from "@/lib/theme/metrics";

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  role: "group" | "radiogroup";
  /** The parent's horizontal padding, across which the chips scroll. */
  parentPadding?: number;
  children: ReactNode;
}

export function ChipRow({
  label,
  role,
  parentPadding = GUTTER,
  children,
}: ChipRowProps): ReactNode {
  return (
    <View role={role} aria-label={label} style={{ marginHorizontal: -parentPadding }}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: parentPadding }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
