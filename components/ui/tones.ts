import { use } from "react";

import { ACCENT_RAMPS } from "@/lib/theme/accents";
import { COLORS } from "@/lib/theme/colors";

import { AccentContext } from "./AccentScope";

/** The foreground colors of text and icons. */
export type Tone =
  "primary" | "secondary" | "tertiary" | "inverse" | "accent" | "success" | "warning" | "danger";

/** Only the accent tone reads the context, so a profile switch does not render all text again. */
export function useToneColor(tone: Tone): string {
  return tone === "accent" ? ACCENT_RAMPS[use(AccentContext)][300] : COLORS[tone];
}
