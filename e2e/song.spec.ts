import { writeFileSync } from "node:fs";

import { chromium, expect, test, type Page } from "@playwright/test";

import { createLaunchOptions } from "../dev/playwright";
import { pressButton } from "./actions";

const SAMPLE_RATE = 16_000;
const BEAT_SECONDS = 0.45;

// Semitones above the first note. A null holds the previous note for another beat.
const TWINKLE = [0, 0, 7, 7, 9, 9, 7, null, 5, 5, 4, 4, 2, 2, 0, null, 7, 7, 5, 5, 4, 4, 2, null];
const UNKNOWN_TUNE = [0, 6, 1, null, 10, 3, 8, 8, -2, null, 4, 11, 5, -1, 9, 2, null, 7, 1, 10];

/** Returns a WAV file of `tune`, hummed in a low voice. */
function synthesizeHum(tune: (number | null)[]): Buffer {
  const samples = tune.flatMap((semitones, index) => {
    if (semitones === null) return [];
    const seconds = BEAT_SECONDS * (tune[index + 1] === null ? 2 : 1);
    return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, sampleIndex) => {
      const elapsed = sampleIndex / SAMPLE_RATE;
      const phase = 2 * Math.PI * 140 * 2 ** (semitones / 12) * elapsed;
      const envelope = Math.min(1, elapsed / 0.03, (seconds - elapsed) / 0.08);
      return 8000 * envelope * (Math.sin(phase) + 0.5 * Math.sin(2 * phase));
    });
  });
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.from("RIFF....WAVEfmt ....................data....", "latin1");
  const pcmMono = 0x00010001;
  const sixteenBitFrames = 0x00100002;
  header.writeUInt32LE(36 + data.length, 4);
  [16, pcmMono, SAMPLE_RATE, 2 * SAMPLE_RATE, sixteenBitFrames].forEach((value, index) =>
    header.writeUInt32LE(value, 16 + 4 * index),
  );
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Chromium takes its microphone's file at launch, so each tune gets its own browser. */
async function humTune(tune: (number | null)[], check: (page: Page) => Promise<void>) {
  const file = test.info().outputPath("hum.wav");
  writeFileSync(file, synthesizeHum(tune));
  const browser = await chromium.launch(
    createLaunchOptions([`--use-file-for-fake-audio-capture=${file}`]),
  );
  try {
    const page = await browser.newPage();
    await page.goto("/");
    await pressButton(page, "Song");
    await pressButton(page, "Hum");
    await check(page);
  } finally {
    await browser.close();
  }
}

test("a hummed tune is identified and its title can be searched", () =>
  humTune(TWINKLE, async (page) => {
    await expect(
      page.getByRole("heading", { name: "Twinkle, Twinkle, Little Star" }),
    ).toBeVisible();

    await pressButton(page, "Search this song");

    await expect(page.getByRole("link", { name: /cadence\.example/ }).first()).toBeVisible();
  }));

test("acceptance check 8: a hum of an unknown tune shows the no-match message", () =>
  humTune(UNKNOWN_TUNE, (page) =>
    expect(page.getByText("No match — try humming longer")).toBeVisible(),
  ));
