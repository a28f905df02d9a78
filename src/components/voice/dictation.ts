import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/api/api-error";
import { recordUtterance, type UtteranceFailure } from "@/lib/utterance";
import type { AudioClip } from "@/platform/recorder";
import type { Services } from "@/platform/services";
import { isOnline } from "@/stores/connectivity";
import { getRequestLocale } from "@/stores/settings";

type DictationState =
  | { phase: "opening" | "listening" | "transcribing" }
  | { phase: "done"; text: string }
  | { phase: "failed"; failure: UtteranceFailure }
  /** `retry` sends the same recording again. */
  | { phase: "requestFailed"; error: unknown; retry: () => void };

interface Dictation {
  store: StoreApi<DictationState>;
  start(): void;
  /** Transcribes what has been said without waiting for silence. */
  finish(): void;
  /** Releases the microphone and drops the request. */
  cancel(): void;
}

/** Records one utterance and transcribes it. */
export function createDictation(
  { api, haptics, recorder }: Pick<Services, "api" | "haptics" | "recorder">,
  onLevel: (level: number) => void,
): Dictation {
  const store = createStore<DictationState>(() => ({ phase: "opening" }));
  const setState = (state: DictationState): void => store.setState(state, true);
  let controller = new AbortController();
  let finishUtterance: (() => void) | undefined;

  async function transcribeClip(audio: AudioClip, signal: AbortSignal): Promise<void> {
    setState({ phase: "transcribing" });
    try {
      const text = await api.transcribeAudio({ audio, ...getRequestLocale() }, signal);
      if (signal.aborted) return;
      setState(text ? { phase: "done", text } : { phase: "failed", failure: "silent" });
    } catch (error) {
      if (signal.aborted) return;
      setState({ phase: "requestFailed", error, retry: () => void transcribeClip(audio, signal) });
    }
  }

  function start(): void {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    if (!isOnline()) {
      return setState({ phase: "requestFailed", error: new ApiError("unreachable"), retry: start });
    }
    setState({ phase: "opening" });
    finishUtterance = recordUtterance(recorder, {
      signal,
      onLevel,
      onStart() {
        haptics.playImpact();
        setState({ phase: "listening" });
      },
      onClip: (clip) => void transcribeClip(clip, signal),
      onFailure: (failure) => setState({ phase: "failed", failure }),
    });
  }

  return { store, start, finish: () => finishUtterance?.(), cancel: () => controller.abort() };
}
