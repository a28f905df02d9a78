import { defineConfig } from "@playwright/test";

import { createLaunchOptions, createMetroServer } from "../dev/playwright";
import { getDatabaseUrl } from "./database";

// The defaults differ from those of `npm run dev`, so both can run at once.
const RCT_METRO_PORT = process.env.RCT_METRO_PORT ?? "8082";
const DEV_API_PORT = process.env.DEV_API_PORT ?? "8444";
const DEV_SITES_PORT = process.env.DEV_SITES_PORT ?? "8091";
const TEST_REDIS_URL = process.env.TEST_REDIS_URL ?? "redis://127.0.0.1:6379/13";
const ports = { DEV_API_PORT, DEV_SITES_PORT };

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: "../test-results/e2e",
  globalTeardown: "./database.ts",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://localhost:${RCT_METRO_PORT}`,
    launchOptions: createLaunchOptions(),
    permissions: ["camera", "microphone"],
    actionTimeout: 60_000,
    locale: "en-US",
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
  },
  webServer: [
    {
      command: "npm run dev:server",
      cwd: "..",
      env: { ...ports, REDIS_URL: TEST_REDIS_URL, DATABASE_URL: getDatabaseUrl() },
      url: `https://127.0.0.1:${DEV_API_PORT}/healthz`,
      ignoreHTTPSErrors: true,
      gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
      timeout: 600_000,
    },
    // Reusing a Metro is safe only when the caller has chosen the ports that it forwards to.
    {
      ...createMetroServer(RCT_METRO_PORT, ports),
      reuseExistingServer: process.env.RCT_METRO_PORT !== undefined,
    },
  ],
});
