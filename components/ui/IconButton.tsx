import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { useServices } from "@/lib/services/ServicesContext";

import { GlassSurface } from "./GlassSurface";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const BUTTON_CLASSES = "size-11 items-center justify-center rounded-full";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Glass is for headers, which float above the content; plain is for rows. */
  variant?: "glass" | "primary" | "plain";
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "glass",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { haptics } = useServices();

  if (variant === "glass") {
    // Glass stops rendering under a translucent ancestor, so only the icon fades when pressed.
    return (
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        className={`group ${BUTTON_CLASSES}`}
        onPress={() => {
          haptics.playFeedback("tap");
          onPress();
        }}
      >
        <GlassSurface borderRadius={22} />
        <View className="group-active:opacity-50">
          <Icon name={icon} tone={isDisabled ? "tertiary" : "primary"} />
        </View>
      </Pressable>
    );
  }

  const isPrimary = variant === "primary";
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`${BUTTON_CLASSES} ${isPrimary ? "bg-accent-400" : ""} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={isPrimary ? 24 : 20} tone={isPrimary ? "inverse" : "secondary"} />
    </Touchable>
  );
}
