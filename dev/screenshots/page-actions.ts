import type { Page } from "@playwright/test";

export function waitForButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).last().waitFor();
}

export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).last().waitFor();
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name }).last().click();
}
