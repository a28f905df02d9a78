import { expect, test } from "@playwright/test";

import { pressButton, submitQuery } from "./actions";

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 1: a typed search shows a cited overview whose link opens", async ({
  page,
}) => {
  await submitQuery(page, "fix zipper");

  await expect(page.getByRole("heading", { name: "Overview" })).toBeVisible();
  await expect(page.getByRole("link", { name: /mendit\.example/ }).first()).toBeVisible();

  await page
    .getByRole("button", { name: /^Source 1:/ })
    .first()
    .click();
  const popupPromise = page.waitForEvent("popup");
  await pressButton(page, "Open page");
  await expect((await popupPromise).getByRole("heading", { level: 1 })).toContainText(/zipper/i);
});

test("acceptance checks 3 and 4: spam and an unverified number are hidden", async ({ page }) => {
  await submitQuery(page, "zipper repair shop");

  await expect(page.getByText("unverified contact")).toBeVisible();
  await expect(page.getByText("zipperdeals.example")).toHaveCount(0);
});

test("acceptance check 11: an offline search runs once the connection returns", async ({
  page,
}) => {
  await page.getByRole("button", { name: "AI mode", exact: true }).waitFor();
  await page.context().setOffline(true);
  await submitQuery(page, "weather");
  await expect(
    page.getByRole("heading", { name: "Offline — will search when connected" }),
  ).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByRole("link", { name: /\.example/ }).first()).toBeVisible();
});
