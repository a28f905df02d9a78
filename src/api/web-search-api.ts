import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type SearchRequest = Schemas["SearchRequest"];
export type SearchResponse = Schemas["SearchResponse"];
type SuggestionsRequest = Schemas["SuggestionsRequest"];

export interface WebSearchApi {
  checkHealth(): Promise<void>;
  search(request: SearchRequest, signal?: AbortSignal): Promise<SearchResponse>;
  suggest(request: SuggestionsRequest, signal?: AbortSignal): Promise<string[]>;
}

export function createWebSearchApi(http: AxiosInstance): WebSearchApi {
  return {
    async checkHealth() {
      await http.get("/healthz");
    },
    async search(request, signal) {
      const { data } = await http.post<SearchResponse>("/search", request, { signal });
      return data;
    },
    async suggest(request, signal) {
      const { data } = await http.post<Schemas["SuggestionsResponse"]>("/suggestions", request, {
        signal,
      });
      return data.suggestions;
    },
  };
}
