import { createFakeControls } from "@dev/fakes/controls";
import { createFakeLiveAudio } from "@dev/fakes/voice";
import { createFakeServices } from "@dev/testing/fake-services";

import { SILENCE_TIMEOUT_MS } from "@/lib/utterance";
import { getThread } from "@/stores/threads";

import { createConversation, ECHO_DECAY_MS, FRAME_TIMEOUT_MS } from "./conversation";

const UTTERANCE_MS = 2700;
const ANSWER_MS = 1000;
const advanceTime = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Starts a conversation whose speech lasts until `finishSpeech` is called. */
async function startConversation(settings = {}, captureFrame = async () => "file:///frame.jpg") {
  jest.useFakeTimers();
  const controls = createFakeControls({ liveQuestions: ["what is this plant"], ...settings });
  let resolveSpeech;
  const speech = {
    speakText: jest.fn(() => new Promise((resolve) => (resolveSpeech = resolve))),
    stopSpeaking: jest.fn(() => resolveSpeech?.()),
  };
  const liveAudio = createFakeLiveAudio(controls);
  const services = { ...createFakeServices(controls), speech, liveAudio };
  jest.spyOn(services.api, "streamAnswer");
  const conversation = createConversation(services, { onLevel: jest.fn(), captureFrame });
  conversation.listen();
  await advanceTime(0);
  return {
    ...services,
    conversation,
    controls,
    getTurn: () => conversation.store.getState().turn,
    getMessages: () => getThread(conversation.threadId)?.messages ?? [],
    async finishSpeech() {
      while (conversation.store.getState().turn.phase === "speaking") {
        resolveSpeech();
        await advanceTime(10);
      }
    },
  };
}

async function startSpeaking(settings) {
  const live = await startConversation(settings);
  await advanceTime(UTTERANCE_MS + ANSWER_MS);
  return live;
}

afterEach(() => jest.clearAllTimers());

test("an utterance is sent with the camera frame and asks for a brief answer", async () => {
  const { api } = await startSpeaking();

  expect(api.streamAnswer.mock.lastCall[1]).toMatchObject({
    isBrief: true,
    messages: [{ text: "what is this plant", imageBase64: "base64:file:///frame.jpg" }],
  });
});

test("a second turn follows without a tap", async () => {
  const live = await startSpeaking({ liveQuestions: ["what is this plant", "when do i water it"] });

  await live.finishSpeech();
  await advanceTime(ECHO_DECAY_MS + UTTERANCE_MS + ANSWER_MS);

  expect(live.getMessages().map(({ status }) => status)).toEqual(Array(4).fill("done"));
});

test("speech starts with the first sentence while the answer streams", async () => {
  const live = await startSpeaking({ liveQuestions: ["fix zipper"], streamFault: "stall" });

  expect(live.getMessages()[1].status).toBe("streaming");
  expect(live.speech.speakText).toHaveBeenCalledWith(
    "A zipper that splits usually has a worn slider.",
    expect.anything(),
  );
});

test("the microphone is closed while the app speaks and until the echo has decayed", async () => {
  const { liveAudio, finishSpeech } = await startSpeaking();
  expect(liveAudio.microphone.isOpen).toBe(false);

  await finishSpeech();
  expect(liveAudio.microphone.isOpen).toBe(false);
  await advanceTime(ECHO_DECAY_MS);

  expect(liveAudio.microphone.isOpen).toBe(true);
});

test("an interruption stops the speech and drops the queued sentences", async () => {
  const { conversation, speech, getTurn } = await startSpeaking();

  conversation.interrupt();
  await advanceTime(ANSWER_MS);

  expect(speech.stopSpeaking).toHaveBeenCalled();
  expect(speech.speakText).toHaveBeenCalledTimes(1);
  expect(getTurn().phase).toBe("listening");
});

test("silence keeps listening", async () => {
  const { liveAudio, getMessages } = await startConversation({ liveQuestions: [] });

  await advanceTime(3.5 * SILENCE_TIMEOUT_MS);

  expect(liveAudio.microphone.isOpen).toBe(true);
  expect(getMessages()).toEqual([]);
});

