import { act, screen } from "@testing-library/react-native";
import { Profiler } from "react";

import type { AnswerListener } from "@/api/ai-mode-api";

import { createFakeThread, createThreadStores } from "@dev/fakes/threads";
import { listMessages, sendMessage } from "@dev/testing/ai-mode";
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

/** Wraps the component `name` of `module` in a Profiler, whose id is its message's or `name`. */
function profileComponent(module: object, name: string, onRender: (id: string) => void): void {
  const Component = module[name];
  jest.spyOn(module, name).mockImplementation((props) => (
    <Profiler id={props.message?.id ?? name} onRender={(id) => onRender(id)}>
      <Component {...props} />
    </Profiler>
  ));
}

afterEach(() => jest.restoreAllMocks());

test("a streamed token renders only its message", async () => {
  const onRender = jest.fn();
  profileComponent(answerBubble, "AnswerBubble", onRender);
  profileComponent(questionBubble, "QuestionBubble", onRender);
  profileComponent(messageInput, "MessageInput", onRender);
  profileComponent(threadHeader, "ThreadHeader", onRender);
  let stream: AnswerListener;
  await renderThread(2, {
    streamAnswer: (_threadId, _request, listener) => new Promise(() => (stream = listener)),
  });
  await sendMessage("fix zipper");
  onRender.mockClear();

  act(() => stream.onText("Squeeze "));
  act(() => stream.onText("the slider."));

  const answerId = listMessages().at(-1)?.id;
  expect(onRender.mock.calls).toEqual([[answerId], [answerId]]);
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
