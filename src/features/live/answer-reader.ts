import type { Speech } from "@/platform/speech";
import { getRequestLocale } from "@/stores/settings";
import { useThreadsStore } from "@/stores/threads";

import { convertToSpeech } from "./spoken-text";

interface ReaderOptions {
  threadId: string;
  /** Aborting stops the speech. */
  signal: AbortSignal;
  onSpeak: () => void;
}

/**
 * Speaks the thread's last answer while it streams, which the server does in whole sentences.
 * Returns a function to call when the stream has ended; it resolves after the last word.
 */
export function startReading(
  speech: Speech,
  { threadId, signal, onSpeak }: ReaderOptions,
): () => Promise<void> {
  let readLength = 0;
  let queue = Promise.resolve();

  async function speakSentences(text: string): Promise<void> {
    if (signal.aborted || !text) return;
    onSpeak();
    // A phone without a voice for the language still shows the text.
    await speech.speakText(text, getRequestLocale().language).catch(() => undefined);
  }

  const unsubscribe = useThreadsStore.subscribe(({ threads }) => {
    const answer = threads[threadId]?.messages.at(-1);
    if (answer?.role !== "assistant" || answer.text.length <= readLength) return;
    const sentences = convertToSpeech(answer.text.slice(readLength));
    readLength = answer.text.length;
    queue = queue.then(() => speakSentences(sentences));
  });

  function stopReading(): void {
    unsubscribe();
    speech.stopSpeaking();
  }
  signal.addEventListener("abort", stopReading);

  return async () => {
    unsubscribe();
    await queue;
    signal.removeEventListener("abort", stopReading);
  };
}
