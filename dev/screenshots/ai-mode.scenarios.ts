import type { Page } from "@playwright/test";

import { FAKE_USER } from "../fakes/account-api";
import { createFakeThread, createThreadStores } from "../fakes/threads";
import type { InitialRoute } from "../launch-options";
import { pressButton, waitForButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

const DAY_MS = 24 * 60 * 60 * 1000;
const EMPTY_ROUTE: InitialRoute = { name: "AiMode" };

function createPromptRoute(prompt: string): InitialRoute {
  return { name: "AiMode", params: { prompt } };
}

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox").fill(text);
  await pressButton(page, "Send");
}

const SAVED_THREADS = createThreadStores(
  [
    "How long should I boil an egg?",
    "Plan a weekend hiking trip with one long day and a short walk on Sunday",
    "Down vs synthetic sleeping bags",
  ].map((question, index) =>
    createFakeThread(
      `thread-${index}`,
      [[question, { text: "An earlier answer.", links: [] }]],
      Date.now() - index * 3 * DAY_MS,
    ),
  ),
);

defineScenario("empty", {
  route: EMPTY_ROUTE,
  prepare: (page) => waitForButton(page, "Metal vs coil zippers"),
});

defineScenario("follow-up", {
  route: { name: "Results", params: { query: "fix zipper" } },
  async prepare(page) {
    await pressButton(page, "Ask follow-up");
    await sendMessage(page, "what tools?");
    await waitForButton(page, "What if teeth are missing?");
  },
});

defineScenario("steps", {
  route: createPromptRoute("How do I fix a zipper that splits?"),
  prepare: (page) => waitForButton(page, "Regenerate"),
});

defineScenario("comparison", {
  route: createPromptRoute("Metal vs coil zippers"),
  prepare: (page) => waitForButton(page, "Continue"),
});

defineScenario("no-answer", {
  route: createPromptRoute("Who won the 1966 World Cup?"),
  prepare: (page) => waitForText(page, "Nearest pages"),
});

defineScenario("pending", {
  route: createPromptRoute("fix zipper"),
  settings: { latencyMs: 29_000 },
  prepare: (page) => waitForText(page, "Searching"),
});

defineScenario("streaming", {
  route: createPromptRoute("fix zipper"),
  settings: { streamFault: "stall" },
  prepare: (page) => waitForText(page, "Move the slider"),
});

defineScenario("failed", {
  route: createPromptRoute("fix zipper"),
  settings: { streamFault: "cut" },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineScenario("offline", {
  route: EMPTY_ROUTE,
  settings: { isOffline: true },
  prepare: (page) => waitForText(page, "AI Mode is back"),
});

defineScenario("photo-draft", {
  route: EMPTY_ROUTE,
  async prepare(page) {
    const chooser = page.waitForEvent("filechooser");
    await pressButton(page, "Attach a photo");
    await (await chooser).setFiles(`${__dirname}/../sites/images/zipper.jpg`);
    await waitForButton(page, "Remove photo");
    await sendMessage(page, "What is this?");
    await waitForButton(page, "Regenerate");
    const secondChooser = page.waitForEvent("filechooser");
    await pressButton(page, "Attach a photo");
    await (await secondChooser).setFiles(`${__dirname}/../sites/images/tent.jpg`);
    await pressButton(page, "Create image");
    await page.getByRole("textbox").fill("Make it a snowy night with the northern lights above");
  },
});

defineScenario("image-progress", {
  route: EMPTY_ROUTE,
  settings: { streamFault: "stall" },
  async prepare(page) {
    await pressButton(page, "Create image");
    await sendMessage(page, "A lighthouse at dusk");
    await waitForText(page, "About 16 s left");
  },
});

defineScenario("image", {
  route: EMPTY_ROUTE,
  async prepare(page) {
    await pressButton(page, "Create image");
    await sendMessage(page, "A lighthouse at dusk");
    await waitForButton(page, "Save");
  },
});

defineScenario("citation", {
  route: createPromptRoute("How long should I boil an egg?"),
  async prepare(page) {
    await waitForButton(page, "Regenerate");
    await pressButton(page, "Source 1");
  },
});

defineScenario("long-draft", {
  route: EMPTY_ROUTE,
  prepare: (page) => page.getByRole("textbox").fill("Plan a weekend hiking trip. ".repeat(75)),
});

defineScenario("long-thread", {
  route: { name: "AiMode", params: { threadId: "long" } },
  stores: createThreadStores([
    createFakeThread(
      "long",
      Array.from({ length: 100 }, (_, index) => [
        `How long for egg ${index + 1}?`,
        { text: "Boil it for **6 minutes** for a runny yolk, and 10 for a firm one.", links: [] },
      ]),
    ),
  ]),
  async prepare(page) {
    await waitForButton(page, "Regenerate");
    await page.getByRole("button", { name: "Show earlier messages" }).hover();
    await waitForButton(page, "Jump to latest");
  },
});

defineScenario("region", {
  route: EMPTY_ROUTE,
  settings: { regionBlockedFeatures: ["ai_mode"] },
  prepare: (page) => waitForText(page, "Not available in your region"),
});

/** A thread that only the account stores, so that opening it needs the server. */
const REMOTE_THREAD = {
  route: { name: "AiMode", params: { threadId: "remote" } },
  stores: createThreadStores([
    { id: "remote", userId: FAKE_USER.id, title: "fix zipper", updatedAt: 0, messages: [] },
  ]),
} as const;

defineScenario("thread-loading", {
  ...REMOTE_THREAD,
  settings: { isSignedIn: true, latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").last().waitFor(),
});

defineScenario("thread-error", {
  ...REMOTE_THREAD,
  settings: { isSignedIn: true, forcedErrorStatus: 500 },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineScenario("threads-deletion", {
  route: EMPTY_ROUTE,
  stores: SAVED_THREADS,
  async prepare(page) {
    await pressButton(page, "Threads");
    await pressButton(page, "Delete Plan a weekend");
    await waitForText(page, "Delete this thread?");
  },
});

defineScenario("threads", {
  route: { name: "AiMode", params: { threadId: "thread-0" } },
  stores: SAVED_THREADS,
  async prepare(page) {
    await pressButton(page, "Threads");
    await waitForText(page, "Down vs synthetic");
  },
});

defineScenario("threads-empty", {
  route: EMPTY_ROUTE,
  async prepare(page) {
    await pressButton(page, "Threads");
    await waitForText(page, "No threads yet");
  },
});

defineScenario("temporary", {
  route: createPromptRoute("How do I fix a zipper that splits?"),
  stores: {
    settings: {
      region: "US",
      language: "en",
      saveHistory: false,
      appearance: "system",
      hasChosenRegion: true,
      hasChosenLanguage: true,
    },
  },
  prepare: (page) => waitForButton(page, "Metal vs coil zippers"),
});
