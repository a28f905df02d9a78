import { AudioModule, RecordingPresets, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import type { Microphone } from "./recorder";

const PRESET = RecordingPresets.HIGH_QUALITY;

const RECORDING_OPTIONS = {
  ...PRESET,
  // The native constructor reads the format from the top level, where `useAudioRecorder` puts it.
  ...Platform.select<object>({ ios: PRESET.ios, android: PRESET.android }),
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};

function setRecordingMode(allowsRecording: boolean): Promise<void> {
  // Mixing keeps music from another app playing, so that it can be identified.
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
  });
}

/** In the default session of iOS, the silent switch would mute an answer that is read aloud. */
export function prepareAudioSession(): void {
  if (Platform.OS === "ios") setRecordingMode(false).catch(console.warn);
}

/** Records AAC in an M4A file. Only the `Recorder` opens it. */
export const deviceMicrophone: Microphone = {
  async open() {
    // eslint-disable-next-line import/namespace -- AudioModule is a native object, which the rule takes for a namespace.
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    async function releaseSession(): Promise<void> {
      recorder.release();
      await setRecordingMode(false);
    }

    try {
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    } catch (error) {
      await releaseSession();
      throw error;
    }

    return {
      readDecibels() {
        const { isRecording, metering = -Infinity } = recorder.getStatus();
        return isRecording ? metering : undefined;
      },
      async close() {
        try {
          await recorder.stop();
          const { uri } = recorder;
          return uri ? { uri, name: "clip.m4a", type: "audio/mp4" } : undefined;
        } finally {
          await releaseSession();
        }
      },
    };
  },
};
