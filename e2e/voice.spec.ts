import { execFileSync } from "node:child_process";
import { mkdirSync, renameSync } from "node:fs";
import path from "node:path";

import { expect, test } from "@playwright/test";

import { createLaunchOptions } from "../dev/playwright";
import { pressButton } from "./actions";

const MEDIA_DIRECTORY = path.join(__dirname, "..", ".dev", "fake-devices");
const MICROPHONE_FILE = path.join(MEDIA_DIRECTORY, "microphone.wav");
const CAMERA_FILE = path.join(MEDIA_DIRECTORY, "camera.y4m");
const PLANT_PHOTO = path.join(__dirname, "..", "dev", "sites", "images", "monstera.jpg");

function runFfmpeg(...commandArguments: string[]): void {
  execFileSync("ffmpeg", ["-loglevel", "error", "-y", ...commandArguments]);
}

/** Chromium plays the microphone file from its start each time that the page opens the microphone. */
function setNextUtterance(text: string): void {
  const speechFile = path.join(MEDIA_DIRECTORY, "speech.wav");
  const paddedFile = path.join(MEDIA_DIRECTORY, "padded.wav");
  execFileSync("flite", ["-voice", "rms", "-t", text, "-o", speechFile]);
  runFfmpeg("-i", speechFile, "-af", "adelay=700", "-bitexact", paddedFile);
  renameSync(paddedFile, MICROPHONE_FILE);
}

mkdirSync(MEDIA_DIRECTORY, { recursive: true });
runFfmpeg("-i", PLANT_PHOTO, "-pix_fmt", "yuv420p", CAMERA_FILE);

test.use({
  launchOptions: createLaunchOptions([
    `--use-file-for-fake-audio-capture=${MICROPHONE_FILE}%noloop`,
    `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  ]),
});

test("a spoken question gives results", async ({ page }) => {
  setNextUtterance("why is the sky blue");
  await page.goto("/");

  await pressButton(page, "Search by voice");

  await expect(page.getByRole("button", { name: /why is the sky blue/ }).first()).toBeVisible();
  await expect(page.getByRole("link", { name: /sky/i }).first()).toBeVisible();
});

test("a two-turn Live conversation ends as a thread with 4 messages and links", async ({
  page,
}) => {
  const questions = ["what is this", "how often do I water it"];
  // Each utterance is replaced while it is being transcribed, when the microphone is closed.
  const remaining = [...questions];
  setNextUtterance(remaining.shift()!);
  await page.route("**/transcriptions", (route) => {
    setNextUtterance(remaining.shift() ?? " ");
    return route.continue();
  });
  await page.goto("/");

  await pressButton(page, "Live");
  await expect(page.getByText(/every one to two weeks/)).toBeVisible({ timeout: 90_000 });
  await pressButton(page, "End");

  await expect(page.getByRole("button", { name: "Dictate" })).toBeVisible();
  for (const question of questions) {
    await expect(page.getByText(question.toLowerCase()).last()).toBeVisible();
  }
  await expect(page.getByText(/matches the photo.*monstera/i)).toBeVisible();
  await expect(page.getByText(/every one to two weeks/)).toBeVisible();
  await expect(page.getByRole("link", { name: /Leafwise|Monstera/i }).first()).toBeVisible();
});
