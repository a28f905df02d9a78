import { expect, test } from "@playwright/test";

import { pressButton, signIn, submitQuery } from "./actions";

async function searchAndReturn(page, query) {
  const response = page.waitForResponse("**/api/search");
  await submitQuery(page, query);
  await response;
  await page.getByRole("tab", { name: "Home" }).click();
}

async function openHistory(page) {
  await pressButton(page, "Profile and privacy");
  await pressButton(page, "History");
}

test("a signed-in search is stored in the account, and an anonymous one is not", async ({
  page,
}) => {
  await page.goto("/");
  await searchAndReturn(page, "anonymous zipper");
  await signIn(page);
  await searchAndReturn(page, "boil an egg");

  const response = page.waitForResponse((candidate) => candidate.url().endsWith("/api/history"));
  await openHistory(page);

  const { entries } = await (await response).json();
  expect(entries.map((entry) => entry.query)).toEqual(["boil an egg"]);
  await expect(page.getByRole("button", { name: /^anonymous zipper.*this device/ })).toBeVisible();
});

test("deleting the last 15 minutes works on a device whose clock is 20 minutes ahead", async ({
  page,
}) => {
  await page.clock.install({ time: Date.now() + 20 * 60_000 });
  await page.goto("/");
  await signIn(page);
  await searchAndReturn(page, "boil an egg");
  await pressButton(page, "Profile and privacy");

  const response = page.waitForResponse((candidate) => candidate.url().endsWith("/api/history"));
  await pressButton(page, "Delete last 15 minutes");

  expect((await (await response).json()).entries).toEqual([]);
});
