import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRef, useState } from "react";

import type { LensResult } from "@/api/lens-api";
import type { TextBlock, Translation } from "@/api/translation-api";
import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import { MAX_QUERY_LENGTH } from "@/lib/query";
import { recordSearch } from "@/stores/history";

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
  const isRecordedRef = useRef(false);
  const request = {
    ...(correction ? { text: correction.text } : { photoUri }),
    sourceLanguage: source,
    targetLanguage: target,
  };
  const query = useQuery({
    queryKey: ["translation", request],
    async queryFn({ signal }) {
      const result = await analyzePhoto({ mode: "translate", ...request }, signal);
      const text = result.recognizedText?.replace(/\s+/g, " ").slice(0, MAX_QUERY_LENGTH);
      // A capture is one history entry, whatever languages it is translated into.
      if (text && !isRecordedRef.current) recordSearch({ query: text, inputType: "image" });
      isRecordedRef.current ||= Boolean(text);
      return result;
    },
    enabled: !support.isLoading,
    staleTime: Infinity,
    gcTime: 0,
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
