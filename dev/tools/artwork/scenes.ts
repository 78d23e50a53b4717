import {
  createRandom,
  defineGradient,
  drawNoise,
  drawPine,
  drawRidge,
  drawSun,
  fillArea,
  mixColors,
  type Random,
  repeatShape,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from "./shapes";

type Palette = [zenith: string, haze: string, glow: string, shadow: string];

function drawSky([zenith, haze, glow]: Palette, horizon: number): string {
  return `${defineGradient("sky", [zenith, haze, glow])}${fillArea(glow)}
    ${fillArea("url(#sky)", 0, horizon)}${drawNoise("clouds", glow, "0.003 0.018", [20, horizon - 60], 0.7)}`;
}

function drawMountains(random: Random, palette: Palette): string {
  const [, haze, glow, shadow] = palette;
  const ridges = repeatShape(6, (layer) => {
    const color = mixColors(haze, shadow, 0.2 + layer * 0.16);
    const mist = mixColors(color, glow, 0.5 - layer * 0.1);
    const ridge = drawRidge(random, 420 + layer * 76, 190 - layer * 14, `url(#ridge${layer})`);
    return defineGradient(`ridge${layer}`, [color, mist, mist]) + ridge;
  });
  return drawSky(palette, 480) + drawSun(160 + random() * 400, 330, 26, glow) + ridges;
}

function drawSea(random: Random, palette: Palette): string {
  const [zenith, haze, glow, shadow] = palette;
  const sunX = 240 + random() * 240;
  const glitter = repeatShape(420, () => {
    const depth = random() ** 1.7;
    const x = sunX + (random() + random() - 1) * (40 + depth * 150);
    return `<ellipse cx="${x}" cy="${504 + depth * 390}" rx="${3 + random() * depth * 34}" ry="${0.5 + depth * 1.5}" opacity="${0.9 - depth * 0.7}"/>`;
  });
  return `${drawSky(palette, 500)}${drawSun(sunX, 450, 34, glow)}
    ${defineGradient("water", [haze, zenith, shadow])}${fillArea("url(#water)", 500)}
    ${drawNoise("swell", shadow, "0.012 0.16", [500, 520], 0.75)}<g fill="#fff1d6">${glitter}</g>`;
}

function drawForest(random: Random, palette: Palette): string {
  const [, haze, glow, shadow] = palette;
  const rows = repeatShape(5, (row) => {
    const baseY = 490 + row * 115;
    const trees = repeatShape(34 - row * 6, () =>
      drawPine(
        random,
        random() * SCENE_WIDTH,
        baseY + 30,
        (90 + row * 60) * (0.7 + random() * 0.6),
      ),
    );
    const fog = `<ellipse cx="360" cy="${baseY + 20}" rx="600" ry="70" fill="${haze}" opacity="${0.9 - row * 0.2}" style="filter:blur(30px)"/>`;
    return `<g fill="${mixColors(haze, shadow, 0.25 + row * 0.18)}">${trees}${fillArea("inherit", baseY)}</g>${fog}`;
  });
  return drawSky(palette, 460) + drawSun(200 + random() * 320, 250, 20, glow) + rows;
}

function drawLake(random: Random, palette: Palette): string {
  const [zenith, haze, , shadow] = palette;
  const peaks = repeatShape(3, (layer) =>
    drawRidge(
      random,
      330 + layer * 75,
      230 - layer * 80,
      mixColors(haze, shadow, 0.4 + layer * 0.24),
    ),
  );
  const trees = repeatShape(90, () =>
    drawPine(random, random() * SCENE_WIDTH, 540, 24 + random() * 44),
  );
  return `<clipPath id="shore">${fillArea("#000", 0, 540)}</clipPath>
    <g id="land" clip-path="url(#shore)">${drawSky(palette, 440)}${peaks}<g fill="${shadow}">${trees}</g></g>
    <filter id="ripple"><feTurbulence type="fractalNoise" baseFrequency="0.01 0.22"/><feDisplacementMap in="SourceGraphic" scale="14" xChannelSelector="R" yChannelSelector="G"/></filter>
    ${fillArea(shadow, 538)}<use href="#land" transform="translate(-10 1078) scale(1.03 -1)" filter="url(#ripple)"/>
    ${fillArea(zenith, 540, 360, 'opacity="0.3"')}`;
}

function drawVase(id: string, x: number, width: number, height: number, glaze: string): string {
  const [base, neck] = [720 + width * 0.3, width * 0.3];
  const top = base - height;
  const drawProfile = (sign: number): string =>
    `<path d="M${x - sign} ${top} h${sign * neck * 1.25} q${-sign * neck * 0.4} ${height * 0.1} ${-sign * neck * 0.2} ${height * 0.2} C${x + sign * width * 1.3} ${top + height * 0.36} ${x + sign * width * 1.1} ${base - height * 0.14} ${x + sign * width * 0.5} ${base - 6} Q${x + sign * 30} ${base + 4} ${x - sign} ${base + 3}z"/>`;
  const light = [0.3, 0, 0.08, 0.4, 0.62].map((shade) => mixColors(glaze, "#1a100b", shade));
  return `<ellipse cx="${x + width * 0.7}" cy="${base - 6}" rx="${width * 1.3}" ry="18" opacity="0.45" style="filter:blur(12px)"/>
    <clipPath id="${id}">${drawProfile(1)}${drawProfile(-1)}</clipPath>${defineGradient(`${id}-light`, light, true)}
    <g clip-path="url(#${id})"><rect x="${x - width}" y="${top}" width="${width * 2}" height="${height + 9}" fill="url(#${id}-light)"/>
    ${drawNoise(`${id}-rings`, "#2a1a12", "0.004 0.3", [top, height + 60], 0.16)}
    <ellipse cx="${x - width * 0.45}" cy="${top + height * 0.48}" rx="${width * 0.1}" ry="${height * 0.1}" fill="#fff" opacity="0.5" style="filter:blur(9px)"/></g>
    <ellipse cx="${x}" cy="${top}" rx="${neck * 1.2}" ry="5" fill="#20140e" stroke="${glaze}" stroke-width="3"/>`;
}

function drawCeramics(random: Random, [wall, firstGlaze, secondGlaze, table]: Palette): string {
  const windowLight = repeatShape(
    2,
    (pane) => `<rect x="${200 + pane * 190}" width="165" height="520"/>`,
  );
  return `${defineGradient("wall", [wall, mixColors(wall, "#000000", 0.3)], true)}${fillArea("url(#wall)")}
    <g fill="#fff3dd" opacity="0.3" transform="skewY(14)" style="filter:blur(9px)">${windowLight}</g>
    ${fillArea(table, 670)}${drawNoise("wood", "#1a100b", "0.004 0.2", [670, 300], 0.3)}
    ${drawVase("tall", 270 + random() * 30, 120, 380 + random() * 90, firstGlaze)}
    ${drawVase("round", 470, 135, 210 + random() * 50, secondGlaze)}`;
}

const SCENES: [draw: (random: Random, palette: Palette) => string, Palette][] = [
  [drawMountains, ["#4a4f8f", "#c98ba3", "#ffd2a1", "#191b38"]],
  [drawCeramics, ["#d9b99b", "#5f8f87", "#f1e6d2", "#8a5a3a"]],
  [drawForest, ["#8fb0ad", "#c3d6c9", "#f6f0d6", "#0c241f"]],
  [drawSea, ["#2b3f73", "#d9776a", "#ffc37a", "#0e1730"]],
  [drawCeramics, ["#7d8f86", "#e9d8bf", "#c8683f", "#b99a76"]],
  [drawLake, ["#2f6fae", "#9cc4e0", "#fdeccf", "#0d2233"]],
  [drawMountains, ["#b5573a", "#e79a56", "#ffe0a0", "#3a1612"]],
  [drawCeramics, ["#c98672", "#2f4a6e", "#e8c27a", "#e4d5c0"]],
  [drawForest, ["#5b4a85", "#d59aa6", "#ffd9b0", "#1b1230"]],
  [drawSea, ["#17698a", "#7fc6cf", "#fdf3d2", "#06303f"]],
  [drawLake, ["#30275f", "#b56a98", "#ffb88a", "#120f26"]],
  [drawMountains, ["#3d6c8f", "#93b7c6", "#eef3e6", "#0f2530"]],
];

export const SCENE_COUNT = SCENES.length;

/** Returns an SVG document. `index` selects the motif and palette, `seed` the terrain. */
export function drawScene(index: number, seed: number): string {
  const scene = SCENES[index];
  if (scene === undefined) {
    throw new RangeError(`index ${index} is not below ${SCENE_COUNT}`);
  }
  const [draw, palette] = scene;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    ${draw(createRandom(seed), palette)}${drawNoise("grain", "#000000", "0.8", [-450, 1800], 0.07)}</svg>`;
}
