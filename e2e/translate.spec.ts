import path from "node:path";

import { expect, test, type Page } from "@playwright/test";

import { createLaunchOptions } from "../dev/playwright";
import { pressButton } from "./actions";

// Chromium's fake camera plays an MJPEG file, and a JPEG file is one with a single frame.
const MENU_VIDEO = path.join(__dirname, "french-menu.mjpeg");

test.use({
  launchOptions: createLaunchOptions([`--use-file-for-fake-video-capture=${MENU_VIDEO}`]),
});

function getOverlay(page: Page) {
  return page.getByTestId("text-overlay").last();
}

test("acceptance check 7: French text gets an English overlay, live and on a capture", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Lens" }).click();
  await page.getByRole("radio", { name: "Translate" }).click();

  await expect(getOverlay(page)).toContainText("Dish of the day");
  await expect(page.getByRole("button", { name: /French \(detected\)/ })).toBeVisible();

  await pressButton(page, "Take photo");

  await expect(page.getByRole("button", { name: "Copy" })).toBeVisible();
  await expect(getOverlay(page)).toContainText("Roast chicken with fries");
});
