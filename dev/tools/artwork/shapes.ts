export const SCENE_WIDTH = 720;
export const SCENE_HEIGHT = 900;

/** Returns numbers from 0 to 1. */
export type Random = () => number;

/** A Lehmer generator, so that the same seed always draws the same picture. */
export function createRandom(seed: number): Random {
  let state = seed * 7919 + 104_729;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

export function mixColors(from: string, to: string, fraction: number): string {
  return `color-mix(in oklab, ${from}, ${to} ${Math.round(fraction * 100)}%)`;
}

export function defineGradient(id: string, colors: string[], isHorizontal = false): string {
  const stops = repeatShape(
    colors.length,
    (index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  );
  const direction = isHorizontal ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${direction}>${stops}</linearGradient>`;
}

export function fillArea(fill: string, top = 0, height = SCENE_HEIGHT - top, extra = ""): string {
  return `<rect y="${top}" width="${SCENE_WIDTH}" height="${height}" fill="${fill}" ${extra}/>`;
}

export function drawSun(x: number, y: number, radius: number, color: string): string {
  const drawDisc = (scale: number, blur: number, fill: string): string =>
    `<circle cx="${x}" cy="${y}" r="${radius * scale}" fill="${fill}" style="filter:blur(${blur}px)"/>`;
  return drawDisc(3.5, 70, color) + drawDisc(1.4, 18, "#fff4dc") + drawDisc(1, 2, "#fffdf5");
}

/** Fills `top` to `top + height` with noise in `color`; `frequency` stretches it into streaks. */
export function drawNoise(
  id: string,
  color: string,
  frequency: string,
  [top, height]: [number, number],
  opacity: number,
): string {
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${top + height}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  3.6 0 0 0 -1.7"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>${defineGradient(`${id}-fade`, [`${color}00`, color, color, `${color}00`])}
    ${fillArea(`url(#${id}-fade)`, top, height, `filter="url(#${id})" opacity="${opacity}"`)}`;
}

/** A ridge line from midpoint displacement, filled down to the bottom edge. */
export function drawRidge(
  random: Random,
  baseline: number,
  amplitude: number,
  fill: string,
  roughness = 0.54,
): string {
  const displace = (range: number): number => (random() - 0.5) * range;
  let heights = [0, 1, 2].map(() => baseline + displace(amplitude));
  for (let level = 0; level < 7; level += 1) {
    const range = amplitude * roughness ** level;
    heights = heights.flatMap((height, index, all) => {
      const next = all[index + 1];
      return next === undefined ? [height] : [height, (height + next) / 2 + displace(range)];
    });
  }
  const points = heights.map((y, index) => `${(index * SCENE_WIDTH) / (heights.length - 1)},${y}`);
  return `<polygon points="0,${SCENE_HEIGHT} ${points.join(" ")} ${SCENE_WIDTH},${SCENE_HEIGHT}" fill="${fill}"/>`;
}

export function drawPine(random: Random, x: number, baseY: number, height: number): string {
  const tierCount = 22;
  const drawSide = (sign: number): string[] =>
    Array.from({ length: tierCount }, (_, tier) => {
      const y = baseY - height + (height * (tier + 1)) / tierCount;
      const reach = ((height * 0.2 * (tier + 1)) / tierCount) * (0.6 + random() * 0.6);
      return [`${x + sign * reach},${y + height * 0.02}`, `${x + sign * reach * 0.3},${y}`];
    }).flat();
  return `<polygon points="${x},${baseY - height} ${[...drawSide(1), ...drawSide(-1).reverse()].join(" ")}"/>`;
}
