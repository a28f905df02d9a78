import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { LensResult } from "@/api/lens-api";
import type { TextBlock, Translation } from "@/api/translation-api";
import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";

import { copyPlacements } from "./overlay-layout";
import { useLanguages } from "./use-languages";

interface TranslatedPhotoState {
  query: UseQueryResult<LensResult>;
  /** The text to edit: the last correction, or else what the server read. */
  originalText: string;
  aspectRatio: number | undefined;
  blocks: TextBlock[];
  correctText: (text: string) => void;
}

/** Translates a photo, and after a correction the corrected text at the same positions. */
export function useTranslatedPhoto(photoUri: string): TranslatedPhotoState {
  const analyzePhoto = useAnalyzePhoto();
  const { support, source, target } = useLanguages();
  const [correction, setCorrection] = useState<{ text: string; recognized?: Translation }>();
  const request = {
    ...(correction ? { text: correction.text } : { photoUri }),
    sourceLanguage: source,
    targetLanguage: target,
  };
  const query = useQuery({
    queryKey: ["translation", request],
    queryFn: ({ signal }) => analyzePhoto({ mode: "translate", ...request }, signal),
    enabled: !support.isLoading,
    staleTime: Infinity,
  });
  const translation = query.data?.translation;
  const recognized = correction ? correction.recognized : translation;
  const blocks = translation?.blocks ?? [];

  return {
    query,
    originalText: correction?.text ?? query.data?.recognizedText ?? "",
    aspectRatio: recognized?.photoAspectRatio,
    blocks: correction ? copyPlacements(blocks, recognized?.blocks ?? []) : blocks,
    correctText: (text) => setCorrection({ text, recognized }),
  };
}
