import type { StoreApi } from "zustand";
import { z } from "zod";

import { createJsonStorage, registerHydrator } from "./persisted-store";
import { isInProgress, threadSchema, withMessages, type Thread } from "./thread-model";

export interface ThreadsState {
  threads: Record<string, Thread>;
}

const VERSION = 1;
const INDEX_KEY = "querent.threads";
const indexSchema = z.object({ ids: z.array(z.string()) });
const storage = createJsonStorage<unknown>("storage");

function getThreadKey(threadId: string): string {
  return `querent.thread.${threadId}`;
}

/** Returns what may be written of `thread`, or undefined when all of it is temporary. */
function selectSavedPart(thread: Thread | undefined): Thread | undefined {
  if (!thread?.messages.some((message) => message.isTemporary)) return thread;
  const messages = thread.messages.filter((message) => !message.isTemporary);
  return messages.length > 0 ? withMessages(thread, messages) : undefined;
}

function failUnfinishedMessages(thread: Thread): Thread {
  const messages = thread.messages.map((message) =>
    isInProgress(message)
      ? { ...message, status: "failed" as const, failure: "interrupted" as const }
      : message,
  );
  return { ...thread, messages };
}

async function readThreads(): Promise<Record<string, Thread>> {
  const ids = indexSchema.safeParse((await storage.getItem(INDEX_KEY))?.state).data?.ids ?? [];
  const values = await Promise.all(ids.map((id) => storage.getItem(getThreadKey(id))));
  const threads = values.flatMap((value) => threadSchema.safeParse(value?.state).data ?? []);
  return Object.fromEntries(threads.map((thread) => [thread.id, failUnfinishedMessages(thread)]));
}

function listSavedIds({ threads }: ThreadsState): string[] {
  return Object.keys(threads).filter((id) => selectSavedPart(threads[id]));
}

function writeChanges(state: ThreadsState, previous: ThreadsState): void {
  for (const id of Object.keys({ ...previous.threads, ...state.threads })) {
    const thread = state.threads[id];
    // The pending message is already saved, which is enough for it to reopen as failed.
    const isStreaming = thread?.messages.at(-1)?.status === "streaming";
    if (thread === previous.threads[id] || isStreaming) continue;
    const saved = selectSavedPart(thread);
    if (saved) storage.setItem(getThreadKey(id), { state: saved, version: VERSION });
    else storage.removeItem(getThreadKey(id));
  }
  const ids = listSavedIds(state);
  if (ids.join() !== listSavedIds(previous).join()) {
    storage.setItem(INDEX_KEY, { state: { ids }, version: VERSION });
  }
}

/**
 * Saves each thread under its own key. One key for all would be rewritten on every message and
 * would outgrow the 2 MB that Android can read as one value.
 */
export function persistThreads(store: StoreApi<ThreadsState>): void {
  let unsubscribe: (() => void) | undefined;
  registerHydrator(async () => {
    unsubscribe?.();
    store.setState({ threads: await readThreads() });
    unsubscribe = store.subscribe(writeChanges);
  });
}
