import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/e2e/findChromium";
import { REGULAR_VIEWPORT } from "./test/e2e/viewports";

const port = Number(process.env.PREVIEW_PORT ?? 5199);

export default defineConfig({
  testDir: "__tests__/e2e",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: REGULAR_VIEWPORT,
    actionTimeout: 60_000,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort`,
    port,
    reuseExistingServer: !process.env.CI,
  },
});
