import { z } from "zod";
import { create } from "zustand";

import { getProblem } from "@/api/api-error";
import type { Overview } from "@/api/types";
import { convertOverviewText } from "@/lib/answer-text";
import { createId } from "@/lib/create-id";

import { defineQueuedOperation } from "./offline-queue";
import { getUserId } from "./session";
import { useSettingsStore } from "./settings";
import { withMessages, type Message, type Thread } from "./thread-model";
import { persistThreads, type ThreadsState } from "./thread-persistence";
import { isInRange, registerUserData, type TimeRange } from "./user-data";

export const useThreadsStore = create<ThreadsState>(() => ({ threads: {} }));
persistThreads(useThreadsStore);

export function useThread(threadId: string | undefined): Thread | undefined {
  return useThreadsStore(({ threads }) => (threadId ? threads[threadId] : undefined));
}

export function getThread(threadId: string): Thread | undefined {
  return useThreadsStore.getState().threads[threadId];
}

/** Replaces each thread by the result of `update`, and removes it when that is undefined. */
export function updateThreads(update: (thread: Thread) => Thread | undefined): void {
  useThreadsStore.setState(({ threads }) => {
    const kept = Object.values(threads).flatMap((thread) => update(thread) ?? []);
    return { threads: Object.fromEntries(kept.map((thread) => [thread.id, thread])) };
  });
}

/** Sets the messages of a thread. It creates the thread, or removes it when there are none. */
export function setMessages(threadId: string, messages: Message[]): void {
  useThreadsStore.setState(({ threads }) => {
    const { [threadId]: thread = { id: threadId, userId: getUserId() }, ...others } = threads;
    if (messages.length === 0) return { threads: others };
    return { threads: { ...threads, [threadId]: withMessages(thread, messages) } };
  });
}

/** Does nothing when the message has been deleted. */
export function updateMessage(threadId: string, messageId: string, fields: Partial<Message>): void {
  const messages = getThread(threadId)?.messages ?? [];
  if (!messages.some((message) => message.id === messageId)) return;
  setMessages(
    threadId,
    messages.map((message) => (message.id === messageId ? { ...message, ...fields } : message)),
  );
}

export function createMessage(fields: Pick<Message, "role"> & Partial<Message>): Message {
  return {
    id: createId(),
    text: "",
    links: [],
    status: "done",
    createdAt: Date.now(),
    isTemporary: !useSettingsStore.getState().saveHistory,
    ...fields,
  };
}

/** Starts a thread with a search and its overview, and returns its id. */
export function seedThread(query: string, { text, citations }: Overview): string {
  const threadId = createId();
  setMessages(threadId, [
    createMessage({ role: "user", text: query }),
    createMessage({
      role: "assistant",
      kind: "quoted",
      text: convertOverviewText(text),
      links: citations,
    }),
  ]);
  return threadId;
}

const enqueueThreadDeletion = defineQueuedOperation({
  type: "deleteThread",
  schema: z.object({ id: z.string() }),
  scope: "account",
  execute: (api, { id }) =>
    api.deleteThread(id).catch((error: unknown) => {
      if (getProblem(error)?.status !== 404) throw error;
    }),
});

export function deleteThread(threadId: string): void {
  const isInAccount = getThread(threadId)?.userId !== undefined;
  setMessages(threadId, []);
  if (isInAccount) enqueueThreadDeletion({ id: threadId });
}

/** An answer goes with its question. The server returns what remains of an unopened thread. */
function removeMessagesInRange(thread: Thread, range: TimeRange): Thread | undefined {
  if (thread.updatedAt < range.since) return thread;
  let isQuestionRemoved = false;
  const messages = thread.messages.filter((message) => {
    const isRemoved = isInRange(message.createdAt, range);
    if (message.role === "user") isQuestionRemoved = isRemoved;
    return !isRemoved && !isQuestionRemoved;
  });
  return messages.length > 0 ? withMessages(thread, messages) : undefined;
}

registerUserData({
  deleteRange: (range) => updateThreads((thread) => removeMessagesInRange(thread, range)),
  clearAccount: (userId) =>
    updateThreads((thread) => (thread.userId === userId ? undefined : thread)),
  exportData: () => ({
    deviceThreads: Object.values(useThreadsStore.getState().threads).filter((thread) =>
      thread.messages.some((message) => !message.isStored),
    ),
  }),
});
