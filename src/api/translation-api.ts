import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type Translation = Schemas["Translation"];
export type TranslationSupport = Schemas["TranslationSupport"];
export type TextBlock = Schemas["TextBlock"];
export type TextPlacement = Schemas["TextPlacement"];

/** Translation itself is a mode of `analyzePhoto`. */
export interface TranslationApi {
  listTranslationLanguages(signal?: AbortSignal): Promise<TranslationSupport>;
}

export function createTranslationApi(http: AxiosInstance): TranslationApi {
  return {
    async listTranslationLanguages(signal) {
      return (await http.get<TranslationSupport>("/translation-languages", { signal })).data;
    },
  };
}
