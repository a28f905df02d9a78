import type { AxiosInstance } from "axios";

import type { PhotoFile } from "@/platform/photos";

import { postForm } from "./form-upload";
import type { Schemas } from "./types";

export type LensRequest = Omit<Schemas["LensRequest"], "image"> & { image?: PhotoFile };
export type LensResult = Schemas["LensResult"];
export type LensPrediction = Schemas["LensPrediction"];
export type Barcode = Schemas["Barcode"];
export type MatchType = Schemas["MatchType"];
export type PhotoEffect = Schemas["PhotoEffect"];
type TransformRequest = Omit<Schemas["TransformRequest"], "image"> & { image: PhotoFile };

export interface LensApi {
  analyzePhoto(request: LensRequest, signal?: AbortSignal): Promise<LensResult>;
  /** Resolves to a URI of the changed photo. */
  transformPhoto(request: TransformRequest, signal?: AbortSignal): Promise<string>;
}

export function createLensApi(http: AxiosInstance): LensApi {
  return {
    analyzePhoto: (request, signal) => postForm(http, "/lens", request, signal),
    async transformPhoto(request, signal) {
      const photo = await postForm<Schemas["TransformedPhoto"]>(
        http,
        "/lens/transforms",
        request,
        signal,
      );
      return `data:image/jpeg;base64,${photo.imageBase64}`;
    },
  };
}
