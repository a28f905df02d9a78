import type { Translation } from "@/api/translation-api";

import { FRAME_INTERVAL_MS, RETRY_INTERVAL_MS, startFrameSampler } from "./frame-sampler";

const FRENCH: Translation = {
  status: "translated",
  sourceLanguage: "fr",
  targetLanguage: "en",
  blocks: [],
};

function startSampler(translateFrame: jest.Mock) {
  const callbacks = { onFrame: jest.fn(), onError: jest.fn() };
  const stop = startFrameSampler({ takeFrame: async () => "frame", translateFrame, ...callbacks });
  return { stop, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("only one request is in flight", async () => {
  const translateFrame = jest.fn(() => new Promise(() => undefined));
  startSampler(translateFrame);

  await jest.advanceTimersByTimeAsync(10 * FRAME_INTERVAL_MS);

  expect(translateFrame).toHaveBeenCalledTimes(1);
});

test("the detected language is the hint for the next frame", async () => {
  const translateFrame = jest.fn().mockResolvedValue(FRENCH);
  startSampler(translateFrame);

  await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

  expect(translateFrame.mock.calls.map(([, hint]) => hint)).toEqual([undefined, "fr"]);
});

test("a failure is reported and retried after the longer interval", async () => {
  const translateFrame = jest.fn().mockRejectedValue(new Error("refused"));
  const { onError } = startSampler(translateFrame);

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(onError).toHaveBeenCalledTimes(2);
});

test("an answer that arrives after the stop is dropped", async () => {
  const answerLate = () => new Promise((resolve) => setTimeout(resolve, 100, FRENCH));
  const { stop, onFrame } = startSampler(jest.fn(answerLate));
  await jest.advanceTimersByTimeAsync(50);

  stop();
  await jest.advanceTimersByTimeAsync(10 * FRAME_INTERVAL_MS);

  expect(onFrame).not.toHaveBeenCalled();
});
