import type { Page } from "@playwright/test";

import { pressButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

const route = { name: "Live" } as const;
const cameraScene = "plant";

/** Presses `buttons` in order and waits until the screen shows `text`. */
function reachText(text: string, ...buttons: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of buttons) await pressButton(page, name);
    await waitForText(page, text);
  };
}

defineScenario("sheet-listening", {
  settings: { isSpeakerPausing: false },
  prepare: reachText("Listening…", "Search by voice"),
});

defineScenario("sheet-transcribing", {
  settings: { latencyMs: 8000 },
  prepare: reachText("Got it…", "Search by voice"),
});

defineScenario("sheet-not-understood", {
  settings: { voiceTranscript: "" },
  prepare: reachText("Didn’t catch that", "Search by voice"),
});

defineScenario("sheet-error", {
  settings: { forcedErrorStatus: 500 },
  async prepare(page) {
    await pressButton(page, "Search by voice");
    await page.getByRole("dialog").getByRole("button", { name: "Retry" }).waitFor();
  },
});

defineScenario("sheet-denied", {
  settings: { isMicrophoneDenied: true },
  prepare: reachText("Allow microphone access", "Search by voice"),
});

defineScenario("live-listening", {
  route,
  settings: { cameraScene, isSpeakerPausing: false },
  prepare: reachText("00:02"),
});

defineScenario("live-speaking", {
  route,
  settings: { cameraScene, isSpeechStalled: true },
  prepare: reachText("bright indirect light"),
});

defineScenario("live-second-turn-muted", {
  route,
  settings: { cameraScene },
  async prepare(page) {
    await reachText("every one to two weeks")(page);
    await reachText("Microphone is off", "Turn camera off", "Mute")(page);
  },
});

defineScenario("live-failed", {
  route,
  settings: { cameraScene, liveQuestions: ["fix zipper"], streamFault: "cut" },
  prepare: reachText("That answer didn’t finish"),
});

defineScenario("live-offline", {
  route,
  settings: { cameraScene, isOffline: true },
  prepare: reachText("You’re offline"),
});

defineScenario("live-microphone-busy", {
  route,
  settings: { cameraScene, isMicrophoneBusy: true },
  prepare: reachText("Resume"),
});

defineScenario("live-camera-denied", {
  route,
  settings: { isCameraDenied: true, liveQuestions: [] },
  prepare: reachText("Listening"),
});

defineScenario("live-microphone-denied", {
  route,
  settings: { isMicrophoneDenied: true },
  prepare: reachText("Allow microphone access"),
});

defineScenario("live-from-link", {
  route: { name: "Live", params: { isFromLink: true } },
  prepare: reachText("Start"),
});
