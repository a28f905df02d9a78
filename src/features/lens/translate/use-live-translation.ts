import { useEffect, useEffectEvent, useState } from "react";

import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import type { CameraHandle } from "@/platform/camera";

import { startFrameSampler, type TranslatedFrame } from "./frame-sampler";
import { useLanguages } from "./use-languages";

interface LiveState {
  frame?: TranslatedFrame;
  hasFailed?: boolean;
}

/** Samples `camera` while `isEnabled`, and keeps the last result until the camera closes. */
export function useLiveTranslation(camera: CameraHandle | null, isEnabled: boolean): LiveState {
  const analyzePhoto = useAnalyzePhoto();
  const { support, source, target } = useLanguages();
  const [result, setResult] = useState<LiveState & { camera: CameraHandle }>();
  const isSampling = isEnabled && !support.isLoading;

  const startSampling = useEffectEvent(
    (sampledCamera: CameraHandle, sourceLanguage: string | undefined, targetLanguage: string) =>
      startFrameSampler({
        // A capture fails while the camera is reconfigured, which is no error of the translation.
        takeFrame: async () => (await sampledCamera.takeFrame().catch(() => undefined))?.uri,
        async translateFrame(photoUri, sourceLanguageHint, signal) {
          const request = { photoUri, sourceLanguage, sourceLanguageHint, targetLanguage };
          return (await analyzePhoto({ mode: "translate", ...request }, signal)).translation;
        },
        onFrame: (frame) => setResult({ camera: sampledCamera, frame }),
        onError: () => setResult({ camera: sampledCamera, hasFailed: true }),
      }),
  );

  useEffect(
    () => (camera && isSampling ? startSampling(camera, source, target) : undefined),
    [camera, isSampling, source, target],
  );
  return result?.camera === camera ? result : {};
}
