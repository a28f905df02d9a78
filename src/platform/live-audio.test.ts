import { AudioManager, AudioRecorder } from "react-native-audio-api";

import { deviceLiveAudio } from "./live-audio";

jest.mock("react-native-audio-api", () => {
  const succeed = () => ({ status: "success" });
  const recorder = {
    onAudioReady: jest.fn(succeed),
    start: jest.fn(async () => succeed()),
    stop: jest.fn(async () => succeed()),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
  };
  return {
    AudioRecorder: jest.fn(() => recorder),
    AudioManager: {
      setAudioSessionOptions: jest.fn(),
      setAudioSessionActivity: jest.fn(async () => {}),
      observeAudioInterruptions: jest.fn(),
      addSystemEventListener: jest.fn(() => ({ remove: jest.fn() })),
    },
  };
});

const recorder = new AudioRecorder();

async function openCapture() {
  const { microphone } = await deviceLiveAudio.startSession(jest.fn());
  return microphone.open();
}

function deliverSamples(samples) {
  const buffer = { sampleRate: 16_000, getChannelData: () => Float32Array.from(samples) };
  recorder.onAudioReady.mock.lastCall[1]({ buffer, numFrames: samples.length });
}

test("the session plays speech through the loudspeaker", async () => {
  await deviceLiveAudio.startSession(jest.fn());

  const [options] = AudioManager.setAudioSessionOptions.mock.lastCall;
  expect(options.iosOptions).toContain("defaultToSpeaker");
});

test("a system interruption is reported", async () => {
  const onInterrupted = jest.fn();
  await deviceLiveAudio.startSession(onInterrupted);

  AudioManager.addSystemEventListener.mock.lastCall[1]({ type: "began" });

  expect(onInterrupted).toHaveBeenCalled();
});

test("the level is that of the newest buffer", async () => {
  const capture = await openCapture();

  deliverSamples([1, -1]);
  deliverSamples([0.1, -0.1]);

  expect(capture.readDecibels()).toBeCloseTo(-20);
});

test("the clip is a WAV file of all buffers, clipped to 16 bits", async () => {
  const capture = await openCapture();
  deliverSamples([0, 2]);
  deliverSamples([-1]);

  const { uri } = await capture.close();

  expect(Buffer.from(uri.split(",")[1], "base64").toString("hex")).toBe(
    "524946462a00000057415645666d74201000000001000100803e0000007d0000020010006461746106000000" +
      "0000ff7f0180",
  );
});

test("a recorder that does not start rejects", async () => {
  recorder.start.mockResolvedValueOnce({ status: "error", message: "busy" });

  await expect(openCapture()).rejects.toThrow("busy");
});
