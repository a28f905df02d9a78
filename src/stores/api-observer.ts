import type { QueryClient } from "@tanstack/react-query";

import { getProblem, isUnreachable } from "@/api/api-error";
import { interceptCalls } from "@/api/intercept-calls";
import type { SearchApi } from "@/api/search-api";

import { useConnectivityStore } from "./connectivity";
import { FLAGS_QUERY_KEY } from "./flags";
import { expireSession, getSessionToken } from "./session";

/**
 * Returns a `SearchApi` whose outcomes update the stores, so that no screen has to: no response
 * means offline, a 401 ends the session, and a 403 reloads the flags, which hides the button.
 */
export function observeApi(api: SearchApi, queryClient: QueryClient): SearchApi {
  return interceptCalls(api, async (call) => {
    const token = getSessionToken();
    try {
      const result = await call();
      useConnectivityStore.setState({ isServerReachable: true });
      return result;
    } catch (error) {
      const status = getProblem(error)?.status;
      if (isUnreachable(error)) useConnectivityStore.setState({ isServerReachable: false });
      if (status) useConnectivityStore.setState({ isServerReachable: true });
      if (status === 401 && token && token === getSessionToken()) expireSession();
      if (status === 403) {
        // Without cancelRefetch, a 403 from the flags request itself cannot start a loop.
        void queryClient.invalidateQueries({ queryKey: FLAGS_QUERY_KEY }, { cancelRefetch: false });
      }
      throw error;
    }
  });
}
