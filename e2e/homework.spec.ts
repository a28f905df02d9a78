import { expect, test } from "@playwright/test";

import { pressButton, submitQuery } from "./actions";

test("a typed problem is solved and its quiz is scored", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("tab", { name: "Lens" }).click();
  await page.getByRole("radio", { name: "Homework" }).click();
  await pressButton(page, "Type a problem");
  await page.getByRole("textbox", { name: "Problem" }).fill("3(x - 2) = 9");
  await pressButton(page, "Solve");
  await expect(page.getByText("Divide both sides by 3")).toBeVisible();

  await pressButton(page, "Test me");
  for (const nextLabel of ["Next question", "Next question", "Next question", "See score"]) {
    await page.getByRole("radio", { name: /^x = / }).first().click();
    await pressButton(page, nextLabel);
  }

  await expect(page.getByRole("heading", { name: /^\d of 4 correct$/ })).toBeVisible();
});

test("a unit conversion in the search box shows its answer", async ({ page }) => {
  await page.goto("/");

  await submitQuery(page, "12 inches in cm");

  await expect(page.getByText("30.48 cm", { exact: true })).toBeVisible();
});
