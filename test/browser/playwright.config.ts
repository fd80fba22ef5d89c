import { defineConfig } from "@playwright/test";
import { findChromiumPath } from "./support/chromium.ts";
import { PHONE_VIEWPORT } from "./support/viewports.ts";

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../../test-results",
  globalSetup: "./support/globalSetup.ts",
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    // Far from the venue's zone, so that a label in device time fails its test.
    timezoneId: "Asia/Tokyo",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
});
