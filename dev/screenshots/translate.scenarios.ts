import type { Page } from "@playwright/test";

import type { FakeSettings } from "../fakes/controls";
import { pressButton, waitForButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

function defineCameraScenario(
  name: string,
  settings: Partial<FakeSettings>,
  prepare: (page: Page) => Promise<unknown>,
): void {
  defineScenario(name, {
    route: { name: "Lens", params: { mode: "translate" } },
    settings: { cameraScene: "menu", ...settings },
    prepare,
  });
}

function defineResultScenario(
  name: string,
  settings: Partial<FakeSettings>,
  prepare: (page: Page) => Promise<unknown>,
): void {
  defineCameraScenario(name, settings, async (page) => {
    await pressButton(page, "Take photo");
    await page.getByRole("tab", { name: "Translation" }).waitFor();
    await prepare(page);
  });
}

defineCameraScenario("live", {}, (page) => waitForText(page, "Dish of the day"));

defineCameraScenario("live-unknown-language", { translationResult: "source_unknown" }, (page) =>
  waitForText(page, "Which language is this?"),
);

defineCameraScenario("live-front-camera", {}, async (page) => {
  await pressButton(page, "Switch camera");
  await waitForText(page, "Dish of the day");
});

defineCameraScenario("live-offline", { isOffline: true }, (page) =>
  waitForText(page, "Translation needs a connection"),
);

defineResultScenario("result", {}, (page) => waitForText(page, "Listen"));

defineResultScenario("loading", { latencyMs: 25_000 }, (page) =>
  page.getByLabel("Loading").last().waitFor(),
);

defineResultScenario("error", { forcedErrorStatus: 500 }, (page) => waitForButton(page, "Retry"));

defineResultScenario("no-text", { cameraScene: "plant" }, (page) =>
  waitForText(page, "No text found"),
);

defineResultScenario("unknown-language", { translationResult: "source_unknown" }, (page) =>
  waitForText(page, "Choose language"),
);

defineResultScenario("picker", {}, async (page) => {
  await pressButton(page, "Translate to");
  await page.getByRole("radio", { name: "Spanish" }).click();
  await waitForText(page, "Listen");
  await pressButton(page, "Translate to");
  await waitForText(page, "Recent");
});

defineResultScenario("partial", {}, async (page) => {
  await pressButton(page, "Translate to");
  await page.getByRole("radio", { name: "German" }).click();
  await waitForText(page, "Some lines");
});

defineResultScenario("correction", {}, async (page) => {
  await pressButton(page, "Correct the text");
  await page.getByRole("textbox", { name: "Text to translate" }).waitFor();
});
