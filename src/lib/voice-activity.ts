import { LEVEL_INTERVAL_MS } from "@/platform/recorder";

// A level runs from 0 to 1 over 50 dB, so 0.2 is 10 dB.
const MIN_SPEECH_LEVEL = 0.2;
const MIN_LEVEL_ABOVE_NOISE = 0.18;
/** Sounds this far below the speaker's loudest syllable are background. */
const MAX_LEVEL_BELOW_PEAK = 0.5;
/** The lowest levels are skipped, because a recorder reports silence while it starts. */
const NOISE_FLOOR_RANK = 5;
const END_OF_UTTERANCE_MS = 880;

export type VoiceActivity = "waiting" | "speaking" | "ended";

/**
 * Classifies a recording by its levels, one every `LEVEL_INTERVAL_MS`. The whole recording is
 * judged anew each time, so speech that starts before any background was heard still counts.
 */
export function detectVoiceActivity(levels: number[]): VoiceActivity {
  const noiseFloor = [...levels].sort((a, b) => a - b)[NOISE_FLOOR_RANK] ?? 1;
  // A click or a tap lasts for one level, and speech for at least two.
  const sustainedLevels = levels.map((level, index) => Math.min(level, levels[index - 1] ?? 0));
  const threshold = Math.max(
    MIN_SPEECH_LEVEL,
    noiseFloor + MIN_LEVEL_ABOVE_NOISE,
    Math.max(...sustainedLevels) - MAX_LEVEL_BELOW_PEAK,
  );
  const lastSpeechIndex = sustainedLevels.findLastIndex((level) => level >= threshold);
  if (lastSpeechIndex < 0) return "waiting";
  const silenceMs = (levels.length - 1 - lastSpeechIndex) * LEVEL_INTERVAL_MS;
  return silenceMs >= END_OF_UTTERANCE_MS ? "ended" : "speaking";
}
