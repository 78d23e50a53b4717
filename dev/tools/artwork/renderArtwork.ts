// Draws the icons, the sign-in artwork and the sample photos, and writes them into the repository.
import { chromium, type Page } from "@playwright/test";

import { COLORS } from "@/lib/theme/colors";

import { getChromiumPath } from "../chromium";
import { drawLogo } from "./logo";
import { drawScene, SCENE_COUNT } from "./scenes";
import { repeatShape, SCENE_HEIGHT, SCENE_WIDTH } from "./shapes";

async function renderImage(
  page: Page,
  path: string,
  [width, height]: [number, number],
  html: string,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.setContent(`<body style="margin:0;overflow:hidden">${html}</body>`);
  const isTransparent = path.endsWith(".png") && !html.includes("url(#ground)");
  await page.screenshot({
    path,
    omitBackground: isTransparent,
    quality: path.endsWith(".jpg") ? 80 : undefined,
  });
}

/** One row of photo tiles, with a gap after each so that the row repeats seamlessly. */
function drawTileRow(rowIndex: number): string {
  const tiles = repeatShape(4, (column) => {
    const index = rowIndex * 4 + column;
    const source = `data:image/svg+xml,${encodeURIComponent(drawScene(index, 100 + index))}`;
    return `<img src="${source}" width="312" height="390" style="border-radius:36px;margin-right:30px">`;
  });
  return `<div style="display:flex;background:${COLORS.background}">${tiles}</div>`;
}

async function renderArtwork(): Promise<void> {
  const browser = await chromium.launch({ executablePath: getChromiumPath() });
  const page = await browser.newPage();
  const logos: [name: string, size: number, svg: string][] = [
    ["icon", 1024, drawLogo({ scale: 1.1, hasBackground: true })],
    ["adaptive-icon", 1024, drawLogo({ scale: 0.8 })],
    ["monochrome-icon", 1024, drawLogo({ scale: 0.8, isMonochrome: true })],
    ["notification-icon", 96, drawLogo({ scale: 1.7, isMonochrome: true })],
    ["splash-icon", 1024, drawLogo({ scale: 1.2 })],
  ];
  for (const [name, size, svg] of logos) {
    await renderImage(page, `assets/${name}.png`, [size, size], svg);
  }
  for (let rowIndex = 0; rowIndex < 3; rowIndex += 1) {
    const path = `assets/sign-in-row-${rowIndex + 1}.jpg`;
    await renderImage(page, path, [1368, 390], drawTileRow(rowIndex));
  }
  for (let index = 0; index < SCENE_COUNT; index += 1) {
    const path = `dev/samples/photos/${String(index + 1).padStart(2, "0")}.jpg`;
    await renderImage(page, path, [SCENE_WIDTH, SCENE_HEIGHT], drawScene(index, index + 1));
  }
  await browser.close();
}

void renderArtwork();
