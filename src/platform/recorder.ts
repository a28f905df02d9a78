import { AppState } from "react-native";

export const LEVEL_INTERVAL_MS = 80;

const SILENCE_DECIBELS = -60;
const FULL_LEVEL_DECIBELS = -10;

/** A recording in a form that `FormData` can upload. */
export type AudioClip = Blob | { uri: string; name: string; type: string };

/** An open microphone. */
interface Capture {
  /** Returns the level in dBFS, or undefined when the system has taken the microphone away. */
  readDecibels(): number | undefined;
  /** Releases the microphone, and resolves to undefined when nothing was recorded. */
  close(): Promise<AudioClip | undefined>;
}

export interface Microphone {
  open(): Promise<Capture>;
}

/** "interrupted" is a call, a switch to another app or a newer recording. */
export type RecordingFailure = "unavailable" | "interrupted";

export interface RecordingOptions {
  /** Called when the microphone is open. */
  onStart?: () => void;
  /** Called every `LEVEL_INTERVAL_MS` with a level from 0 to 1. */
  onLevel?: (level: number) => void;
  /** Called at most once, and never after `stop`. The recorder releases the microphone itself. */
  onFailure: (failure: RecordingFailure) => void;
  /** Replaces the recorder's microphone for this recording. */
  microphone?: Microphone;
}

export interface Recording {
  /**
   * Releases the microphone, also while it is still opening. It never rejects, may be called
   * again, and resolves to undefined when nothing was recorded.
   */
  stop(): Promise<AudioClip | undefined>;
}

/** The only owner of the microphone. The caller asks for permission first. */
export interface Recorder {
  start(options: RecordingOptions): Recording;
}

interface Session extends Recording {
  fail(failure: RecordingFailure): void;
}

function convertToLevel(decibels: number): number {
  const level = (decibels - SILENCE_DECIBELS) / (FULL_LEVEL_DECIBELS - SILENCE_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

function startSession(
  microphone: Microphone,
  { onStart, onLevel, onFailure }: RecordingOptions,
  previousRelease: Promise<unknown>,
): Session {
  let clip: Promise<AudioClip | undefined> | undefined;
  let levelTimer: ReturnType<typeof setInterval> | undefined;
  const opening = previousRelease.then(() => (clip ? undefined : microphone.open()));
  // "inactive" is not an interruption: iOS also reports it for the permission prompt.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "background") fail("interrupted");
  });

  function stop(): Promise<AudioClip | undefined> {
    clearInterval(levelTimer);
    appStateSubscription.remove();
    // Android rejects the end of a recording that has no samples yet.
    clip ??= opening.then((capture) => capture?.close()).catch(() => undefined);
    return clip;
  }

  function fail(failure: RecordingFailure): void {
    if (clip) return;
    void stop();
    onFailure(failure);
  }

  opening.then(
    (capture) => {
      if (clip || !capture) return;
      levelTimer = setInterval(() => {
        const decibels = capture.readDecibels();
        if (decibels === undefined) fail("interrupted");
        else onLevel?.(convertToLevel(decibels));
      }, LEVEL_INTERVAL_MS);
      onStart?.();
    },
    () => fail("unavailable"),
  );
  return { stop, fail };
}

export function createRecorder(defaultMicrophone: Microphone): Recorder {
  let session: Session | undefined;
  return {
    start(options) {
      session?.fail("interrupted");
      const previousRelease = session?.stop() ?? Promise.resolve();
      session = startSession(options.microphone ?? defaultMicrophone, options, previousRelease);
      return { stop: session.stop };
    },
  };
}
