import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type Tone, useToneColor } from "./tones";

const TYPE_SCALE = StyleSheet.create({
  display: { fontSize: 44, lineHeight: 50, fontWeight: "900", letterSpacing: -1.4 },
  total: { fontSize: 42, lineHeight: 48, fontWeight: "800", letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.6 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: -0.3 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: "700" },
  row: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  detail: { fontSize: 13, lineHeight: 18 },
  footnote: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
});

type TextVariant = keyof typeof TYPE_SCALE;

/** Headlines are large already; scaling them fully would push the content off the screen. */
const HEADLINE_VARIANTS: TextVariant[] = ["display", "total", "title"];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives all digits the same width. */
  isNumeric?: boolean;
}

/** `variant` and `tone` set type and color; use `className` for layout only. */
export function Text({
  variant = "body",
  tone = "primary",
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={HEADLINE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        TYPE_SCALE[variant],
        { color },
        isNumeric && { fontVariant: ["tabular-nums"] },
        style,
      ]}
      {...props}
    />
  );
}
