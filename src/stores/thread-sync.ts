import type { ServerMessage } from "@/api/ai-mode-api";
import { getProblem } from "@/api/api-error";
import type { SearchApi } from "@/api/search-api";
import { filterAnswer } from "@/lib/answer-text";

import { findNextOperation, useQueueStore } from "./offline-queue";
import { getUserId } from "./session";
import { isInProgress, withMessages, type Message, type Thread } from "./thread-model";
import { getThread, setMessages, updateThreads, useThreadsStore } from "./threads";

export function convertServerMessage({
  threadId: _threadId,
  createdAt,
  ...message
}: ServerMessage): Message {
  return { ...message, ...filterAnswer(message), createdAt: Date.parse(createdAt) };
}

/**
 * Resolves to undefined when the response may predate a deletion or a sign-out on this device,
 * because merging it would bring deleted text back.
 */
async function fetchUnlessStale<Result>(fetch: () => Promise<Result>): Promise<Result | undefined> {
  const userId = getUserId();
  const { operations } = useQueueStore.getState();
  const hasQueuedDeletion = findNextOperation()?.userId !== undefined;
  const result = await fetch();
  const isCurrent = userId === getUserId() && operations === useQueueStore.getState().operations;
  return isCurrent && !hasQueuedDeletion ? result : undefined;
}

function removeStoredMessages(thread: Thread): Thread | undefined {
  const messages = thread.messages.filter((message) => !message.isStored);
  return messages.length > 0 ? withMessages(thread, messages) : undefined;
}

/** Adds the threads of the user's other devices, and removes those that were deleted there. */
export async function syncThreadList(api: SearchApi): Promise<void> {
  const userId = getUserId();
  const threadsBefore = useThreadsStore.getState().threads;
  const serverThreads = await fetchUnlessStale(() => api.listThreads());
  if (!serverThreads) return;

  const serverIds = new Set(serverThreads.map((thread) => thread.id));
  updateThreads((thread) => {
    const isDeleted =
      thread.userId === userId && !serverIds.has(thread.id) && thread === threadsBefore[thread.id];
    return isDeleted ? removeStoredMessages(thread) : thread;
  });
  useThreadsStore.setState(({ threads }) => {
    const changed = serverThreads.flatMap(({ id, title, ...times }): [string, Thread][] => {
      const { messages = [], updatedAt = 0 } = threads[id] ?? {};
      const serverTime = Date.parse(times.updatedAt);
      return serverTime > updatedAt
        ? [[id, { id, userId, title, messages, updatedAt: serverTime }]]
        : [];
    });
    return { threads: { ...threads, ...Object.fromEntries(changed) } };
  });
}

async function listMessagesOrNone(api: SearchApi, threadId: string): Promise<ServerMessage[]> {
  try {
    return await api.listMessages(threadId);
  } catch (error) {
    if (getProblem(error)?.status === 404) return [];
    throw error;
  }
}

/** Takes the server's messages of a thread, and keeps the photos and messages that only this device has. */
export async function syncMessages(api: SearchApi, threadId: string): Promise<void> {
  const thread = getThread(threadId);
  if (!thread?.userId || isInProgress(thread.messages.at(-1))) return;
  const serverMessages = await fetchUnlessStale(() => listMessagesOrNone(api, threadId));
  const localMessages = getThread(threadId)?.messages;
  if (!serverMessages || localMessages !== thread.messages) return;

  const stored = serverMessages.map(convertServerMessage).map((message) => {
    const local = localMessages.find((candidate) => candidate.id === message.id);
    return local ? { ...message, imageUri: local.imageUri, createdAt: local.createdAt } : message;
  });
  const unstored = localMessages.filter(
    (message) => !message.isStored && !stored.some((candidate) => candidate.id === message.id),
  );
  setMessages(
    threadId,
    [...stored, ...unstored].sort((first, second) => first.createdAt - second.createdAt),
  );
}
