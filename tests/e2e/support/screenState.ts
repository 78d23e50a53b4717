import { AxeBuilder } from "@axe-core/playwright";

import { type App, expect, test } from "./fixtures";
import { listLayoutDefects } from "./layoutDefects";

async function listSeriousViolations(app: App) {
  const { violations } = await new AxeBuilder({ page: app.page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Declares one screen state. `arrange` reaches it and waits until it is visible; the test then
 * writes its screenshot and checks its layout and accessibility.
 */
export function defineScreenState(name: string, arrange: (app: App) => Promise<void>) {
  test(name, async ({ app, page }, testInfo) => {
    await arrange(app);
    await page.evaluate(async () => {
      await document.fonts.ready;
      await Promise.allSettled([...document.images].map((image) => image.decode()));
    });
    await page.mouse.move(0, 0);

    const directory = testInfo.project.name === "screens" ? "screenshots" : "screenshots-small";
    await page.screenshot({
      path: `test-results/${directory}/${name}.png`,
      animations: "disabled",
    });

    expect.soft(await page.evaluate(listLayoutDefects)).toEqual([]);
    expect(await listSeriousViolations(app)).toEqual([]);
  });
}
