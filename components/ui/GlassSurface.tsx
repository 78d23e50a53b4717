import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fills its parent with Liquid Glass, or with a tint where the system has none. */
export function GlassSurface({ borderRadius }: { borderRadius: number }): ReactNode {
  const style = [StyleSheet.absoluteFill, { borderRadius }];
  // Some iOS 26 builds report Liquid Glass but lack its API.
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme="dark" isInteractive style={style} />;
  }
  return <View className="border border-white/[0.12] bg-white/[0.07]" style={style} />;
}
