import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { ACCENT_RAMPS, type AccentName } from "@/lib/theme/accents";
import { COLORS, withOpacity } from "@/lib/theme/colors";

interface AvatarProps {
  handle: string;
  /** The owner's profiles have an accent; other people are neutral. */
  accent?: AccentName;
  isFilled?: boolean;
  size?: number;
}

function getInitial(handle: string): string {
  return (/[a-z0-9]/i.exec(handle)?.[0] ?? "@").toUpperCase();
}

function getColors(accent: AccentName | undefined, isFilled: boolean): [string, string] {
  if (accent === undefined) {
    return [COLORS.pressed, COLORS.secondary];
  }
  const ramp = ACCENT_RAMPS[accent];
  return isFilled ? [ramp[400], COLORS.inverse] : [withOpacity(ramp[500], 0.18), ramp[300]];
}

export function Avatar({ handle, accent, isFilled = false, size = 44 }: AvatarProps): ReactNode {
  const [backgroundColor, color] = getColors(accent, isFilled);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Text allowFontScaling={false} style={{ color, fontSize: size * 0.42, fontWeight: "700" }}>
        {getInitial(handle)}
      </Text>
    </View>
  );
}