test("an empty transcript asks the user to repeat", async () => {
  const { getTurn } = await startSpeaking({ liveQuestions: [""] });

  expect(getTurn()).toEqual({ phase: "listening", isRepeat: true });
});

test("muting closes the microphone and discards the utterance", async () => {
  const { conversation, liveAudio, getMessages } = await startConversation();
  await advanceTime(1000);

  conversation.toggleMute();
  await advanceTime(UTTERANCE_MS);

  expect(liveAudio.microphone.isOpen).toBe(false);
  expect(getMessages()).toEqual([]);
});

test("muting during speech takes effect after the answer", async () => {
  const { conversation, finishSpeech, getTurn } = await startSpeaking();

  conversation.toggleMute();
  expect(getTurn().phase).toBe("speaking");
  await finishSpeech();

  expect(getTurn().phase).toBe("muted");
});

test("a phone call stops the speech and gives up the audio session", async () => {
  const { controls, liveAudio, speech, getTurn } = await startSpeaking();

  controls.setState({ isMicrophoneBusy: true });
  await advanceTime(ANSWER_MS);

  expect(getTurn().phase).toBe("paused");
  expect(speech.stopSpeaking).toHaveBeenCalled();
  expect(liveAudio.isActive).toBe(false);
});

test("a busy microphone is reported", async () => {
  const { getTurn } = await startConversation({ isMicrophoneBusy: true });

  expect(getTurn().phase).toBe("microphoneBusy");
});

test("a camera that does not respond delays the question by at most the timeout", async () => {
  const { getMessages } = await startConversation({}, () => new Promise(() => {}));

  await advanceTime(UTTERANCE_MS + FRAME_TIMEOUT_MS);

  expect(getMessages()[0]).toMatchObject({ text: "what is this plant", imageUri: undefined });
});

test("Retry after a lost connection needs no new utterance", async () => {
  const { controls, getTurn, getMessages } = await startSpeaking({ isOffline: true });
  expect(getTurn()).toMatchObject({ phase: "failed", isOffline: true });
  controls.setState({ isOffline: false });

  getTurn().retry();
  await advanceTime(ANSWER_MS);

  expect(getMessages().map(({ status }) => status)).toEqual(["done", "done"]);
});

test("Retry after a cut stream repeats the brief request without a second question", async () => {
  const live = await startSpeaking({ liveQuestions: ["fix zipper"], streamFault: "cut" });
  await live.finishSpeech();
  live.controls.setState({ streamFault: null });

  live.getTurn().retry();
  await advanceTime(ANSWER_MS);

  expect(live.getMessages().map(({ status }) => status)).toEqual(["done", "done"]);
  expect(live.api.streamAnswer.mock.lastCall[1].isBrief).toBe(true);
});

test("a transcript that arrives after End asks nothing", async () => {
  const { conversation, getTurn, getMessages } = await startConversation({ latencyMs: 3000 });
  await advanceTime(UTTERANCE_MS);

  conversation.end();
  await advanceTime(10_000);

  expect(getMessages()).toEqual([]);
  expect(getTurn().phase).toBe("ended");
});

test("an answer that arrives after End is saved and not spoken", async () => {
  const { conversation, speech, getMessages } = await startConversation({ latencyMs: 3000 });
  await advanceTime(UTTERANCE_MS + 3000);

  conversation.end();
  await advanceTime(10_000);

  expect(getMessages()[1].status).toBe("done");
  expect(speech.speakText).not.toHaveBeenCalled();
});

test.each(["listen", "interrupt", "toggleMute", "pause"])(
  "%s after End leaves the microphone closed",
  async (action) => {
    const { conversation, liveAudio, getTurn } = await startConversation();
    conversation.end();

    conversation[action]();
    await advanceTime(1000);

    expect(liveAudio.microphone.isOpen).toBe(false);
    expect(getTurn().phase).toBe("ended");
  },
);
