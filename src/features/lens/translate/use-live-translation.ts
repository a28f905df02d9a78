import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState, type RefObject } from "react";

import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import type { CameraHandle } from "@/platform/camera";

import { startFrameSampler, type TranslatedFrame } from "./frame-sampler";
import { useLanguages } from "./use-languages";

/** Enough for signs and menus, at a quarter of the pixels of a capture. */
const FRAME_MAX_EDGE = 1024;

interface LiveState {
  frame?: TranslatedFrame;
  hasFailed?: boolean;
}

/** Samples the camera while `isEnabled` and the screen is focused, and keeps the last result. */
export function useLiveTranslation(
  cameraRef: RefObject<CameraHandle | null>,
  isEnabled: boolean,
): LiveState {
  const analyzePhoto = useAnalyzePhoto();
  const isFocused = useIsFocused();
  const { support, source, target } = useLanguages();
  const [state, setState] = useState<LiveState>({});
  const isSampling = isEnabled && isFocused && !support.isLoading;

  const startSampling = useEffectEvent(
    (sourceLanguage: string | undefined, targetLanguage: string) =>
      startFrameSampler({
        async takeFrame() {
          // The camera rejects while it is starting, which the next attempt outlasts.
          const photo = await cameraRef.current
            ?.takePhoto({ maxEdge: FRAME_MAX_EDGE, isSilent: true })
            .catch(() => undefined);
          return photo?.uri;
        },
        async translateFrame(photoUri, sourceLanguageHint, signal) {
          const request = { photoUri, sourceLanguage, sourceLanguageHint, targetLanguage };
          return (await analyzePhoto({ mode: "translate", ...request }, signal)).translation;
        },
        onFrame: (frame) => setState({ frame }),
        onError: () => setState({ hasFailed: true }),
      }),
  );

  useEffect(
    () => (isSampling ? startSampling(source, target) : undefined),
    [isSampling, source, target],
  );
  return state;
}
