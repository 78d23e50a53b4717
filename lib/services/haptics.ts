export type HapticFeedback = "tap" | "submit" | "selection" | "success" | "error";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
