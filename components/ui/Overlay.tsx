import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FullWindowOverlay } from "react-native-screens";

import { AccentScope, useAccentName } from "./AccentScope";

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Covers the whole window, including tab bars and modal routes, while its screen is focused. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const accent = useAccentName();
  // Otherwise it would cover the screen that a reminder opens.
  if (!useIsFocused()) {
    return null;
  }

  const content = (
    <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onRequestClose}>
      <AccentScope accent={accent}>{children}</AccentScope>
    </GestureHandlerRootView>
  );

  // On iOS, Modal is a view controller: while it closes, no picker or other sheet can open.
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}
