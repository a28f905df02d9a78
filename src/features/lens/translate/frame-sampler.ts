import type { Translation } from "@/api/translation-api";

/** The pause between an answer and the next frame, which also bounds the request rate. */
export const FRAME_INTERVAL_MS = 1000;
export const RETRY_INTERVAL_MS = 5000;

export interface TranslatedFrame {
  photoUri: string;
  translation: Translation;
}

interface FrameSamplerOptions {
  /** Resolves to undefined while the camera has no picture. */
  takeFrame: () => Promise<string | undefined>;
  translateFrame: (
    photoUri: string,
    sourceHint: string | undefined,
    signal: AbortSignal,
  ) => Promise<Translation | undefined>;
  onFrame: (frame: TranslatedFrame) => void;
  onError: () => void;
}

/** Translates camera frames one at a time. Returns a function that stops and aborts the request. */
export function startFrameSampler(options: FrameSamplerOptions): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sourceHint: string | undefined;

  async function sampleFrame(): Promise<void> {
    let intervalMs = FRAME_INTERVAL_MS;
    try {
      const photoUri = await options.takeFrame();
      if (photoUri !== undefined && !signal.aborted) {
        const translation = await options.translateFrame(photoUri, sourceHint, signal);
        sourceHint = translation?.sourceLanguage ?? sourceHint;
        if (translation && !signal.aborted) options.onFrame({ photoUri, translation });
      }
    } catch {
      intervalMs = RETRY_INTERVAL_MS;
      if (!signal.aborted) options.onError();
    }
    if (!signal.aborted) timer = setTimeout(() => void sampleFrame(), intervalMs);
  }

  void sampleFrame();
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}
