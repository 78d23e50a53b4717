import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { withOpacity } from "@/lib/theme/colors";

import { useAccent } from "./AccentScope";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type Tone, useToneColor } from "./tones";
import { Touchable } from "./Touchable";

interface Appearance {
  className: string;
  tone: Tone;
}

const APPEARANCES = {
  primary: { className: "bg-accent-400", tone: "inverse" },
  secondary: { className: "bg-white/[0.07]", tone: "primary" },
  outlined: { className: "border border-white/[0.14]", tone: "primary" },
  destructive: { className: "bg-danger/10", tone: "danger" },
  link: { className: "", tone: "accent" },
} satisfies Record<string, Appearance>;

const SIZE_CLASSES = {
  regular: "min-h-[50px] px-5 py-2",
  compact: "min-h-11 min-w-11 px-4 py-1",
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof APPEARANCES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className = "",
}: ButtonProps): ReactNode {
  const accent = useAccent();
  const appearance: Appearance = isDisabled
    ? { className: variant === "link" ? "" : "bg-raised", tone: "tertiary" }
    : APPEARANCES[variant];
  const color = useToneColor(appearance.tone);
  const hasGlow = variant === "primary" && size === "regular" && !isDisabled;
  const sizeClasses = variant === "link" ? "min-h-11 min-w-11" : SIZE_CLASSES[size];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      feedback={hasGlow ? "submit" : "tap"}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full ${sizeClasses} ${appearance.className} ${className}`}
      style={hasGlow ? { boxShadow: `0 4px 20px ${withOpacity(accent[400], 0.2)}` } : undefined}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} size={18} tone={appearance.tone} />}
      <Text
        variant={size === "regular" ? "button" : "label"}
        tone={appearance.tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
