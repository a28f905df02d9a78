import { createAccountApi, type AccountApi } from "./account-api";
import { createAiModeApi, type AiModeApi } from "./ai-mode-api";
import { createFeedApi, type FeedApi } from "./feed-api";
import { createHistoryApi, type HistoryApi } from "./history-api";
import { createHttpClient } from "./http-client";
import { createLensApi, type LensApi } from "./lens-api";
import { createSongApi, type SongApi } from "./song-api";
import { createTranslationApi, type TranslationApi } from "./translation-api";
import { createVoiceApi, type VoiceApi } from "./voice-api";
import { createWebSearchApi, type WebSearchApi } from "./web-search-api";

/** The whole server API. Every member is an async method that rejects with an `ApiError`. */
// prettier-ignore
export type SearchApi =
  & AccountApi
  & AiModeApi
  & FeedApi
  & HistoryApi
  & LensApi
  & SongApi
  & TranslationApi
  & VoiceApi
  & WebSearchApi;

export function createHttpApi(baseUrl: string, getToken: () => string | null): SearchApi {
  const http = createHttpClient(baseUrl, getToken);
  return {
    ...createAccountApi(http),
    ...createAiModeApi(http),
    ...createFeedApi(http),
    ...createHistoryApi(http),
    ...createLensApi(http),
    ...createSongApi(http),
    ...createTranslationApi(http),
    ...createVoiceApi(http),
    ...createWebSearchApi(http),
  };
}
