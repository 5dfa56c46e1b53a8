import { availableParallelism } from "node:os";

import { defineConfig } from "@playwright/test";

import { PHONE } from "./test/browser/support/app";
import { installedChromium } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  tsconfig: "tsconfig.json",
  globalSetup: "./test/browser/support/global-setup.ts",
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: process.env.HOURFERN_URL,
    viewport: PHONE,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    serviceWorkers: "block",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: installedChromium(),
  },
});
