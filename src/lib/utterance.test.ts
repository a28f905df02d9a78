import { createRecorder } from "@/platform/recorder";

import { MAX_RECORDING_MS, recordUtterance, SILENCE_TIMEOUT_MS } from "./utterance";

const CLIP = { uri: "file:///clip.m4a" };

function startRecording(readDecibels) {
  jest.useFakeTimers();
  const recorder = createRecorder({
    open: async () => ({ readDecibels, close: async () => CLIP }),
  });
  const controller = new AbortController();
  const callbacks = { onClip: jest.fn(), onFailure: jest.fn() };
  const finish = recordUtterance(recorder, { signal: controller.signal, ...callbacks });
  return { ...callbacks, controller, finish };
}

test("endless speech is cut off below the server's limit", async () => {
  let readCount = 0;
  const { onClip } = startRecording(() => (readCount++ % 8 < 4 ? -15 : -50));

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS + 100);

  expect(onClip).toHaveBeenCalledWith(CLIP);
});

test("silence times out without a clip", async () => {
  const { onClip, onFailure } = startRecording(() => -160);

  await jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS + 100);

  expect(onFailure).toHaveBeenCalledWith("silent");
  expect(onClip).not.toHaveBeenCalled();
});

test("aborting while the microphone closes drops the clip", async () => {
  const { onClip, controller, finish } = startRecording(() => -20);
  await jest.advanceTimersByTimeAsync(500);

  finish();
  controller.abort();
  await jest.advanceTimersByTimeAsync(100);

  expect(onClip).not.toHaveBeenCalled();
});
