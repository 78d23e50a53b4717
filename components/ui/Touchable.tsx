import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import type { HapticFeedback } from "@/lib/services/haptics";
import { useServices } from "@/lib/services/ServicesContext";

// NativeWind drops a style function on phones, so `style` accepts only objects.
export interface TouchableProps extends Omit<PressableProps, "onPress" | "style"> {
  onPress(): void;
  feedback?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a pressed state and haptic feedback. */
export function Touchable({
  onPress,
  feedback = "tap",
  className = "",
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${className}`}
      onPress={() => {
        haptics.playFeedback(feedback);
        onPress();
      }}
      {...props}
    />
  );
}
