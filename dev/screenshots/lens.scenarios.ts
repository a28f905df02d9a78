import type { Page } from "@playwright/test";

import type { LensMode } from "@/navigation/routes";

import type { FakeSettings } from "../fakes/controls";
import { pressButton, waitForButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

interface ResultsScenario {
  mode?: LensMode;
  words?: string;
  settings?: Partial<FakeSettings>;
  prepare: (page: Page) => Promise<unknown>;
}

function defineResultsScenario(
  name: string,
  { mode, words, settings, prepare }: ResultsScenario,
): void {
  defineScenario(name, {
    route: { name: "Lens", params: { mode } },
    settings: { cameraScene: "shoe", ...settings },
    async prepare(page) {
      if (words) await page.getByRole("textbox", { name: "Add words" }).fill(words);
      await pressButton(page, "Take photo");
      await prepare(page);
    },
  });
}

defineScenario("camera", {
  route: { name: "Lens", params: { mode: "identify" } },
  settings: { cameraScene: "plant" },
  prepare: (page) => page.getByRole("button", { name: "Take photo", disabled: false }).waitFor(),
});

defineScenario("denied", {
  route: { name: "Lens" },
  settings: { isCameraDenied: true },
  prepare: (page) => waitForButton(page, "Open settings"),
});

defineScenario("camera-busy", {
  route: { name: "Lens", params: { mode: "homework" } },
  settings: { cameraScene: "shoe", isCameraBusy: true },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineResultsScenario("visual", { prepare: (page) => waitForText(page, "Running shoe ·") });

defineResultsScenario("shopping", {
  words: "blue",
  prepare: (page) => waitForText(page, "$64"),
});

defineResultsScenario("sources", {
  async prepare(page) {
    await page.getByRole("tab", { name: "Source pages" }).click();
    await waitForText(page, "Oldest");
  },
});

defineResultsScenario("task", {
  words: "how to clean",
  prepare: (page) => waitForText(page, "Overview"),
});

defineResultsScenario("identify", {
  mode: "identify",
  settings: { cameraScene: "bird" },
  prepare: (page) => waitForText(page, "Erithacus rubecula"),
});

defineResultsScenario("identify-unsure", {
  mode: "identify",
  settings: { cameraScene: "plant" },
  prepare: (page) => waitForText(page, "Not sure"),
});

defineResultsScenario("qr", {
  settings: { lensResult: "qr" },
  prepare: (page) => waitForText(page, "QR code"),
});

defineResultsScenario("barcode", {
  mode: "shop",
  settings: { lensResult: "barcode" },
  prepare: (page) => waitForText(page, "Same barcode"),
});

defineResultsScenario("empty", {
  settings: { lensResult: "empty" },
  prepare: (page) => waitForText(page, "No similar images"),
});

defineResultsScenario("loading", {
  settings: { latencyMs: 20_000 },
  prepare: (page) => page.getByRole("progressbar", { name: "Loading" }).first().waitFor(),
});

defineResultsScenario("offline", {
  settings: { isOffline: true },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineResultsScenario("crop", {
  settings: { cameraScene: "bird" },
  async prepare(page) {
    await pressButton(page, "Search part of the photo");
    await page.getByRole("button", { name: "Search this area" }).hover();
  },
});

defineResultsScenario("transform", {
  settings: { cameraScene: "bird" },
  async prepare(page) {
    await pressButton(page, "Transform photo");
    await page.getByRole("checkbox", { name: "Enhance" }).click();
    await page.getByRole("button", { name: "Share or save", disabled: false }).waitFor();
  },
});

defineResultsScenario("transform-error", {
  settings: { cameraScene: "bird", streamFault: "cut" },
  async prepare(page) {
    await pressButton(page, "Transform photo");
    await page.getByRole("textbox", { name: "Describe a change" }).fill("Add snow");
    await pressButton(page, "Apply change");
    await waitForButton(page, "Retry");
  },
});

async function attachFile(page: Page, rowName: string, fileName: string): Promise<void> {
  await pressButton(page, "Add a photo or video");
  const chooserPromise = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: rowName }).click();
  await (await chooserPromise).setFiles(`${__dirname}/../sites/images/${fileName}`);
}

defineScenario("attached-photo", {
  async prepare(page) {
    await attachFile(page, "Choose a photo", "zipper.jpg");
    await page.getByRole("textbox").fill("how to fix this");
  },
});

defineScenario("video-frames", {
  async prepare(page) {
    await attachFile(page, "Choose a video", "pancakes.mp4");
    await page
      .getByRole("button", { name: /^Frame at/ })
      .last()
      .hover();
  },
});
