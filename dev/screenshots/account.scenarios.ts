import type { Page } from "@playwright/test";

import type { SearchEntry } from "@/api/history-api";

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
const settings = { isSignedIn: true, accountHistory };

const arabicSettings = {
  region: "EG",
  language: "ar",
  saveHistory: true,
  appearance: "system",
  hasChosenRegion: true,
  hasChosenLanguage: true,
};

async function openProfile(page: Page, name = "Profile and privacy"): Promise<void> {
  await page.getByRole("button", { name }).click();
  await page.getByRole("switch").waitFor();
}

defineScenario("profile", { settings, prepare: (page) => openProfile(page) });

defineScenario("profile-anonymous", { prepare: (page) => openProfile(page) });

defineScenario("profile-arabic", {
  settings,
  stores: { settings: arabicSettings },
  prepare: (page) => openProfile(page, "الملف الشخصي والخصوصية"),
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

defineScenario("recent-searches", {
  settings,
  route: { name: "Search" },
  prepare: (page) => page.getByText("Recent searches").waitFor(),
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

defineScenario("queued", {
  settings: { isOffline: true },
  route: { name: "Results", params: { query: "weather" } },
  prepare: (page) => page.getByRole("button", { name: "Cancel search" }).waitFor(),
});

defineScenario("queued-home", {
  settings: { isOffline: true },
  route: { name: "Results", params: { query: "weather" } },
  async prepare(page) {
    await page.getByRole("button", { name: "Cancel search" }).waitFor();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByText("Waiting for a connection").waitFor();
  },
});

defineScenario("results-arabic", {
  stores: { settings: arabicSettings },
  route: { name: "Results", params: { query: "fix zipper" } },
  prepare: (page) => page.getByRole("heading", { name: "نظرة عامة" }).waitFor(),
});
