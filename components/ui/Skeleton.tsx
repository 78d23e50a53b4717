import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/** Pulses its children, which are SkeletonBlocks in the shape of the loading content. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0.8);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 1100 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`rounded-full bg-border ${className}`} />;
}
