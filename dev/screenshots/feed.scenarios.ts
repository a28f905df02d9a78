import type { Page } from "@playwright/test";

import { LONG_NAME, LONG_TEXT } from "./long-content";
import { defineScenario } from "./scenario";

const SIGNED_IN = { isSignedIn: true };

const longCards = (["video", "news"] as const).map((kind) => ({
  id: kind,
  kind,
  interestId: LONG_NAME,
  interestName: LONG_NAME,
  title: LONG_TEXT,
  summary: LONG_TEXT,
  url: "http://long.example/",
  source: LONG_NAME,
  imageUrl: "/missing.jpg",
  publishedAt: "2020-09-23T12:00:00Z",
  dismissed: false,
}));
const CACHED_FEED = { feed: { cache: { cards: longCards }, dismissedCardIds: [] } };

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

defineScenario("end", {
  settings: { ...SIGNED_IN, followedInterests: ["Hiking"] },
  prepare: (page) =>
    page.getByRole("button", { name: "Find more topics" }).scrollIntoViewIfNeeded(),
});

defineScenario("long-offline", {
  settings: { isOffline: true },
  stores: CACHED_FEED,
  prepare: (page) => scrollToCard(page, /^A complete.*Video/),
});

defineScenario("cached-error", {
  settings: { forcedErrorStatus: 500 },
  stores: CACHED_FEED,
  prepare: (page) => page.getByRole("button", { name: "Retry" }).scrollIntoViewIfNeeded(),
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

defineScenario("settings-loading", {
  route: { name: "FeedSettings" },
  settings: { ...SIGNED_IN, latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").waitFor(),
});

defineScenario("settings-empty", {
  route: { name: "FeedSettings" },
  settings: { ...SIGNED_IN, hasFeedSources: false },
  prepare: (page) => page.getByRole("heading", { name: "No stories yet" }).waitFor(),
});

defineScenario("settings-error", {
  route: { name: "FeedSettings" },
  settings: { ...SIGNED_IN, forcedErrorStatus: 500 },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});

defineScenario("settings-offline", {
  route: { name: "FeedSettings" },
  settings: { ...SIGNED_IN, isOffline: true },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});
