import { ApiError, getProblem } from "@/api/api-error";
import { showErrorToast } from "@/lib/error-message";

import {
  requestAnswer,
  requestImage,
  selectContext,
  type AnswerServices,
  type Attempt,
} from "./answer-requests";
import { isInProgress, type Message } from "./thread-model";
import { createMessage, getThread, setMessages, updateMessage, useThreadsStore } from "./threads";

export interface Question {
  text: string;
  imageUri?: string;
  /** Creates an image from `text`, or edits the photo, instead of answering. */
  isImageCreation?: boolean;
  /** Asks for one or two sentences, to be spoken. */
  isBrief?: boolean;
}

const controllerByThreadId = new Map<string, AbortController>();

// Deleting a message in progress, by any route, cancels its request.
useThreadsStore.subscribe(({ threads }) => {
  for (const [threadId, controller] of controllerByThreadId) {
    if (!isInProgress(threads[threadId]?.messages.at(-1))) controller.abort();
  }
});

function classifyFailure(error: unknown): Message["failure"] {
  if (!(error instanceof ApiError)) return "error";
  const problem = getProblem(error);
  if (error.kind === "timeout" || problem?.code === "timeout") return "timeout";
  if (problem?.status === 429 || problem?.code === "overloaded") return "busy";
  return error.kind === "unreachable" ? "offline" : "error";
}

function markStored(threadId: string, sentMessages: Message[]): void {
  const sentIds = new Set(sentMessages.map((message) => message.id));
  const messages = getThread(threadId)?.messages ?? [];
  setMessages(
    threadId,
    messages.map((message) =>
      sentIds.has(message.id) && !message.isTemporary ? { ...message, isStored: true } : message,
    ),
  );
}

/** The state machine of an answer: pending, then streaming, then done or failed. */
async function runAttempt(
  services: AnswerServices,
  request: Omit<Attempt, "signal" | "onUpdate">,
): Promise<Message | undefined> {
  const { threadId, answer, history, action } = request;
  const replaced = action === "regenerate" ? history.at(-1) : undefined;
  const earlierMessages = replaced ? history.slice(0, -1) : history;
  setMessages(threadId, [...earlierMessages, answer]);

  const controller = new AbortController();
  controllerByThreadId.set(threadId, controller);
  const { signal } = controller;
  const onUpdate = (fields: Partial<Message>): void => {
    if (!signal.aborted) updateMessage(threadId, answer.id, fields);
  };
  // A regeneration that yields nothing must not cost the user the earlier answer.
  const restoreReplaced = (): void => {
    const failed = getThread(threadId)?.messages.find((message) => message.id === answer.id);
    if (replaced && failed?.status === "failed") updateMessage(threadId, answer.id, replaced);
  };

  try {
    const send = answer.isImageCreation ? requestImage : requestAnswer;
    const fields = await send(services, { ...request, signal, onUpdate });
    if (fields.isStored && !signal.aborted) markStored(threadId, selectContext(earlierMessages));
    onUpdate({ ...fields, status: "done" });
  } catch (error) {
    if (replaced && !signal.aborted) showErrorToast(error);
    onUpdate({ status: "failed", failure: classifyFailure(error) });
  }
  if (controllerByThreadId.get(threadId) === controller) controllerByThreadId.delete(threadId);
  restoreReplaced();
  return getThread(threadId)?.messages.find((message) => message.id === answer.id);
}

function createPendingAnswer(fields?: Partial<Message>): Message {
  return createMessage({ role: "assistant", status: "pending", ...fields });
}

/** Stops the answer in progress. Its sentences so far stay, and can be continued. */
export function stopAnswer(threadId: string): void {
  const answer = getThread(threadId)?.messages.at(-1);
  if (!answer || !isInProgress(answer)) return;
  updateMessage(
    threadId,
    answer.id,
    answer.text ? { status: "done", canContinue: true } : { status: "failed", failure: "stopped" },
  );
}

/**
 * Appends a question to the thread, which it creates if `threadId` is new, and streams the answer
 * into the store. Resolves to the done or failed answer, or to undefined once that is deleted.
 */
export function sendQuestion(
  services: AnswerServices,
  threadId: string,
  { text, imageUri, isImageCreation, isBrief }: Question,
): Promise<Message | undefined> {
  stopAnswer(threadId);
  const history = [
    ...(getThread(threadId)?.messages ?? []).filter((message) => message.status === "done"),
    createMessage({ role: "user", text: text.trim(), imageUri, isImageCreation }),
  ];
  const answer = createPendingAnswer({ isImageCreation });
  return runAttempt(services, { threadId, history, answer, isBrief, action: "answer" });
}

/** Repeats the last request with the same ids, or answers a question that has no answer. */
export async function retryAnswer(
  services: AnswerServices,
  threadId: string,
  { isBrief }: Pick<Question, "isBrief"> = {},
): Promise<void> {
  const messages = getThread(threadId)?.messages ?? [];
  const failed = messages.at(-1)?.status === "failed" ? messages.at(-1) : undefined;
  const history = failed ? messages.slice(0, -1) : messages;
  const previous = history.at(-1);
  if (!previous || (!failed && previous.role !== "user")) return;
  const answer = createPendingAnswer({
    ...(failed && { id: failed.id }),
    isImageCreation: previous.isImageCreation,
    ...(previous.isTemporary && { isTemporary: true }),
  });
  const action = previous.role === "user" ? "answer" : "continue";
  await runAttempt(services, { threadId, history, answer, action, isBrief });
}

/** Replaces the last answer, or appends the rest of it as a new message. */
export async function reviseAnswer(
  services: AnswerServices,
  threadId: string,
  action: "regenerate" | "continue",
): Promise<void> {
  const history = getThread(threadId)?.messages ?? [];
  const last = history.at(-1);
  if (last?.role !== "assistant" || last.status !== "done") return;
  const answer = createPendingAnswer({
    ...(action === "regenerate" && { id: last.id }),
    ...(last.isTemporary && { isTemporary: true }),
  });
  await runAttempt(services, { threadId, history, answer, action });
}
