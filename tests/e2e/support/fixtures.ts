import { test as base, expect, type Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { SampleOptions } from "@/dev/samples/sampleData";
import { createI18n } from "@/lib/i18n/createI18n";
import { matchLanguage } from "@/lib/i18n/languages";

/** A Wednesday morning in the tests' time zone. */
export const START_TIME = "2027-01-13T10:30:00-05:00";

export class App {
  constructor(
    readonly page: Page,
    /** Translates into the project's language, so that one test serves all of them. */
    readonly t: TFunction,
    private readonly hasExtremeValues: boolean,
  ) {}

  /** Reloads the page, which restarts the app on the same disk. */
  async launch(path = "/") {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.rollcue !== undefined);
  }

  /** Signs in a new owner at START_TIME and opens `path`. `samples: null` loads no data. */
  async launchSignedIn(path = "/", samples: SampleOptions | null = {}) {
    await this.launch();
    const profileIds = await this.page.evaluate(
      async ([startTime, options]) => {
        await window.rollcue.advanceClock((Date.parse(startTime) - Date.now()) / 60_000);
        const scope = await window.rollcue.signInTestOwner(options);
        return scope.store.getState().profiles.map((profile) => profile.id);
      },
      [START_TIME, samples && { hasExtremeValues: this.hasExtremeValues, ...samples }] as const,
    );
    await this.launch(path.replace(":profileId", profileIds[0]));
    return profileIds;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Screens beneath the current one stay in the document, so this ignores hidden text. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  async openTab(tab: "accounts" | "lists" | "queue" | "settings") {
    await this.page.locator(`a[role=tab][href="/${tab === "accounts" ? "" : tab}"]`).click();
  }

  /** Presses `buttonName` and answers the file dialog that it opens. */
  async chooseFiles(buttonName: string, files: Parameters<Page["setInputFiles"]>[1]) {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.getButton(buttonName).click();
    await (await fileChooser).setFiles(files);
  }

  advanceClock(minutes: number) {
    return this.page.evaluate((value) => window.rollcue.advanceClock(value), minutes);
  }

  /** Acts as if the owner came back from another app. */
  returnToApp() {
    return this.page.evaluate(() => window.rollcue.services.lifecycle.emitForeground());
  }
}

export const test = base.extend<{ app: App }>({
  app: async ({ page, locale }, provideFixture, testInfo) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    const { t } = createI18n(matchLanguage([locale]));

    await provideFixture(new App(page, t, testInfo.project.name === "small-screens"));

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
