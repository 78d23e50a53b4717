import type { ReactNode } from "react";
import { View } from "react-native";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-pressed"
    >
      <View className="h-2 rounded-full bg-accent-400" style={{ width: `${percent}%` }} />
    </View>
  );
}
