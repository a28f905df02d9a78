import type { LensRequest, LensResult } from "@/api/lens-api";
import { useServices } from "@/platform/services";
import { getRequestLocale } from "@/stores/settings";

export type AnalysisRequest = Omit<LensRequest, "image" | "region" | "language"> & {
  /** A prepared photo. Absent when `text` replaces it. */
  photoUri?: string;
};

/** Returns a function that sends a photo to `POST /lens` with the user's region and language. */
export function useAnalyzePhoto(): (
  request: AnalysisRequest,
  signal?: AbortSignal,
) => Promise<LensResult> {
  const { api, photos } = useServices();
  return async ({ photoUri, ...fields }, signal) => {
    const image = photoUri === undefined ? undefined : await photos.openFile(photoUri);
    return api.analyzePhoto({ ...fields, image, ...getRequestLocale() }, signal);
  };
}
