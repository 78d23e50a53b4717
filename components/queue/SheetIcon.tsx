import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";

/** The illustration of a sheet that has no photo or avatar to show. */
export function SheetIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View className="size-14 items-center justify-center rounded-full bg-accent-500/15">
      <Icon name={name} size={28} tone="accent" />
    </View>
  );
}
