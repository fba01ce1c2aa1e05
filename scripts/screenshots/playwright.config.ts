import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  timeout: 600_000,
  // The 12-hour clock is the wider format.
  use: { ...baseConfig.use, locale: "en-US" },
});
