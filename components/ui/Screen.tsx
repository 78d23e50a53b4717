import { LinearGradient } from "expo-linear-gradient";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLORS } from "@/lib/theme/colors";

/**
 * The height that the tab bar or the home indicator covers. Inside iOS's native tabs, the safe
 * area inset already includes the tab bar.
 */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) ?? insets.bottom;
}

export interface ScreenProps {
  /** Set for a route with the modal presentation, which iOS places below the status bar. */
  isModal?: boolean;
  children: ReactNode;
}

/** The background and the top safe area. Scrolling children add `useBottomInset` themselves. */
export function Screen({ isModal = false, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingTop = isModal && Platform.OS === "ios" ? 0 : insets.top;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      <LinearGradient
        colors={[COLORS.backgroundTop, COLORS.background, COLORS.backgroundBottom]}
        locations={[0, 0.46, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
