/** Every color except the accents. Tailwind's classes use the same names. */
export const COLORS = {
  background: "#0D0F14",
  backgroundTop: "#10141B",
  backgroundBottom: "#090B10",
  card: "#161A22",
  raised: "#1C2028",
  pressed: "#252930",
  border: "#2A2E38",
  sheet: "#14171F",
  primary: "#F1F3F7",
  secondary: "#ABB4C5",
  tertiary: "#8993A6",
  inverse: "#0D0F14",
  success: "#22C55E",
  warning: "#F59E0B",
  danger: "#F87171",
  white: "#FFFFFF",
  black: "#000000",
} as const;

/** `color` has the form #RRGGBB. */
export function parseColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function withOpacity(color: string, opacity: number): string {
  return `rgba(${parseColorChannels(color).join(", ")}, ${opacity})`;
}
