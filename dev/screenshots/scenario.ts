import path from "node:path";

import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import type { LaunchOptions } from "../launch-options";

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "..", "screenshots");
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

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

/**
 * Captures one state on the fake API as screenshots/<feature>/<name>-<width>-<scheme>.png, where
 * the feature is the name of the scenario file. With AXE=1 it also checks accessibility.
 */
export function defineScenario(name: string, { prepare, ...launchOptions }: Scenario): void {
  test(name, async ({ page }, testInfo) => {
    const feature = path.basename(testInfo.titlePath[0] ?? "", ".scenarios.ts");
    page.on("pageerror", (error) => expect.soft(error).toBeUndefined());
    await page.addInitScript(`globalThis.launchOptions = ${JSON.stringify(launchOptions)}`);
    await page.goto("/");
    await prepare(page);

    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["light", "dark"] as const) {
        await page.emulateMedia({ colorScheme });
        await waitForIdleFrame(page);
        const fileName = `${name}-${viewport.width}-${colorScheme}.png`;
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, feature, fileName) });
        if (process.env.AXE && viewport === VIEWPORTS[0]) {
          expect.soft(await listViolations(page)).toEqual([]);
        }
      }
    }
  });
}
