import { expect, test, type Page } from "@playwright/test";

import { pressButton, signIn, submitQuery } from "./actions";

async function askAboutTools(page: Page): Promise<void> {
  await submitQuery(page, "fix zipper");
  await pressButton(page, "Ask follow-up");
  await page.getByRole("textbox", { name: "Ask a follow-up" }).fill("what tools?");
  await pressButton(page, "Send");
  await expect(page.getByText(/The tools for a zipper repair are/).last()).toBeVisible();
}

test("a follow-up to an overview gets a cited answer about the same subject", async ({ page }) => {
  await page.goto("/");

  await askAboutTools(page);

  const messages = page.getByTestId("messages");
  await expect(messages.getByRole("button", { name: "Copy" })).toHaveCount(2);
  await expect(messages.getByRole("link").last()).toBeVisible();
});

test("a signed-in user's thread appears on a second device", async ({ page, browser, baseURL }) => {
  await page.goto("/");
  const email = await signIn(page);
  await askAboutTools(page);

  const secondDevice = await browser.newPage({ baseURL });
  await secondDevice.goto("/");
  await signIn(secondDevice, email);
  await secondDevice.getByRole("tab", { name: "AI Mode" }).click();
  await pressButton(secondDevice, "Threads");
  await pressButton(secondDevice, /^Fix zipper/);

  await expect(secondDevice.getByText(/The tools for a zipper repair are/).last()).toBeVisible();
});
