import type { Page } from "@playwright/test";

import type { FakeSettings } from "../fakes/controls";
import type { LensMode } from "@/navigation/routes";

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
      await page.getByRole("button", { name: "Take photo" }).click();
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
  prepare: (page) => page.getByRole("button", { name: "Open settings" }).waitFor(),
});

defineResultsScenario("visual", { prepare: (page) => page.getByText("Running shoe ·").waitFor() });

defineResultsScenario("shopping", {
  words: "blue",
  prepare: (page) => page.getByText("$64").waitFor(),
});

defineResultsScenario("sources", {
  async prepare(page) {
    await page.getByRole("tab", { name: "Source pages" }).click();
    await page.getByText("Oldest").waitFor();
  },
});

defineResultsScenario("task", {
  words: "how to clean",
  prepare: (page) => page.getByText("Overview").waitFor(),
});

defineResultsScenario("identify", {
  mode: "identify",
  settings: { cameraScene: "bird" },
  prepare: (page) => page.getByText("Erithacus rubecula").waitFor(),
});

defineResultsScenario("identify-unsure", {
  mode: "identify",
  settings: { cameraScene: "plant" },
  prepare: (page) => page.getByText("Not sure").waitFor(),
});

defineResultsScenario("qr", {
  settings: { lensResult: "qr" },
  prepare: (page) => page.getByText("QR code").waitFor(),
});

defineResultsScenario("barcode", {
  mode: "shop",
  settings: { lensResult: "barcode" },
  prepare: (page) => page.getByText("Same barcode").waitFor(),
});

defineResultsScenario("empty", {
  settings: { lensResult: "empty" },
  prepare: (page) => page.getByText("No similar images").waitFor(),
});

defineResultsScenario("loading", {
  settings: { latencyMs: 20_000 },
  prepare: (page) => page.getByRole("progressbar", { name: "Loading" }).first().waitFor(),
});

defineResultsScenario("offline", {
  settings: { isOffline: true },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});

defineResultsScenario("crop", {
  settings: { cameraScene: "bird" },
  async prepare(page) {
    await page.getByRole("button", { name: "Search part of the photo" }).click();
    await page.getByRole("button", { name: "Search this area" }).hover();
  },
});

defineResultsScenario("transform", {
  settings: { cameraScene: "bird" },
  async prepare(page) {
    await page.getByRole("button", { name: "Transform photo" }).click();
    await page.getByRole("checkbox", { name: "Enhance" }).click();
    await page.getByRole("button", { name: "Share or save", disabled: false }).waitFor();
  },
});

async function attachFile(page: Page, rowName: string, fileName: string): Promise<void> {
  await page.getByRole("button", { name: "Add a photo or video" }).click();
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
