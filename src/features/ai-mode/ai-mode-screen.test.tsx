import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { STEPS_ANSWER } from "@dev/fakes/answers";
import { PICKED_PHOTO } from "@dev/fakes/camera";
import { SPLIT_ZIPPER_PAGE } from "@dev/fakes/pages";
import { createFakeThread, createThreadStores } from "@dev/fakes/threads";
import {
  listAnswerRequests,
  listMessages,
  sendMessage,
  typeMessage,
  waitForAnswer,
} from "@dev/testing/ai-mode";
import { pressButton, renderApp } from "@dev/testing/render-app";

const EMPTY = { name: "AiMode" } as const;
const ASKED = { name: "AiMode", params: { prompt: "fix zipper" } } as const;

function renderAnswer(text: string) {
  const thread = createFakeThread("saved", [["fix zipper", { ...STEPS_ANSWER, text }]]);
  return renderApp({
    route: { name: "AiMode", params: { threadId: "saved" } },
    stores: createThreadStores([thread]),
  });
}

describe("asking", () => {
  test("a follow-up to an overview makes a thread of four messages", async () => {
    await renderApp({ route: { name: "Results", params: { query: "fix zipper" } } });

    await pressButton("Ask follow-up");
    await sendMessage("what tools?");
    await screen.findByRole("button", { name: "What if teeth are missing?" });

    const messages = listMessages();
    expect(messages.map(({ role }) => role)).toEqual(["user", "assistant", "user", "assistant"]);
    expect(messages[3]?.status).toBe("done");
    expect(messages[3]?.links).toHaveLength(3);
  });

  test("an example prompt is sent with one tap", async () => {
    const { services } = await renderApp({ route: EMPTY });

    await pressButton("How long should I boil an egg?");

    expect(listAnswerRequests(services)[0]?.messages[0]?.text).toBe(
      "How long should I boil an egg?",
    );
  });

  test("a question without an answer is followed by examples", async () => {
    await renderApp({ route: { name: "AiMode", params: { prompt: "Who won in 1966?" } } });

    await waitForAnswer();

    expect(await screen.findByRole("button", { name: /boil an egg/ })).toBeOnTheScreen();
  });

  test("a related question carries the subject of the answer", async () => {
    const { services } = await renderApp({ route: ASKED });

    await pressButton("What tools do I need?");

    expect(listAnswerRequests(services)[1]?.messages[1]?.subject).toBe("zipper");
  });

  test("only the last 20 messages are sent", async () => {
    const turns = Array.from({ length: 11 }, (): [string, typeof STEPS_ANSWER] => [
      "earlier",
      { text: "Earlier.", links: [] },
    ]);
    const { services } = await renderApp({
      route: { name: "AiMode", params: { threadId: "long" } },
      stores: createThreadStores([createFakeThread("long", turns)]),
    });

    await sendMessage("latest");

    const messages = listAnswerRequests(services)[0]?.messages;
    expect(messages).toHaveLength(20);
    expect(messages?.at(-1)?.text).toBe("latest");
  });

  test("only the newest photo is sent", async () => {
    const { services } = await renderApp({
      route: { name: "AiMode", params: { prompt: "what is this?", photoUri: "file:///old.jpg" } },
    });
    await waitForAnswer();

    await pressButton("Attach a photo");
    await pressButton("Send");

    expect(listAnswerRequests(services)[1]?.messages.map((item) => item.imageBase64)).toEqual([
      undefined,
      undefined,
      `base64:${PICKED_PHOTO.uri}`,
    ]);
  });

  test("a message over 2,000 characters cannot be sent", async () => {
    await renderApp({ route: EMPTY });

    typeMessage("a".repeat(2001));

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByText(/This one has 2001/)).toBeOnTheScreen();
  });

  test("going offline disables sending and keeps the draft", async () => {
    const { changeSettings } = await renderApp({ route: EMPTY });
    typeMessage("fix zipper");

    await changeSettings({ isOffline: true });

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByDisplayValue("fix zipper")).toBeOnTheScreen();
  });
});

