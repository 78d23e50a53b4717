import { defineConfig } from "@playwright/test";

import { getDevPorts } from "./dev/ports";
import { getInboxCommand, getServerCommand } from "./dev/tools/backend";
import { getChromiumPath } from "./dev/tools/chromium";
import { getDatabaseUrl, withDatabaseName } from "./dev/tools/database";

const ports = getDevPorts(Number(process.env.PORT ?? 8181));
const baseURL = `http://127.0.0.1:${ports.app}`;
const server = getServerCommand(
  ports,
  withDatabaseName(getDatabaseUrl(), `rollcue_e2e_${process.pid}`),
  "127.0.0.1",
);

// With `npm run dev` running on PORT, tests use it instead of exporting the app again.
const reuseExistingServer = process.env.PORT !== undefined;

export default defineConfig({
  outputDir: "test-results/playwright",
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: getChromiumPath() },
  },
  projects: [
    { name: "flows", testDir: "tests/e2e/flows" },
    { name: "benchmarks", testDir: "benchmarks/ui", timeout: 600_000 },
    { name: "screens", testDir: "tests/e2e/screens" },
    {
      name: "small-screens",
      testDir: "tests/e2e/screens",
      use: { viewport: { width: 320, height: 568 }, locale: "de-DE" },
    },
  ],
  webServer: [
    { ...getInboxCommand(ports), port: ports.inbox, reuseExistingServer },
    {
      ...server,
      command: `tsx dev/tools/withTemporaryDatabase.ts ${server.command}`,
      url: `http://127.0.0.1:${ports.api}/healthz`,
      gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
      timeout: 600_000,
      reuseExistingServer,
    },
    {
      name: "app",
      command: `expo export --platform web && sirv dist --single --quiet --host 127.0.0.1 --port ${ports.app}`,
      cwd: "dev",
      url: baseURL,
      timeout: 900_000,
      reuseExistingServer,
    },
  ],
});
