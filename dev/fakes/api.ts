import { ApiError } from "@/api/api-error";
import { REQUEST_TIMEOUT_MS } from "@/api/http-client";
import { interceptCalls } from "@/api/intercept-calls";
import type { SearchApi } from "@/api/search-api";

import { createFakeAccountApi } from "./account-api";
import { createFakeAiModeApi } from "./ai-mode-api";
import type { FakeControls } from "./controls";
import { createHttpError } from "./errors";
import { createFakeFeedApi } from "./feed-api";
import { createFakeHistoryApi } from "./history-api";
import { createFakeLensApi } from "./lens-api";
import { createFakeSongApi } from "./song-api";
import { createFakeTranslationApi } from "./translation-api";
import { createFakeVoiceApi } from "./voice";
import { createFakeWebSearchApi } from "./web-search-api";

/** The fake `SearchApi`. Latency, forced errors and offline apply here, to every domain. */
export function createFakeApi(controls: FakeControls): SearchApi {
  const historyApi = createFakeHistoryApi(controls);
  const api: SearchApi = {
    ...historyApi,
    ...createFakeAccountApi(controls),
    ...createFakeLensApi(controls),
    ...createFakeSongApi(controls),
    ...createFakeTranslationApi(),
    ...createFakeAiModeApi(controls),
    ...createFakeFeedApi(controls),
    ...createFakeVoiceApi(controls),
    ...createFakeWebSearchApi(historyApi),
  };

  return interceptCalls(api, async (call) => {
    const { isOffline, latencyMs, forcedErrorStatus } = controls.getState();
    if (isOffline) throw new ApiError("unreachable");
    if (latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(latencyMs, REQUEST_TIMEOUT_MS)));
    }
    if (latencyMs >= REQUEST_TIMEOUT_MS) throw new ApiError("timeout");
    if (forcedErrorStatus) throw createHttpError(forcedErrorStatus);
    return call();
  });
}
