import { createStore, type StoreApi } from "zustand";

import type { ServerMessage } from "@/api/ai-mode-api";
import type { SearchEntry } from "@/api/history-api";
import type { FeatureKey } from "@/stores/flags";

import type { SCENES } from "./camera";

const DEFAULT_SETTINGS = {
  latencyMs: 0,
  /** The HTTP status with which every call fails, or 0 for none. */
  forcedErrorStatus: 0,
  isOffline: false,
  /** Launches with a stored session of `FAKE_USER`. */
  isSignedIn: false,
  accountSavesHistory: true,
  accountHistory: [] as SearchEntry[],
  accountMessages: [] as ServerMessage[],
  /** What happens to a stream after its first two events. */
  streamFault: null as "cut" | "stall" | null,
  /** The interests that the account follows at launch, or null for all. */
  followedInterests: null as string[] | null,
  hasFeedSources: true,
  /** The flags that exclude the user's region, and those whose component is missing. */
  regionBlockedFeatures: [] as FeatureKey[],
  unconfiguredFeatures: [] as FeatureKey[],
  isCameraDenied: false,
  /** Another app holds the camera. */
  isCameraBusy: false,
  /** The picture that replaces the camera's. */
  cameraScene: null as keyof typeof SCENES | null,
  /** A Lens result that replaces the one for `cameraScene`. */
  lensResult: null as "empty" | "qr" | "barcode" | "unclear" | null,
  translationResult: null as "no_text" | "source_unknown" | null,
  isMicrophoneDenied: false,
  /** Another app holds the microphone, as during a call. */
  isMicrophoneBusy: false,
  isMicrophoneSilent: false,
  isSongUnknown: false,
  /** The fake voice pauses long enough to end an utterance. */
  isSpeakerPausing: true,
  /** What is said to the listening sheet, and what remains to be said to Live. */
  voiceTranscript: "fix zipper",
  liveQuestions: ["what is this plant", "how often do i water it"],
  isSpeechStalled: false,
};

export type FakeSettings = typeof DEFAULT_SETTINGS;

/** The settings that the fakes read on every call. Tests and the dev panel change them. */
export type FakeControls = StoreApi<FakeSettings>;

export function createFakeControls(settings?: Partial<FakeSettings>): FakeControls {
  return createStore(() => ({ ...DEFAULT_SETTINGS, ...settings }));
}

/** The dev panel's numeric settings. */
export const CHOICES = [
  { key: "latencyMs", label: "Latency (ms)", values: [0, 500, 3000, 31_000] },
  { key: "forcedErrorStatus", label: "Forced error", values: [0, 401, 403, 429, 500] },
] as const;

/** The dev panel's switches. */
export const TOGGLES = [
  { key: "isOffline", label: "Offline" },
  { key: "isCameraDenied", label: "Camera denied" },
  { key: "isMicrophoneDenied", label: "Microphone denied" },
  { key: "isMicrophoneBusy", label: "Microphone busy" },
  { key: "isMicrophoneSilent", label: "Microphone silent" },
  { key: "isSongUnknown", label: "Song at confidence 0.3" },
] as const;
