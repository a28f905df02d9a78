import { AppState } from "react-native";

import { createRecorder, LEVEL_INTERVAL_MS } from "./recorder";

const CLIP = { uri: "file:///clip.m4a", name: "clip.m4a", type: "audio/mp4" };

function startRecording() {
  const capture = {
    readDecibels: jest.fn((): number | undefined => -35),
    close: jest.fn(async () => CLIP),
  };
  const microphone = { open: jest.fn(async () => capture) };
  const listeners = { onLevel: jest.fn(), onFailure: jest.fn() };
  const recorder = createRecorder(microphone);
  return { capture, microphone, recorder, recording: recorder.start(listeners), ...listeners };
}

const advanceOneInterval = () => jest.advanceTimersByTimeAsync(LEVEL_INTERVAL_MS);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove: jest.fn() });
});

test("levels are reported from 0 to 1", async () => {
  const { onLevel } = startRecording();

  await advanceOneInterval();

  expect(onLevel).toHaveBeenCalledWith(0.5);
});

test("stopping twice closes the microphone once and returns the same clip", async () => {
  const { recording, capture } = startRecording();
  await advanceOneInterval();

  expect([await recording.stop(), await recording.stop()]).toEqual([CLIP, CLIP]);
  expect(capture.close).toHaveBeenCalledTimes(1);
});

test("stopping while the microphone opens closes it afterwards", async () => {
  const { recording, microphone, capture } = startRecording();
  microphone.open.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 500, capture)));
  await advanceOneInterval();

  void recording.stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(capture.close).toHaveBeenCalled();
});

test("a system interruption is reported and closes the microphone", async () => {
  const { capture, onFailure } = startRecording();
  capture.readDecibels.mockReturnValue(undefined);

  await advanceOneInterval();

  expect(onFailure.mock.calls).toEqual([["interrupted"]]);
  expect(capture.close).toHaveBeenCalled();
});

test("moving to the background is an interruption", async () => {
  const { onFailure } = startRecording();
  await advanceOneInterval();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("background");

  expect(onFailure).toHaveBeenCalledWith("interrupted");
});

test("a microphone that fails to open is unavailable", async () => {
  const { microphone, onFailure } = startRecording();
  microphone.open.mockRejectedValue(new Error("in use"));

  await advanceOneInterval();

  expect(onFailure).toHaveBeenCalledWith("unavailable");
});

test("a second recording does not open the microphone before the first has closed it", async () => {
  const { recorder, microphone, capture } = startRecording();
  capture.close.mockReturnValue(new Promise(() => {}));
  await advanceOneInterval();

  recorder.start({ onFailure: jest.fn() });
  await advanceOneInterval();

  expect(microphone.open).toHaveBeenCalledTimes(1);
});
