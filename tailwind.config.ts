// @ts-expect-error The preset's declaration file is empty.
import nativewindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";

import { COLORS } from "./lib/theme/colors";
import { GUTTER } from "./lib/theme/metrics";

export default {
  darkMode: "class",
  content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.tsx"] },
  presets: [nativewindPreset],
  theme: {
    colors: {
      ...COLORS,
      transparent: "transparent",
      // AccentScope sets these variables.
      accent: {
        300: "rgb(var(--accent-300) / <alpha-value>)",
        400: "rgb(var(--accent-400) / <alpha-value>)",
        500: "rgb(var(--accent-500) / <alpha-value>)",
      },
    },
    extend: {
      spacing: { gutter: `${GUTTER}px` },
      borderRadius: { thumbnail: "10px", field: "14px", card: "16px", sheet: "28px" },
    },
  },
} satisfies Config;
