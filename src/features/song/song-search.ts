import { createStore, type StoreApi } from "zustand";

import { getProblem } from "@/api/api-error";
import type { SongApi, SongMatch, SongSourceType } from "@/api/song-api";
import type { AudioClip, Recorder, Recording, RecordingFailure } from "@/platform/recorder";
import { recordSearch } from "@/stores/history";
import { getRequestLocale } from "@/stores/settings";

export const RECORDING_SECONDS: Record<SongSourceType, number> = { hum: 10, nearby: 12 };

const MIN_CONFIDENCE = 0.5;
const MAX_MATCH_COUNT = 5;

export type SongFailure = RecordingFailure | "silent" | "noMatch";

type Attempt =
  | { phase: "opening" | "matching" }
  | { phase: "recording"; secondsLeft: number }
  | { phase: "matched"; best: SongMatch; others: SongMatch[] }
  | { phase: "failed"; failure: SongFailure }
  /** `retry` sends the same recording again. */
  | { phase: "requestFailed"; error: unknown; retry: () => void };

type SongSearchState = { phase: "idle" } | (Attempt & { sourceType: SongSourceType });

interface SongSearch {
  store: StoreApi<SongSearchState>;
  /** Replaces any attempt that is running. */
  start(sourceType: SongSourceType, onLevel: (level: number) => void): void;
  /** Releases the microphone, drops the request and returns to idle. */
  cancel(): void;
}

/** Records a clip for a fixed time and identifies it. */
export function createSongSearch(recorder: Recorder, api: SongApi): SongSearch {
  const store = createStore<SongSearchState>(() => ({ phase: "idle" }));
  let abortController = new AbortController();
  let recording: Recording | undefined;
  let countdown: ReturnType<typeof setInterval> | undefined;

  function abortAttempt(): void {
    abortController.abort();
    clearInterval(countdown);
    void recording?.stop();
  }

  function start(sourceType: SongSourceType, onLevel: (level: number) => void): void {
    abortAttempt();
    abortController = new AbortController();
    const { signal } = abortController;
    let secondsLeft = RECORDING_SECONDS[sourceType];
    let hasHeardSound = false;

    function setAttempt(attempt: Attempt): void {
      if (!signal.aborted) store.setState({ ...attempt, sourceType }, true);
    }

    async function identifyClip(audio: AudioClip): Promise<void> {
      setAttempt({ phase: "matching" });
      try {
        const matches = await api.identifySong(
          { audio, sourceType, ...getRequestLocale() },
          signal,
        );
        const [best, ...others] = matches
          .filter((match) => match.confidence >= MIN_CONFIDENCE)
          .slice(0, MAX_MATCH_COUNT);
        if (signal.aborted) return;
        if (best) {
          recordSearch({ query: best.title, inputType: "hum" });
          setAttempt({ phase: "matched", best, others });
        } else {
          setAttempt({ phase: "failed", failure: hasHeardSound ? "noMatch" : "silent" });
        }
      } catch (error) {
        setAttempt(
          getProblem(error)?.code === "empty_audio"
            ? { phase: "failed", failure: "silent" }
            : { phase: "requestFailed", error, retry: () => void identifyClip(audio) },
        );
      }
    }

    async function advanceCountdown(): Promise<void> {
      secondsLeft -= 1;
      if (secondsLeft > 0) return setAttempt({ phase: "recording", secondsLeft });
      clearInterval(countdown);
      setAttempt({ phase: "matching" });
      const clip = await recording?.stop();
      if (!clip) setAttempt({ phase: "failed", failure: "silent" });
      else if (!signal.aborted) await identifyClip(clip);
    }

    setAttempt({ phase: "opening" });
    recording = recorder.start({
      onStart() {
        setAttempt({ phase: "recording", secondsLeft });
        countdown = setInterval(() => void advanceCountdown(), 1000);
      },
      onLevel(level) {
        hasHeardSound ||= level > 0;
        onLevel(level);
      },
      onFailure(failure) {
        clearInterval(countdown);
        setAttempt({ phase: "failed", failure });
      },
    });
  }

  return {
    store,
    start,
    cancel() {
      abortAttempt();
      store.setState({ phase: "idle" }, true);
    },
  };
}
