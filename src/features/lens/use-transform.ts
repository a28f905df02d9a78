import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { PhotoEffect } from "@/api/lens-api";
import { useServices } from "@/platform/services";
import { getRequestLocale } from "@/stores/settings";

/** How long a result stays in memory, so that switching between effects sends no request. */
const RESULT_LIFETIME_MS = 60_000;

/** An effect, a described change, or neither for the original. */
export interface Transform {
  effect?: PhotoEffect;
  prompt?: string;
}

/** Fetches the URI of the transformed photo. */
export function useTransform(
  photoUri: string,
  { effect, prompt = "" }: Transform,
): UseQueryResult<string> {
  const { api, photos } = useServices();
  return useQuery({
    queryKey: ["transform", photoUri, effect, prompt],
    async queryFn({ signal }) {
      const locale = getRequestLocale();
      if (effect) {
        return api.transformPhoto(
          { image: await photos.openFile(photoUri), effect, ...locale },
          signal,
        );
      }
      const request = { prompt, imageBase64: await photos.readBase64(photoUri), ...locale };
      const { mediaType, imageBase64 } = await api.generateImage(request, () => {}, signal);
      return `data:${mediaType};base64,${imageBase64}`;
    },
    enabled: effect !== undefined || prompt !== "",
    staleTime: Infinity,
    gcTime: RESULT_LIFETIME_MS,
  });
}
