import type { ReactNode } from "react";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress(): void;
  /** "radio" and "checkbox" announce `isSelected`. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  leading,
  accessibilityLabel,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      feedback="selection"
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-3.5 ${isSelected ? "border-accent-400 bg-accent-500/15" : "border-border bg-card"}`}
    >
      {leading}
      <Text
        variant="label"
        tone={isSelected ? "accent" : "secondary"}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </Touchable>
  );
}
