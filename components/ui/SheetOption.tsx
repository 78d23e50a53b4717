import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SheetOptionProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** "radio" and "checkbox" show and announce `isSelected`. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

const SELECTION_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

export function SheetOption({
  label,
  description,
  icon,
  role = "button",
  isSelected = false,
  isDestructive = false,
  onPress,
}: SheetOptionProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      feedback={role === "button" ? "tap" : "selection"}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3.5 px-1 py-1"
    >
      {icon && <Icon name={icon} size={22} tone={isDestructive ? "danger" : "secondary"} />}
      <View className="flex-1">
        <Text variant="row" tone={isDestructive ? "danger" : "primary"}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="detail" tone="tertiary">
            {description}
          </Text>
        )}
      </View>
      {role !== "button" && (
        <Icon
          name={SELECTION_ICONS[role][isSelected ? "selected" : "unselected"]}
          size={22}
          tone={isSelected ? "accent" : "tertiary"}
        />
      )}
    </Touchable>
  );
}
