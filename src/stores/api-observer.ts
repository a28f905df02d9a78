import { getProblem, isUnreachable } from "@/api/api-error";
import { interceptCalls } from "@/api/intercept-calls";
import type { SearchApi } from "@/api/search-api";

import { useConnectivityStore } from "./connectivity";

/** Returns a `SearchApi` whose outcomes update the stores, so that no screen has to. */
export function observeApi(api: SearchApi): SearchApi {
  return interceptCalls(api, async (call) => {
    try {
      const result = await call();
      useConnectivityStore.setState({ isServerReachable: true });
      return result;
    } catch (error) {
      if (isUnreachable(error)) useConnectivityStore.setState({ isServerReachable: false });
      if (getProblem(error)) useConnectivityStore.setState({ isServerReachable: true });
      throw error;
    }
  });
}
