import { defineConfig } from "@playwright/test";

import { createLaunchOptions, createMetroServer } from "../playwright";

const port = process.env.RCT_METRO_PORT ?? "8081";

export default defineConfig({
  testMatch: "*.scenarios.ts",
  outputDir: "../../test-results/screenshots",
  workers: 1,
  timeout: 120_000,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: createLaunchOptions(),
    permissions: ["camera", "microphone"],
    actionTimeout: 30_000,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    hasTouch: true,
    contextOptions: { reducedMotion: "reduce" },
    viewport: { width: 390, height: 844 },
  },
  webServer: { ...createMetroServer(port), reuseExistingServer: true },
});
