import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { type Tone, useToneColor } from "./tones";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Icons are decorative: the control or text beside one carries the accessible name. */
export function Icon({ name, size = 20, tone = "primary" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useToneColor(tone)} aria-hidden />;
}
