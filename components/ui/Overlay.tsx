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

/** Covers the whole window, including tab bars and modal routes, for as long as it is mounted. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const content = (
    <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onRequestClose}>
      <AccentScope accent={useAccentName()}>{children}</AccentScope>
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
