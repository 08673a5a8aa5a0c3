import { defineConfig } from "@playwright/test";

import {
  createLaunchOptions,
  PREVIEW_PORT,
  PREVIEW_URL,
} from "./e2e/support/browser";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    launchOptions: createLaunchOptions(),
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "*.scenes.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "benchmark", testDir: "benchmarks", testMatch: "*.bench.ts" },
  ],
  webServer: {
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT} dist/preview`,
    env: { NO_UPDATE_CHECK: "1" },
    url: PREVIEW_URL,
  },
});
