import type { Microphone } from "@/platform/recorder";

import type { FakeControls } from "./controls";

const CLIP = { uri: "file:///fake/clip.m4a", name: "clip.m4a", type: "audio/mp4" };
/** The lengths of a phrase and of the pause after it, in level readings. */
const PHRASE_LENGTH = 20;
const PAUSE_LENGTH = 14;

export interface FakeMicrophone extends Microphone {
  isOpen: boolean;
}

interface FakeSpeaker {
  isSilent?: () => boolean;
  /** Returns the URI of the clip that has just ended. */
  takeUri?: () => string;
}

/** A voice that rises, falls and pauses, unless `controls` make the microphone silent or busy. */
export function createFakeMicrophone(
  controls: FakeControls,
  { isSilent, takeUri }: FakeSpeaker = {},
): FakeMicrophone {
  const microphone: FakeMicrophone = {
    isOpen: false,
    async open() {
      if (controls.getState().isMicrophoneBusy) throw new Error("isMicrophoneBusy is set");
      microphone.isOpen = true;
      let readCount = 0;
      return {
        readDecibels() {
          const { isMicrophoneBusy, isMicrophoneSilent, isSpeakerPausing } = controls.getState();
          if (isMicrophoneBusy) return undefined;
          if (isMicrophoneSilent || isSilent?.()) return -160;
          const position = readCount++ % (PHRASE_LENGTH + PAUSE_LENGTH);
          if (isSpeakerPausing && position >= PHRASE_LENGTH) return -55;
          return -20 + 9 * Math.sin(readCount * 0.9);
        },
        async close() {
          microphone.isOpen = false;
          return { ...CLIP, uri: takeUri?.() ?? CLIP.uri };
        },
      };
    },
  };
  return microphone;
}
