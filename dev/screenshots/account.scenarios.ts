import type { Page } from "@playwright/test";

import type { SearchEntry } from "@/api/history-api";

import { LONG_NAME } from "./long-content";
import { defineScenario } from "./scenario";

const MINUTE_MS = 60_000;

const accountHistory = (
  [
    ["fix zipper", "text", 3],
    ["rain tomorrow", "text", 10],
    ["running shoe, blue", "image", 95],
    ["Greensleeves", "hum", 1440],
    ["how long to boil an egg so that the white is set but the yolk still runs", "voice", 1500],
    ["monstera yellow leaves", "text", 4400],
  ] as const
).map(([query, inputType, ageMinutes]): SearchEntry => ({
  id: query,
  query,
  inputType,
  createdAt: new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString(),
  deviceOnly: false,
}));
const deviceEntries = accountHistory.map((entry) => ({
  ...entry,
  createdAt: Date.parse(entry.createdAt),
}));
const settings = { isSignedIn: true, accountHistory };

async function openProfile(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Profile and privacy" }).click();
  await page.getByRole("switch").waitFor();
}

defineScenario("profile", { settings, prepare: openProfile });

defineScenario("profile-anonymous", { prepare: openProfile });

defineScenario("profile-long", {
  stores: {
    session: {
      session: {
        token: "token",
        user: { id: "1", displayName: LONG_NAME, email: `${"repairs.".repeat(8)}desk@example.com` },
      },
    },
  },
  prepare: openProfile,
});

defineScenario("profile-end", {
  settings,
  async prepare(page) {
    await openProfile(page);
    await page.getByRole("button", { name: "Sign out" }).scrollIntoViewIfNeeded();
  },
});

defineScenario("delete-account", {
  settings,
  async prepare(page) {
    await openProfile(page);
    await page.getByRole("button", { name: "Delete account" }).click();
    await page.getByText("Delete your account?").waitFor();
  },
});

defineScenario("history", {
  settings,
  route: { name: "History" },
  async prepare(page) {
    await page.getByRole("button", { name: "Delete “rain tomorrow”" }).click();
    await page.getByText("Search deleted").waitFor();
  },
});

defineScenario("history-empty", {
  route: { name: "History" },
  prepare: (page) => page.getByText("No searches yet").waitFor(),
});

defineScenario("history-loading", {
  settings: { ...settings, latencyMs: 29_000 },
  route: { name: "History" },
  prepare: (page) => page.getByRole("progressbar").waitFor(),
});

defineScenario("history-error", {
  settings: { ...settings, forcedErrorStatus: 500 },
  route: { name: "History" },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});

defineScenario("history-sync-failed", {
  settings: { ...settings, forcedErrorStatus: 500 },
  stores: { history: { entries: deviceEntries } },
  route: { name: "History" },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});

defineScenario("history-offline", {
  settings: { ...settings, isOffline: true },
  stores: { history: { entries: deviceEntries } },
  route: { name: "History" },
  prepare: (page) => page.getByText("fix zipper").waitFor(),
});

defineScenario("history-paused-no-matches", {
  settings: { ...settings, accountSavesHistory: false },
  route: { name: "History" },
  prepare: (page) => page.getByRole("textbox").fill("volcano"),
});

defineScenario("delete-all", {
  settings,
  route: { name: "History" },
  prepare: (page) => page.getByRole("button", { name: "Delete all" }).click(),
});

defineScenario("recent-searches", {
  settings,
  route: { name: "Search" },
  prepare: (page) => page.getByText("Recent searches").waitFor(),
});

defineScenario("region", {
  route: { name: "RegionPicker" },
  prepare: (page) => page.getByRole("textbox").fill("uni"),
});

defineScenario("language", {
  route: { name: "LanguagePicker" },
  prepare: (page) => page.getByRole("heading", { name: "Suggested" }).waitFor(),
});

defineScenario("session-expired", {
  settings: { isSignedIn: true, forcedErrorStatus: 401 },
  prepare: (page) => page.getByText("You’ve been signed out").waitFor(),
});

defineScenario("unavailable", {
  settings: { regionBlockedFeatures: ["lens"] },
  route: { name: "Lens" },
  prepare: (page) => page.getByText("Not available in your region").waitFor(),
});

defineScenario("unconfigured", {
  settings: { unconfiguredFeatures: ["song"] },
  route: { name: "Song" },
  prepare: (page) => page.getByText("Not set up on this server").waitFor(),
});

defineScenario("first-launch-loading", {
  settings: { latencyMs: 29_000 },
  stores: { flags: { flags: null, isSignInConfigured: true } },
  route: { name: "Song" },
  prepare: (page) => page.getByRole("progressbar").waitFor(),
});

defineScenario("first-launch-offline", {
  settings: { isOffline: true },
  stores: { flags: { flags: null, isSignInConfigured: true } },
  route: { name: "Song" },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});
