import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver speak `message`. iOS has no live regions; elsewhere `aria-live` does this. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS === "ios" && message !== null) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
