// Each hook subscribes to one part of a thread, so that a streamed token renders only its message.
import { useShallow } from "zustand/react/shallow";

import { isInProgress, type Message, type Thread } from "@/stores/thread-model";
import { useThreadsStore } from "@/stores/threads";

/** What the screen needs of a thread, apart from its messages. */
export interface ThreadSummary extends Pick<Thread, "id" | "userId" | "title"> {
  /** False for another device's thread until its messages arrive. */
  isLoaded: boolean;
  hasAnswer: boolean;
  isAnswering: boolean;
  isTemporary: boolean;
}

function summarizeThread({ id, userId, title, messages }: Thread): ThreadSummary {
  return {
    id,
    userId,
    title,
    isLoaded: messages.length > 0,
    hasAnswer: messages.some(
      ({ role, status, text }) => role === "assistant" && status === "done" && text !== "",
    ),
    isAnswering: isInProgress(messages.at(-1)),
    isTemporary: messages.at(-1)?.isTemporary ?? false,
  };
}

export function useThreadSummary(threadId: string | undefined): ThreadSummary | undefined {
  return useThreadsStore(
    useShallow(({ threads }) => {
      const thread = threadId === undefined ? undefined : threads[threadId];
      return thread && summarizeThread(thread);
    }),
  );
}

/**
 * A turn is a question with its answer and the continuations of that answer. Its id is that of its
 * first message.
 */
function groupMessageIdsByTurn(messages: Message[] = []): Map<string, string[]> {
  const messageIdsByTurnId = new Map<string, string[]>();
  let messageIds: string[] = [];
  for (const [index, { id, role }] of messages.entries()) {
    if (role === "user" || index === 0) {
      messageIds = [];
      messageIdsByTurnId.set(id, messageIds);
    }
    messageIds.push(id);
  }
  return messageIdsByTurnId;
}

export function useTurnIds(threadId: string): string[] {
  return useThreadsStore(
    useShallow(({ threads }) => [...groupMessageIdsByTurn(threads[threadId]?.messages).keys()]),
  );
}

export function useMessageIds(threadId: string, turnId: string): string[] {
  return useThreadsStore(
    useShallow(
      ({ threads }) => groupMessageIdsByTurn(threads[threadId]?.messages).get(turnId) ?? [],
    ),
  );
}

export function useMessage(threadId: string, messageId: string): Message | undefined {
  return useThreadsStore(({ threads }) =>
    threads[threadId]?.messages.findLast((message) => message.id === messageId),
  );
}
