import type { Page } from "@playwright/test";

import { defineScenario } from "./scenario";

const route = { name: "Song" } as const;

/** Presses `button` and waits until the screen shows `text`. */
function record(button: string, text: string): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByRole("button", { name: button }).click();
    await page.getByText(text).waitFor();
  };
}

function waitForText(text: string): (page: Page) => Promise<void> {
  return (page) => page.getByText(text).waitFor();
}

defineScenario("start", { route, prepare: waitForText("What’s this song?") });

defineScenario("offline", {
  route,
  settings: { isOffline: true },
  prepare: waitForText("You’re offline"),
});

defineScenario("recording", { route, prepare: record("Listen nearby", "9 seconds left") });

defineScenario("matching", {
  route,
  settings: { latencyMs: 29_000 },
  prepare: record("Hum", "Finding your song"),
});

defineScenario("matches", { route, prepare: record("Hum", "92% match") });

defineScenario("nearby-match", { route, prepare: record("Listen nearby", "99% match") });

defineScenario("no-match", {
  route,
  settings: { isSongUnknown: true },
  prepare: record("Hum", "No match"),
});

defineScenario("microphone-busy", {
  route,
  settings: { isMicrophoneBusy: true },
  prepare: record("Hum", "The microphone is busy"),
});

defineScenario("error", {
  route,
  settings: { forcedErrorStatus: 500 },
  prepare: record("Hum", "Something went wrong"),
});

defineScenario("microphone-denied", {
  route,
  settings: { isMicrophoneDenied: true },
  prepare: waitForText("Allow microphone access"),
});
