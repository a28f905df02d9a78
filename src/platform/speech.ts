import { speak, stop } from "expo-speech";

export interface Speech {
  /** Replaces any current speech. Resolves when `text` has been spoken or was stopped. */
  speakText(text: string, language: string): Promise<void>;
  stopSpeaking(): void;
}

let currentRequest: symbol | undefined;

function speakLine(line: string, language: string): Promise<void> {
  return new Promise((resolve, reject) =>
    speak(line, { language, onDone: resolve, onStopped: resolve, onError: reject }),
  );
}

export const deviceSpeech: Speech = {
  async speakText(text, language) {
    const request = Symbol();
    currentRequest = request;
    await stop();
    // Android limits the length of one utterance, and a line break is a natural pause.
    for (const line of text.split("\n").filter((candidate) => candidate.trim())) {
      if (currentRequest !== request) return;
      await speakLine(line, language);
    }
  },
  stopSpeaking() {
    currentRequest = undefined;
    void stop();
  },
};
