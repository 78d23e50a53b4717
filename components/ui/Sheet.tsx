import { type ReactNode, use, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { GUTTER, SPRING, TRANSITION_DURATION_MS } from "@/lib/theme/metrics";

import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { WindowInsetsContext } from "./WindowInsetsContext";

const ENTRY_DISTANCE = 320;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  message?: string;
  /** Shown above the title, such as an avatar. */
  illustration?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, message, illustration, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = use(WindowInsetsContext);
  const translationY = useSharedValue(ENTRY_DISTANCE);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - translationY.get() / ENTRY_DISTANCE,
  }));

  useEffect(() => {
    Keyboard.dismiss();
    translationY.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [translationY]);

  const dismissGesture = usePanGesture({
    onUpdate: (event) => translationY.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      translationY.set(withSpring(0, SPRING));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
  });

  return (
    <Overlay label={title} onRequestClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          className="flex-1 bg-black/60"
          onPress={onClose}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, panelStyle]}>
          <View className="shrink rounded-t-sheet border border-b-0 border-white/[0.12] bg-sheet">
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false} className="items-center px-gutter pb-1 pt-2.5">
                <View className="mb-4 h-1 w-10 rounded-full bg-white/20" />
                {illustration ? <View className="mb-3">{illustration}</View> : null}
                <Text role="heading" variant="section" className="w-full text-center">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{
                paddingHorizontal: GUTTER,
                paddingBottom: insets.bottom + 16,
              }}
            >
              {message !== undefined && (
                <Text tone="secondary" className="text-center">
                  {message}
                </Text>
              )}
              <View className="mt-4 gap-2.5">{children}</View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: { flexShrink: 1 },
});
