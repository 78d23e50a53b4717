import { ACCENT_RAMPS } from "@/lib/theme/accents";
import { COLORS } from "@/lib/theme/colors";

import { defineGradient, repeatShape } from "./shapes";

interface LogoOptions {
  /** 1 fills an iOS icon. Android's adaptive mask needs about 0.7. */
  scale: number;
  hasBackground?: boolean;
  isMonochrome?: boolean;
}

/** An "r" whose stem is a strip of film and whose terminal is a cue light. */
export function drawLogo({ scale, hasBackground, isMonochrome }: LogoOptions): string {
  const { violet, amber } = ACCENT_RAMPS;
  const perforations = repeatShape(
    3,
    (index) =>
      `M346 ${478 + index * 92}h40a14 14 0 0 1 14 14v28a14 14 0 0 1 -14 14h-40a14 14 0 0 1 -14 -14v-28a14 14 0 0 1 14 -14z`,
  );
  const stem =
    "M270 740V500A252 252 0 0 1 522 248h24a150 150 0 0 0 0 192h-24a60 60 0 0 0 -60 60V740a36 36 0 0 1 -36 36H306a36 36 0 0 1 -36 -36z";
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    ${defineGradient("ground", ["#221B45", COLORS.background])}${defineGradient("film", [violet[300], violet[500]])}
    ${hasBackground ? '<rect width="1024" height="1024" fill="url(#ground)"/>' : ""}
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <path fill-rule="evenodd" d="${stem}${perforations}" fill="${isMonochrome ? COLORS.white : "url(#film)"}"/>
      <circle cx="662" cy="344" r="104" fill="${isMonochrome ? COLORS.white : amber[400]}"/>
    </g></svg>`;
}
