import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import type { LiveAudio } from "@/platform/live-audio";
import { deviceMicrophone } from "@/platform/microphone";
import type { Microphone } from "@/platform/recorder";

import { browserMicrophone } from "./browser-microphone";

function createStandIn(microphone: Microphone): LiveAudio {
  return { startSession: async () => ({ microphone, end: async () => {} }) };
}

/** Only a development build has the native module without which react-native-audio-api throws. */
export function createDevLiveAudio(): LiveAudio {
  if (Platform.OS === "web") return createStandIn(browserMicrophone);
  if (isRunningInExpoGo()) return createStandIn(deviceMicrophone);
  return {
    async startSession(onInterrupted) {
      const { deviceLiveAudio } = await import("@/platform/live-audio");
      return deviceLiveAudio.startSession(onInterrupted);
    },
  };
}
