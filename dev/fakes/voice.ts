import type { VoiceApi } from "@/api/voice-api";
import type { LiveAudio } from "@/platform/live-audio";
import type { Speech } from "@/platform/speech";

import type { FakeControls } from "./controls";
import { createFakeMicrophone, type FakeMicrophone } from "./microphone";

const SPOKEN_SCHEME = "spoken:";

export interface FakeLiveAudio extends LiveAudio {
  isActive: boolean;
  microphone: FakeMicrophone;
}

/** A clip from Live's fake microphone carries its words. Any other gives `voiceTranscript`. */
export function createFakeVoiceApi(controls: FakeControls): VoiceApi {
  return {
    transcribeAudio: async ({ audio }) =>
      "uri" in audio && audio.uri.startsWith(SPOKEN_SCHEME)
        ? audio.uri.slice(SPOKEN_SCHEME.length)
        : controls.getState().voiceTranscript,
  };
}

/** Speaks each of `liveQuestions` once and is then silent. `isMicrophoneBusy` is a phone call. */
export function createFakeLiveAudio(controls: FakeControls): FakeLiveAudio {
  const microphone = createFakeMicrophone(controls, {
    isSilent: () => controls.getState().liveQuestions.length === 0,
    takeUri() {
      const [question = "", ...liveQuestions] = controls.getState().liveQuestions;
      controls.setState({ liveQuestions });
      return SPOKEN_SCHEME + question;
    },
  });
  const liveAudio: FakeLiveAudio = {
    isActive: false,
    microphone,
    async startSession(onInterrupted) {
      liveAudio.isActive = true;
      const unsubscribe = controls.subscribe((settings, previous) => {
        if (settings.isMicrophoneBusy && !previous.isMicrophoneBusy) onInterrupted();
      });
      return {
        microphone,
        async end() {
          unsubscribe();
          liveAudio.isActive = false;
        },
      };
    },
  };
  return liveAudio;
}

/** Speaks on `device`, or with `isSpeechStalled`, silently and without end. */
export function createFakeSpeech(controls: FakeControls, device: Speech): Speech {
  return {
    ...device,
    speakText: (text, language) =>
      controls.getState().isSpeechStalled
        ? new Promise(() => {})
        : device.speakText(text, language),
  };
}
