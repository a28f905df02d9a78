import path from "node:path";

import { expect, test } from "@playwright/test";

import { pressButton } from "./actions";

const RED_SHOE_PHOTO = path.join(
  __dirname,
  "..",
  "dev",
  "sites",
  "images",
  "tempo-racer-scarlet.jpg",
);

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Lens" }).click();
});

test("acceptance check 6: a red shoe plus blue shows blue shoes to buy", async ({ page }) => {
  await page.getByRole("textbox", { name: "Add words" }).fill("blue");
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from gallery");
  await (await chooserPromise).setFiles(RED_SHOE_PHOTO);

  await expect(page.getByRole("tab", { name: "Shopping", selected: true })).toBeVisible();
  await expect(page.getByRole("link", { name: /\$\d/ }).first()).toHaveAccessibleName(
    /cobalt|ocean|navy|marine|sky/i,
  );
});

test("a capture from the camera is searched and transformed", async ({ page }) => {
  await pressButton(page, "Take photo");
  await page.getByRole("tab", { name: "Source pages" }).click();
  await expect(page.getByText("No page has this image")).toBeVisible();

  await pressButton(page, "Transform photo");
  await page.getByRole("checkbox", { name: "Sketch" }).click();

  await expect(page.getByRole("button", { name: "Share or save" })).toBeEnabled();
});
