import type { AudioClip, Recorder, RecordingFailure, RecordingOptions } from "@/platform/recorder";

import { detectVoiceActivity } from "./voice-activity";

export const SILENCE_TIMEOUT_MS = 8000;
/** Below the server's limit of 30 s. */
export const MAX_RECORDING_MS = 25_000;

export type UtteranceFailure = RecordingFailure | "silent";

interface UtteranceOptions extends Omit<RecordingOptions, "onFailure"> {
  /** Aborting releases the microphone, and no callback follows. */
  signal: AbortSignal;
  onClip: (clip: AudioClip) => void;
  onFailure: (failure: UtteranceFailure) => void;
}

/** Records until the speaker falls silent. Returns a function that ends the utterance early. */
export function recordUtterance(recorder: Recorder, options: UtteranceOptions): () => void {
  const { signal, microphone, onClip, onFailure } = options;
  const levels: number[] = [];
  let startedAt = 0;
  let isFinished = false;

  const recording = recorder.start({
    microphone,
    onFailure,
    onStart() {
      startedAt = Date.now();
      options.onStart?.();
    },
    onLevel(level) {
      levels.push(level);
      options.onLevel?.(level);
      const activity = detectVoiceActivity(levels);
      const elapsedMs = Date.now() - startedAt;
      if (activity === "ended" || elapsedMs >= MAX_RECORDING_MS) void finish(true);
      else if (activity === "waiting" && elapsedMs >= SILENCE_TIMEOUT_MS) void finish(false);
    },
  });
  signal.addEventListener("abort", () => void recording.stop());

  async function finish(hasSpeech: boolean): Promise<void> {
    if (isFinished) return;
    isFinished = true;
    const clip = await recording.stop();
    if (signal.aborted) return;
    if (clip && hasSpeech) onClip(clip);
    else onFailure("silent");
  }

  return () => void finish(levels.length > 0);
}
