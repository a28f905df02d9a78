import type { Message, Thread } from "@/stores/thread-model";

import type { CannedAnswer } from "./answers";
import type { StoreStates } from "./storage";

/** A finished thread in which every question has `answer`. */
export function createFakeThread(
  id: string,
  turns: [question: string, answer: CannedAnswer & Partial<Message>][],
  createdAt = Date.now(),
): Thread {
  const messages = turns.flatMap(([text, answer], index): Message[] => [
    { id: `${id}-question-${index}`, role: "user", text, links: [], status: "done", createdAt },
    { id: `${id}-answer-${index}`, role: "assistant", status: "done", createdAt, ...answer },
  ]);
  return { id, title: turns[0]?.[0] ?? "", updatedAt: createdAt, messages };
}

/** The `stores` of a launch with `threads` on the device. */
export function createThreadStores(threads: Thread[]): StoreStates {
  return {
    threads: { ids: threads.map((thread) => thread.id) },
    ...Object.fromEntries(threads.map((thread) => [`thread.${thread.id}`, thread])),
  };
}
