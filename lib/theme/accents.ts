export interface AccentRamp {
  /** Links and text on dark surfaces. */
  300: string;
  /** Buttons, icons and focus. */
  400: string;
  /** Switches and translucent tints. */
  500: string;
}

/** In the order in which new profiles receive them; neighbours differ strongly in hue. */
export const ACCENT_NAMES = [
  "violet",
  "sky",
  "orange",
  "emerald",
  "pink",
  "amber",
  "indigo",
  "lime",
  "rose",
  "teal",
] as const;

export type AccentName = (typeof ACCENT_NAMES)[number];

export const DEFAULT_ACCENT: AccentName = "violet";

/** Steps of Tailwind's color ramps. */
export const ACCENT_RAMPS: Record<AccentName, AccentRamp> = {
  violet: { 300: "#C4B5FD", 400: "#A78BFA", 500: "#8B5CF6" },
  sky: { 300: "#7DD3FC", 400: "#38BDF8", 500: "#0EA5E9" },
  orange: { 300: "#FDBA74", 400: "#FB923C", 500: "#F97316" },
  emerald: { 300: "#6EE7B7", 400: "#34D399", 500: "#10B981" },
  pink: { 300: "#F9A8D4", 400: "#F472B6", 500: "#EC4899" },
  amber: { 300: "#FCD34D", 400: "#FBBF24", 500: "#F59E0B" },
  indigo: { 300: "#A5B4FC", 400: "#818CF8", 500: "#6366F1" },
  lime: { 300: "#BEF264", 400: "#A3E635", 500: "#84CC16" },
  rose: { 300: "#FDA4AF", 400: "#FB7185", 500: "#F43F5E" },
  teal: { 300: "#5EEAD4", 400: "#2DD4BF", 500: "#14B8A6" },
};
