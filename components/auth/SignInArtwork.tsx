import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { COLORS, withOpacity } from "@/lib/theme/colors";
import { GUTTER } from "@/lib/theme/metrics";

const ROW_IMAGES: number[] = [
  require("@/assets/sign-in-row-1.jpg"),
  require("@/assets/sign-in-row-2.jpg"),
  require("@/assets/sign-in-row-3.jpg"),
];
const ROW_SIZE = { width: 456, height: 130 };
const LOOP_DURATION_MS = 60_000;
/** Offsets neighbouring rows by about half a tile. */
const ROW_STAGGER = 57;

function TileRow({ source, rowIndex }: { source: number; rowIndex: number }): ReactNode {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => {
    const fraction = rowIndex % 2 === 0 ? progress.get() : 1 - progress.get();
    return { transform: [{ translateX: -fraction * ROW_SIZE.width - rowIndex * ROW_STAGGER }] };
  });

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: LOOP_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [progress]);

  return (
    <Animated.View style={[{ flexDirection: "row" }, style]}>
      {[0, 1, 2].map((copyIndex) => (
        <Image key={copyIndex} source={source} alt="" style={ROW_SIZE} />
      ))}
    </Animated.View>
  );
}

/** Rows of drifting photos that fill the space above the form and fade into the background. */
export function SignInArtwork(): ReactNode {
  return (
    <View aria-hidden className="min-h-16 grow" style={{ marginHorizontal: -GUTTER }}>
      <View className="absolute inset-x-0 -bottom-12 top-0 gap-2.5 overflow-hidden bg-background">
        {[...ROW_IMAGES, ...ROW_IMAGES].map((source, rowIndex) => (
          <TileRow key={rowIndex} source={source} rowIndex={rowIndex} />
        ))}
        <LinearGradient
          colors={[
            withOpacity(COLORS.background, 0.15),
            withOpacity(COLORS.background, 0.45),
            COLORS.background,
          ]}
          locations={[0, 0.55, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}
