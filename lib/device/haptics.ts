import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

import { reportError } from "@/lib/errors/reportError";
import type { HapticFeedback, Haptics } from "@/lib/services/haptics";

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  submit: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback: (feedback) => void PLAYERS[feedback]().catch(reportError),
};