describe("message states", () => {
  test("an answer is pending, then streaming, then done", async () => {
    await renderApp({ route: ASKED });

    for (const status of ["pending", "streaming", "done"]) {
      await waitFor(() => expect(listMessages()[1]?.status).toBe(status), { interval: 20 });
    }
  });

  test.each([
    ["a server error", { forcedErrorStatus: 500 }],
    ["a cut stream", { streamFault: "cut" as const }],
    ["a timeout", { latencyMs: 31_000 }],
  ])("%s fails the answer", async (_name, settings) => {
    await renderApp({ route: ASKED, settings });

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
    expect(listMessages()[1]?.status).toBe("failed");
  });

  test("Retry repeats the request with the same ids", async () => {
    const app = await renderApp({ route: ASKED, settings: { streamFault: "cut" } });
    await screen.findByRole("button", { name: "Retry" });
    await app.changeSettings({ streamFault: null });

    await pressButton("Retry");
    await waitForAnswer();

    const [first, second] = listAnswerRequests(app.services);
    expect(second).toEqual(first);
    expect(listMessages()).toHaveLength(2);
  });

  test("an answer that was streaming at a restart reopens as failed", async () => {
    const { restart } = await renderApp({ route: ASKED, settings: { streamFault: "stall" } });
    await screen.findByText(/Move the slider/);

    await restart(EMPTY);
    await pressButton("Threads");
    await pressButton(/^Fix zipper/);

    expect(screen.getByText("This answer was interrupted.")).toBeOnTheScreen();
  });

  test("Stop cancels the request and keeps the sentences so far", async () => {
    const { services } = await renderApp({ route: ASKED, settings: { streamFault: "stall" } });
    await screen.findByText(/Move the slider/);

    await pressButton("Stop");

    expect(jest.mocked(services.api.streamAnswer).mock.calls[0]?.[3]?.aborted).toBe(true);
    expect(screen.getByText(/Move the slider/)).toBeOnTheScreen();
  });

  test("Continue appends the rest as a new answer", async () => {
    await renderApp({ route: { name: "AiMode", params: { prompt: "metal vs coil" } } });

    await pressButton("Continue");
    await screen.findByText(/a new slider takes ten minutes/);

    expect(listMessages().map(({ role }) => role)).toEqual(["user", "assistant", "assistant"]);
  });

  test("Regenerate replaces the answer", async () => {
    await renderApp({ route: ASKED });

    await pressButton("Regenerate");
    await screen.findByText(/a new slider takes ten minutes/);

    expect(listMessages()).toHaveLength(2);
  });

  test("a failed regeneration restores the earlier answer", async () => {
    const { changeSettings } = await renderApp({ route: ASKED });
    await waitForAnswer();
    await changeSettings({ forcedErrorStatus: 500 });

    await pressButton("Regenerate");

    expect(listMessages()[1]).toMatchObject({ status: "done", text: STEPS_ANSWER.text });
  });

  test("Regenerate is absent where its flag excludes the region", async () => {
    await renderApp({ route: ASKED, settings: { regionBlockedFeatures: ["regenerate"] } });

    await screen.findByRole("button", { name: "Copy" });

    expect(screen.queryByRole("button", { name: "Regenerate" })).toBeNull();
  });
});

describe("an answer", () => {
  test("a citation opens the quoted passage", async () => {
    await renderAnswer("Squeeze it. [1]");

    await pressButton("Source 1: Mend It");

    expect(screen.getByText(/usually has a worn slider/)).toBeOnTheScreen();
  });

  test("a link chip opens its page", async () => {
    const { services } = await renderAnswer("Squeeze it. [1]");

    fireEvent.press(screen.getByRole("link", { name: /Mend It/ }));

    expect(services.links.openUrl).toHaveBeenCalledWith(SPLIT_ZIPPER_PAGE.url);
  });

  test("a Markdown link is plain text and an image is omitted", async () => {
    await renderAnswer("See [this page](http://a.example) now![alt](http://a.example/a.png)");

    expect(screen.getByText("See this page now")).toBeOnTheScreen();
  });

  test("Copy gives plain text with the links", async () => {
    const { services } = await renderAnswer("Use **pliers**. [1]");

    await pressButton("Copy");

    expect(services.clipboard.copyText).toHaveBeenCalledWith(
      expect.stringContaining(`Use pliers. [1]\n\n[1] ${SPLIT_ZIPPER_PAGE.url}`),
    );
  });

  test("Read aloud speaks neither Markdown nor citations", async () => {
    const { services } = await renderAnswer("Use **pliers**. [1]");

    await pressButton("Read aloud");

    expect(services.speech.speakText).toHaveBeenCalledWith("Use pliers.", "en");
  });

  test("Share thread includes the question", async () => {
    const { services } = await renderAnswer("Use pliers. [1]");

    await pressButton("Share thread");

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^fix zipper\n\nUse pliers/),
    );
  });

  test("scrolling up shows the jump button", async () => {
    await renderAnswer("Use pliers. [1]");
    const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 500 } };

    for (const y of [1500, 300]) {
      const nativeEvent = { ...sizes, contentOffset: { y } };
      fireEvent.scroll(screen.getByTestId("messages"), { nativeEvent });
    }

    expect(screen.getByRole("button", { name: "Jump to latest" })).toBeOnTheScreen();
  });
});

describe("image creation", () => {
  test("the create button is absent where its flag excludes the region", async () => {
    await renderApp({ route: EMPTY, settings: { regionBlockedFeatures: ["image_create"] } });

    await screen.findByRole("button", { name: "Attach a photo" });

    expect(screen.queryByRole("button", { name: "Create image" })).toBeNull();
  });

  test("a created image can be saved", async () => {
    const { services } = await renderApp({ route: EMPTY });
    await pressButton("Create image");
    await sendMessage("a lighthouse");

    await pressButton("Save");

    expect(services.photoLibrary.saveImage).toHaveBeenCalledWith(listMessages()[1]?.imageUri);
  });

  test("an attached photo is sent for editing", async () => {
    const { services } = await renderApp({ route: EMPTY });
    await pressButton("Attach a photo");
    await pressButton("Create image");

    await sendMessage("add snow");

    expect(jest.mocked(services.api.generateImage).mock.calls[0]?.[0]).toMatchObject({
      prompt: "add snow",
      imageBase64: `base64:${PICKED_PHOTO.uri}`,
    });
  });

  test("an image prompt is not sent as context, so the server never stores it", async () => {
    const { services } = await renderApp({ route: EMPTY });
    await pressButton("Create image");
    await sendMessage("a lighthouse");
    await screen.findByRole("button", { name: "Save" });

    await sendMessage("fix zipper");

    expect(listAnswerRequests(services)[0]?.messages).toHaveLength(1);
  });
});
