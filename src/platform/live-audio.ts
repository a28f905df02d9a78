import { AudioManager, AudioRecorder } from "react-native-audio-api";

import { encodeWavUri, measureDecibels } from "@/lib/wav";

import { LEVEL_INTERVAL_MS, type Microphone } from "./recorder";

const SAMPLE_RATE = 16_000;
const BUFFER_OPTIONS = {
  sampleRate: SAMPLE_RATE,
  bufferLength: (SAMPLE_RATE * LEVEL_INTERVAL_MS) / 1000,
  channelCount: 1,
};

export interface LiveAudioSession {
  /** To be passed to the `Recorder`. */
  microphone: Microphone;
  /** Deactivates the audio session, so that other apps can resume. */
  end(): Promise<void>;
}

/** The audio mode of a conversation, in which recording and speech alternate. */
export interface LiveAudio {
  /** `onInterrupted` is called when a phone call or another app takes the audio. */
  startSession(onInterrupted: () => void): Promise<LiveAudioSession>;
}

/** Keeps the samples in memory, so that no recording reaches the phone's storage. */
function createMicrophone(recorder: AudioRecorder): Microphone {
  return {
    async open() {
      const buffers: Float32Array[] = [];
      let sampleRate = SAMPLE_RATE;
      let hasFailed = false;
      function clearCallbacks(): void {
        recorder.clearOnAudioReady();
        recorder.clearOnError();
      }

      recorder.onError(() => (hasFailed = true));
      const subscribed = recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer, numFrames }) => {
        sampleRate = buffer.sampleRate;
        buffers.push(buffer.getChannelData(0).slice(0, numFrames));
      });
      const result = subscribed.status === "error" ? subscribed : await recorder.start();
      if (result.status === "error") {
        clearCallbacks();
        throw new Error(`AudioRecorder did not start: ${result.message}`);
      }

      return {
        readDecibels: () =>
          hasFailed ? undefined : measureDecibels(buffers.at(-1) ?? new Float32Array()),
        async close() {
          await recorder.stop();
          clearCallbacks();
          if (buffers.length === 0) return undefined;
          return { uri: encodeWavUri(buffers, sampleRate), name: "clip.wav", type: "audio/wav" };
        },
      };
    },
  };
}

/** Importing this module throws without the library's native module, as in Expo Go. */
export const deviceLiveAudio: LiveAudio = {
  async startSession(onInterrupted) {
    // Without defaultToSpeaker, iOS plays speech through the earpiece in this category.
    AudioManager.setAudioSessionOptions({
      iosCategory: "playAndRecord",
      iosMode: "default",
      iosOptions: ["defaultToSpeaker", "allowBluetoothHFP"],
      iosAllowHaptics: true,
    });
    await AudioManager.setAudioSessionActivity(true);
    AudioManager.observeAudioInterruptions("gainTransient");
    const subscription = AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") onInterrupted();
    });
    const recorder = new AudioRecorder();

    return {
      microphone: createMicrophone(recorder),
      async end() {
        subscription.remove();
        AudioManager.observeAudioInterruptions(false);
        // iOS refuses to deactivate a session that still records.
        await recorder.stop();
        await AudioManager.setAudioSessionActivity(false);
      },
    };
  },
};
