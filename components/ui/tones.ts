import { COLORS } from "@/lib/theme/colors";

import { useAccent } from "./AccentScope";

/** The foreground colors of text and icons. */
export type Tone =
  "primary" | "secondary" | "tertiary" | "inverse" | "accent" | "success" | "warning" | "danger";

export function useToneColor(tone: Tone): string {
  const accent = useAccent();
  return tone === "accent" ? accent[300] : COLORS[tone];
}
