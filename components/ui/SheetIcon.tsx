import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";

interface SheetIconProps {
  name: IconName;
  tone?: "accent" | "danger";
}

/** The illustration of a sheet that has no photo or avatar to show. */
export function SheetIcon({ name, tone = "accent" }: SheetIconProps): ReactNode {
  return (
    <View
      className={`size-14 items-center justify-center rounded-full ${tone === "danger" ? "bg-danger/10" : "bg-accent-500/10"}`}
    >
      <Icon name={name} size={26} tone={tone} />
    </View>
  );
}
