import { createStore, type StoreApi } from "zustand";

import { isUnreachable } from "@/api/api-error";
import { createId } from "@/lib/create-id";
import { recordUtterance, type UtteranceFailure } from "@/lib/utterance";
import type { LiveAudioSession } from "@/platform/live-audio";
import type { AudioClip } from "@/platform/recorder";
import type { Services } from "@/platform/services";
import { retryAnswer, sendQuestion, stopAnswer } from "@/stores/answers";
import { getRequestLocale } from "@/stores/settings";
import { getThread } from "@/stores/threads";

import { startReading } from "./answer-reader";

/** The time for the loudspeaker's last word to fade before the microphone opens. */
export const ECHO_DECAY_MS = 300;
/** How long a transcribed question waits for its frame. "What is this?" has no answer without it. */
export const FRAME_TIMEOUT_MS = 10_000;

export type Turn =
  | { phase: "ready" | "thinking" | "speaking" | "muted" | "paused" | "microphoneBusy" | "ended" }
  /** `isRepeat` means that the previous utterance had no words. */
  | { phase: "listening"; isRepeat?: boolean }
  | { phase: "failed"; isOffline: boolean; retry: () => void };

interface ConversationState {
  turn: Turn;
  isMuted: boolean;
}

export interface Conversation {
  store: StoreApi<ConversationState>;
  /** The thread exists from the first question on. */
  threadId: string;
  /** Starts, resumes, or continues after a failure. */
  listen(): void;
  /** Stops the answer in progress and listens. */
  interrupt(): void;
  toggleMute(): void;
  /** Releases the audio session until `listen`. An answer in progress still reaches the thread. */
  pause(): void;
  /** Like `pause`, but final. */
  end(): void;
}

type ConversationServices = Pick<Services, "api" | "liveAudio" | "photos" | "recorder" | "speech">;

interface ConversationInputs {
  onLevel: (level: number) => void;
  /** Resolves to the URI of the current camera frame, or to undefined without a camera. */
  captureFrame: () => Promise<string | undefined>;
}

function waitForDuration(durationMs: number): Promise<undefined> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * The turns of Live: listening, thinking, speaking, and listening again. One step runs at a time,
 * and starting one aborts the previous, so the microphone is never open while the app speaks and
 * a late event changes nothing.
 */
export function createConversation(
  services: ConversationServices,
  { onLevel, captureFrame }: ConversationInputs,
): Conversation {
  const store = createStore<ConversationState>(() => ({
    turn: { phase: "ready" },
    isMuted: false,
  }));
  const threadId = createId();
  let controller = new AbortController();
  let audioSession: Promise<LiveAudioSession> | undefined;

  function isInPhase(...phases: Turn["phase"][]): boolean {
    return phases.includes(store.getState().turn.phase);
  }

  function startStep(turn: Turn): AbortSignal {
    controller.abort();
    controller = new AbortController();
    store.setState({ turn });
    return controller.signal;
  }

  function releaseAudio(): void {
    // A session that failed to start, or that a call has taken, has nothing to release.
    audioSession?.then((session) => session.end()).catch(() => undefined);
    audioSession = undefined;
  }

  function suspendTurn(phase: "paused" | "microphoneBusy" | "ended"): void {
    startStep({ phase });
    releaseAudio();
  }

  function pause(): void {
    // These phases record nothing, and a failed turn keeps its Retry.
    if (isInPhase("ready", "failed", "ended")) releaseAudio();
    else suspendTurn("paused");
  }

  async function listen(isRepeat = false): Promise<void> {
    const wasSpeaking = isInPhase("speaking");
    if (isInPhase("ended")) return;
    if (store.getState().isMuted) return void startStep({ phase: "muted" });
    const signal = startStep({ phase: "listening", isRepeat });
    if (wasSpeaking) await waitForDuration(ECHO_DECAY_MS);
    if (signal.aborted) return;
    audioSession ??= services.liveAudio.startSession(pause);
    const session = await audioSession.catch(() => undefined);
    if (signal.aborted) return;
    if (!session) return suspendTurn("microphoneBusy");
    recordUtterance(services.recorder, {
      signal,
      onLevel,
      microphone: session.microphone,
      onFailure: handleRecordingFailure,
      onClip(clip) {
        const frame = captureFrame().catch(() => undefined);
        void askQuestion(clip, frame);
      },
    });
  }

  function handleRecordingFailure(failure: UtteranceFailure): void {
    if (failure === "silent") void listen();
    else suspendTurn(failure === "interrupted" ? "paused" : "microphoneBusy");
  }

  function failTurn(isOffline: boolean, repeatStep: () => Promise<void>): void {
    function retry(): void {
      if (isInPhase("failed")) void repeatStep();
    }
    startStep({ phase: "failed", isOffline, retry });
  }

  async function askQuestion(audio: AudioClip, frame: Promise<string | undefined>): Promise<void> {
    const signal = startStep({ phase: "thinking" });
    try {
      const text = await services.api.transcribeAudio({ audio, ...getRequestLocale() }, signal);
      const imageUri = text
        ? await Promise.race([frame, waitForDuration(FRAME_TIMEOUT_MS)])
        : undefined;
      if (signal.aborted) return;
      if (!text) return void listen(true);
      await speakAnswer(() => sendQuestion(services, threadId, { text, imageUri, isBrief: true }));
    } catch (error) {
      if (!signal.aborted) failTurn(isUnreachable(error), () => askQuestion(audio, frame));
    }
  }

  async function speakAnswer(requestAnswer: () => Promise<unknown>): Promise<void> {
    const signal = startStep({ phase: "thinking" });
    const request = requestAnswer();
    const onSpeak = (): void => store.setState({ turn: { phase: "speaking" } });
    const finishReading = startReading(services.speech, { threadId, signal, onSpeak });
    await request;
    await finishReading();
    if (signal.aborted) return;
    const answer = getThread(threadId)?.messages.at(-1);
    if (answer?.status !== "failed") return void listen();
    failTurn(answer.failure === "offline", () =>
      speakAnswer(() => retryAnswer(services, threadId, { isBrief: true })),
    );
  }

  return {
    store,
    threadId,
    pause,
    listen: () => void listen(),
    end: () => suspendTurn("ended"),
    interrupt() {
      if (!isInPhase("thinking", "speaking")) return;
      void listen();
      stopAnswer(threadId);
    },
    toggleMute() {
      store.setState(({ isMuted }) => ({ isMuted: !isMuted }));
      if (isInPhase("listening", "muted")) void listen();
    },
  };
}
