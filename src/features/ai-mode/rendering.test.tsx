import { act, fireEvent, screen } from "@testing-library/react-native";

import type { AnswerListener } from "@/api/ai-mode-api";

import { createFakeThread, createThreadStores } from "@dev/fakes/threads";
import { sendMessage } from "@dev/testing/ai-mode";
import { profileComponent } from "@dev/testing/profile-component";
import { pressButton, renderApp } from "@dev/testing/render-app";

import * as answerBubble from "./answer-bubble";
import * as messageInput from "./message-input";
import { TURNS_PER_PAGE } from "./message-list";
import * as questionBubble from "./question-bubble";
import * as threadHeader from "./thread-header";

function renderThread(turnCount: number, api = {}) {
  const turns = Array.from({ length: turnCount }, (_, index) => [
    `Question ${index + 1}`,
    { text: "An answer.", links: [] },
  ]);
  return renderApp({
    route: { name: "AiMode", params: { threadId: "saved" } },
    stores: createThreadStores([createFakeThread("saved", turns)]),
    api,
  });
}

afterEach(() => jest.restoreAllMocks());

test("a streamed token renders only its message", async () => {
  const onAnswerRender = profileComponent(answerBubble, "AnswerBubble");
  const onQuestionRender = profileComponent(questionBubble, "QuestionBubble");
  const onInputRender = profileComponent(messageInput, "MessageInput");
  const onHeaderRender = profileComponent(threadHeader, "ThreadHeader");
  let stream: AnswerListener;
  await renderThread(2, {
    streamAnswer: (_threadId, _request, listener) => new Promise(() => (stream = listener)),
  });
  await sendMessage("fix zipper");
  jest.clearAllMocks();

  act(() => stream.onText("Squeeze the slider."));

  // The thread has three answers.
  expect(onAnswerRender).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Squeeze the slider.")).toBeOnTheScreen();
  expect(onQuestionRender).not.toHaveBeenCalled();
  expect(onInputRender).not.toHaveBeenCalled();
  expect(onHeaderRender).not.toHaveBeenCalled();
});

test("a thread of 200 messages mounts only its last page", async () => {
  await renderThread(100);

  expect(screen.getAllByText(/^Question \d\d+$/)).toHaveLength(TURNS_PER_PAGE);
  expect(screen.getByText("Question 100")).toBeOnTheScreen();
});

test("earlier messages are shown on request", async () => {
  await renderThread(TURNS_PER_PAGE + 2);
  expect(screen.queryByText("Question 2")).toBeNull();

  await pressButton("Show earlier messages");

  expect(screen.getByTestId("messages").props.data).toHaveLength(TURNS_PER_PAGE + 2);
  expect(screen.queryByRole("button", { name: "Show earlier messages" })).toBeNull();
});

test("a question that is sent from an earlier page returns to the last page", async () => {
  await renderThread(100);
  const sizes = { contentSize: { height: 2000 }, layoutMeasurement: { height: 500 } };
  for (const y of [1500, 0]) {
    const nativeEvent = { ...sizes, contentOffset: { y } };
    fireEvent.scroll(screen.getByTestId("messages"), { nativeEvent });
  }
  await pressButton("Show earlier messages");

  await sendMessage("fix zipper");

  expect(screen.getByTestId("messages").props.data).toHaveLength(TURNS_PER_PAGE);
  expect(screen.getByText("fix zipper")).toBeOnTheScreen();
});
