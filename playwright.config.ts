import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";

const PREVIEW_URL = "http://127.0.0.1:8137";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-angle=swiftshader", "--enable-unsafe-swiftshader", "--disable-quic"],
    },
  },
  projects: [
    { name: "tests", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e",
      testMatch: "screenshots.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench", testMatch: "app.bench.ts", timeout: 1_200_000 },
  ],
  webServer: {
    command: "npm run build:preview && npm run serve:preview",
    url: PREVIEW_URL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});
