import type { Page } from "@playwright/test";

import { pressButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

const route = { name: "Song" } as const;

/** Returns a `prepare` function that presses `button` and waits until the screen shows `text`. */
function recordUntil(button: string, text: string): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButton(page, button);
    await waitForText(page, text);
  };
}

defineScenario("start", { route, prepare: (page) => waitForText(page, "What’s this song?") });

defineScenario("offline", {
  route,
  settings: { isOffline: true },
  prepare: (page) => waitForText(page, "You’re offline"),
});

defineScenario("recording", { route, prepare: recordUntil("Listen nearby", "9 seconds left") });

defineScenario("matching", {
  route,
  settings: { latencyMs: 29_000 },
  prepare: recordUntil("Hum", "Finding your song"),
});

defineScenario("matches", { route, prepare: recordUntil("Hum", "92% match") });

defineScenario("nearby-match", { route, prepare: recordUntil("Listen nearby", "99% match") });

defineScenario("no-match", {
  route,
  settings: { isSongUnknown: true },
  prepare: recordUntil("Hum", "No match"),
});

defineScenario("microphone-busy", {
  route,
  settings: { isMicrophoneBusy: true },
  prepare: recordUntil("Hum", "The microphone is busy"),
});

defineScenario("error", {
  route,
  settings: { forcedErrorStatus: 500 },
  prepare: recordUntil("Hum", "Something went wrong"),
});

defineScenario("microphone-denied", {
  route,
  settings: { isMicrophoneDenied: true },
  prepare: (page) => waitForText(page, "Allow microphone access"),
});
