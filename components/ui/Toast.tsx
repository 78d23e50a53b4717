import { createContext, type ReactNode, use, useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { GUTTER, TRANSITION_DURATION_MS } from "@/lib/theme/metrics";

import type { LabeledAction } from "./Banner";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";

const CONFIRMATION_DURATION_MS = 3000;
/** For a toast that the owner must read or act on. */
const EXTENDED_DURATION_MS = 7000;
/** Clears the tab bar and the footer of a ScrollScreen. */
const BOTTOM_OFFSET = 84;

interface ToastContent {
  message: string;
  isError?: boolean;
  action?: LabeledAction;
}

const ToastContext = createContext<(toast: ToastContent) => void>(() => {
  throw new Error("showToast was called outside a ToastProvider");
});

/** Returns the function that shows a toast, replacing the visible one. */
export function useShowToast(): (toast: ToastContent) => void {
  return use(ToastContext);
}

function Toast({ toast, onDismiss }: { toast: ToastContent; onDismiss(): void }): ReactNode {
  const insets = useSafeAreaInsets();
  const { message, isError, action } = toast;
  useAnnouncement(message);

  const content = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(TRANSITION_DURATION_MS)}>
        <View
          role={isError ? "alert" : "status"}
          className="min-h-[52px] flex-row items-center gap-2.5 rounded-card border border-white/[0.14] bg-pressed px-4"
        >
          <Icon
            name={isError ? "alert-circle" : "checkmark-circle"}
            tone={isError ? "danger" : "success"}
          />
          <Text variant="detail" className="min-w-0 flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="min-h-11 min-w-11 items-end justify-center"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            >
              <Text variant="label">{action.label}</Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );

  // On iOS, modal routes cover the root view.
  return Platform.OS === "ios" ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const duration =
      toast.isError || toast.action ? EXTENDED_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: GUTTER, right: GUTTER },
});
