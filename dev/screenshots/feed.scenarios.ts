import type { Page } from "@playwright/test";

import { defineScenario } from "./scenario";

const SIGNED_IN = { isSignedIn: true };

async function openFirstMenu(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^More options for Why ridge walks/ }).click();
}

async function scrollToCard(page: Page, title: RegExp): Promise<void> {
  const card = page.getByRole("link", { name: title });
  while (!(await card.isVisible()))
    await page.getByTestId("feed").evaluate((list) => list.scrollBy(0, 200));
  await card.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

defineScenario("home", {
  settings: SIGNED_IN,
  prepare: (page) => page.getByRole("link").first().waitFor(),
});

defineScenario("cards", {
  settings: SIGNED_IN,
  prepare: (page) => scrollToCard(page, /^Long winter nights/),
});

defineScenario("video", {
  settings: SIGNED_IN,
  prepare: (page) => scrollToCard(page, /^Fluffy pancakes/),
});

defineScenario("anonymous", {
  prepare: (page) => scrollToCard(page, /^Monstera care/),
});

defineScenario("arabic", {
  stores: {
    settings: {
      region: "EG",
      language: "ar",
      saveHistory: true,
      appearance: "system",
      hasChosenRegion: true,
      hasChosenLanguage: true,
    },
  },
  prepare: (page) => scrollToCard(page, /^Why ridge walks/),
});

defineScenario("menu", { settings: SIGNED_IN, prepare: openFirstMenu });

defineScenario("why", {
  settings: SIGNED_IN,
  async prepare(page) {
    await openFirstMenu(page);
    await page.getByRole("button", { name: "Why this card?" }).click();
    await page.getByText("Interest level").waitFor();
  },
});

defineScenario("dismissed", {
  settings: SIGNED_IN,
  async prepare(page) {
    await openFirstMenu(page);
    await page.getByRole("button", { name: "Not interested" }).click();
    await page.getByRole("link", { name: /^Why ridge walks/ }).waitFor({ state: "detached" });
  },
});

defineScenario("picker", {
  settings: { ...SIGNED_IN, followedInterests: [] },
  async prepare(page) {
    await page.getByRole("checkbox", { name: "Hiking" }).click();
    await page.getByRole("checkbox", { name: "Music" }).click();
  },
});

defineScenario("loading", {
  settings: { latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").waitFor(),
});

defineScenario("no-sources", {
  settings: { hasFeedSources: false },
  prepare: (page) => page.getByText("No stories yet").waitFor(),
});

defineScenario("offline", {
  settings: { isOffline: true },
  prepare: (page) => page.getByText("No saved stories").waitFor(),
});

defineScenario("error", {
  settings: { forcedErrorStatus: 500 },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});

defineScenario("settings", {
  route: { name: "FeedSettings" },
  settings: { ...SIGNED_IN, followedInterests: ["Cooking", "Hiking", "Nature", "Science"] },
  prepare: (page) => page.getByRole("switch").first().waitFor(),
});

defineScenario("settings-anonymous", {
  route: { name: "FeedSettings" },
  prepare: (page) => page.getByRole("button", { name: "Sign in" }).waitFor(),
});
