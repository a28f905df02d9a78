import type { Microphone } from "@/platform/recorder";

import type { FakeControls } from "./controls";

const CLIP = { uri: "file:///fake/clip.m4a", name: "clip.m4a", type: "audio/mp4" };

export interface FakeMicrophone extends Microphone {
  isOpen: boolean;
}

/** A voice that rises and falls, unless `controls` make the microphone silent or busy. */
export function createFakeMicrophone(controls: FakeControls): FakeMicrophone {
  const microphone: FakeMicrophone = {
    isOpen: false,
    async open() {
      if (controls.getState().isMicrophoneBusy) throw new Error("isMicrophoneBusy is set");
      microphone.isOpen = true;
      let readCount = 0;
      return {
        readDecibels() {
          const { isMicrophoneBusy, isMicrophoneSilent } = controls.getState();
          if (isMicrophoneBusy) return undefined;
          return isMicrophoneSilent ? -160 : -20 + 9 * Math.sin(readCount++ * 0.9);
        },
        async close() {
          microphone.isOpen = false;
          return CLIP;
        },
      };
    },
  };
  return microphone;
}
