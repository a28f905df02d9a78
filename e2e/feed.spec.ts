import { expect, test } from "@playwright/test";

import { pressButton, signIn } from "./actions";

test("dismissing a card removes it and lowers its interest's weight to 0.9", async ({ page }) => {
  await page.goto("/");
  await signIn(page);
  for (const name of ["Hiking", "Music", "Travel"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await pressButton(page, "Show my feed");
  const card = page.getByRole("link", { name: /^Why ridge walks/ });
  await expect(card).toBeVisible();

  await pressButton(page, /^More options for Why ridge walks/);
  await pressButton(page, "Not interested");

  await expect(card).toBeHidden();
  await pressButton(page, "Manage interests");
  await expect(page.getByText("Showing less · 90%")).toBeVisible();
});
