import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { expect, type Page } from "@playwright/test";

const MAIL_DIRECTORY = path.join(__dirname, "..", ".dev", "mail");

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Submits `query` from Home. */
export async function submitQuery(page: Page, query: string): Promise<void> {
  await pressButton(page, "Ask anything");
  await page.getByRole("textbox", { name: "Ask anything" }).fill(query);
  await page.keyboard.press("Enter");
}

/** Signs in from Home through the server's pages and the dev mailer, and returns the address. */
export async function signIn(page: Page, email = `${randomUUID()}@example.com`): Promise<string> {
  await pressButton(page, "Profile and privacy");
  const popupPromise = page.waitForEvent("popup");
  await page.getByRole("dialog").getByRole("button", { name: "Sign in" }).click();

  const popup = await popupPromise;
  await popup.getByLabel("Email address").fill(email);
  await pressButton(popup, "Send code");
  const codeField = popup.getByLabel("Code", { exact: true });
  await codeField.waitFor();
  const mail = await readFile(path.join(MAIL_DIRECTORY, `${email}.txt`), "utf8");
  await codeField.fill(/\b\d{6}\b/.exec(mail.replaceAll(email, ""))?.[0] ?? "");
  await popup.getByRole("button", { name: "Sign in" }).click({ noWaitAfter: true });

  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await pressButton(page, "Done");
  // A browser dialog keeps the keyboard focus until it has faded out.
  await expect(page.getByRole("dialog")).toHaveCount(0);
  return email;
}
