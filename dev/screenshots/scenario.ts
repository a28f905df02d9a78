import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import type { DisplayVariant } from "../display-variant";
import type { LaunchOptions } from "../launch-options";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "..", "screenshots");
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Font scales and languages to capture besides the defaults, such as "200%,ar". */
const VARIANT_NAMES = process.env.SCREENSHOT_VARIANTS?.split(",").filter(Boolean) ?? [];

interface Scenario extends LaunchOptions {
  /** Brings the screen into its state, and resolves when that state is visible. */
  prepare: (page: Page) => Promise<unknown>;
}

/** Waits until images have loaded and transitions have ended. */
async function waitForIdleFrame(page: Page): Promise<void> {
  // A lazy image outside the viewport never loads, so each one is made eager.
  await page.waitForFunction(
    "[...document.images].every((image) => (image.loading = 'eager') && image.complete) && " +
      "document.getAnimations().every((animation) => " +
      "animation.playState !== 'running' || animation.effect.getTiming().iterations === Infinity)",
  );
  await page.evaluate(
    "new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))",
  );
}

async function listViolations(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa"]);
  // Everything under an open dialog is out of reach.
  if (await page.getByRole("dialog").count()) axe.include("[role=dialog]");
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
  );
}

function parseVariant(name: string): DisplayVariant {
  return name.endsWith("%")
    ? { fontScale: parseInt(name, 10) / 100, language: "en" }
    : { fontScale: 1, language: name };
}

/**
 * Captures one state on the fake API as screenshots/<feature>/<name>-<width>-<variant>.png, where
 * the feature is the name of the scenario file, and the variant is "light", "dark" or one of
 * SCREENSHOT_VARIANTS. With AXE=1 it also checks accessibility.
 */
export function defineScenario(name: string, { prepare, ...launchOptions }: Scenario): void {
  test(name, async ({ page }, testInfo) => {
    const feature = path.basename(testInfo.titlePath[0] ?? "", ".scenarios.ts");

    async function captureViewports(variantName: string): Promise<void> {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await waitForIdleFrame(page);
        const fileName = `${name}-${viewport.width}-${variantName.replace("%", "")}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, feature, fileName) });
      }
    }

    page.on("pageerror", (error) => expect.soft(error).toBeUndefined());
    // The browser only logs text outside a `Text`, on which a phone throws.
    page.on("console", (message) => {
      if (message.type() === "error") expect.soft(message.text()).not.toContain("text node");
    });
    await page.addInitScript(`globalThis.launchOptions = ${JSON.stringify(launchOptions)}`);
    await page.goto("/");
    await prepare(page);

    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await captureViewports(colorScheme);
      if (process.env.AXE) expect.soft(await listViolations(page)).toEqual([]);
    }

    // A variant applies after `prepare`, which therefore finds elements by their English labels.
    await page.emulateMedia({ colorScheme: "light" });
    // The browser drops its change event when a render reads the scheme before the next frame.
    await waitForIdleFrame(page);
    for (const variantName of VARIANT_NAMES) {
      await page.evaluate((variant) => applyDisplayVariant(variant), parseVariant(variantName));
      await captureViewports(variantName);
    }
  });
}
