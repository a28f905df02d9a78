import type { Page } from "@playwright/test";

import { createFakeThread, createThreadStores } from "../fakes/threads";
import type { InitialRoute } from "../launch-options";
import { defineScenario } from "./scenario";

const DAY_MS = 24 * 60 * 60 * 1000;
const EMPTY_ROUTE: InitialRoute = { name: "AiMode" };

function createPromptRoute(prompt: string): InitialRoute {
  return { name: "AiMode", params: { prompt } };
}

function waitForButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().waitFor();
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).last().click();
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
  prepare: (page) => page.getByText("Nearest pages").waitFor(),
});

defineScenario("pending", {
  route: createPromptRoute("fix zipper"),
  settings: { latencyMs: 29_000 },
  prepare: (page) => page.getByText("Searching").waitFor(),
});

defineScenario("streaming", {
  route: createPromptRoute("fix zipper"),
  settings: { streamFault: "stall" },
  prepare: (page) => page.getByText("Move the slider").waitFor(),
});

defineScenario("failed", {
  route: createPromptRoute("fix zipper"),
  settings: { streamFault: "cut" },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineScenario("offline", {
  route: EMPTY_ROUTE,
  settings: { isOffline: true },
  prepare: (page) => page.getByText("AI Mode is back").waitFor(),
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
    await page.getByText("About 16 s left").waitFor();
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

defineScenario("threads", {
  route: { name: "AiMode", params: { threadId: "thread-0" } },
  stores: SAVED_THREADS,
  async prepare(page) {
    await pressButton(page, "Threads");
    await page.getByText("Down vs synthetic").waitFor();
  },
});

defineScenario("threads-empty", {
  route: EMPTY_ROUTE,
  async prepare(page) {
    await pressButton(page, "Threads");
    await page.getByText("No threads yet").waitFor();
  },
});

defineScenario("temporary-arabic", {
  route: createPromptRoute("How do I fix a zipper that splits?"),
  stores: {
    settings: {
      region: "US",
      language: "ar",
      saveHistory: false,
      appearance: "system",
      hasChosenRegion: true,
      hasChosenLanguage: true,
    },
  },
  prepare: (page) => waitForButton(page, "Metal vs coil zippers"),
});
