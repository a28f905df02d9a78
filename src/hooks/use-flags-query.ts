import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { FLAGS_QUERY_KEY, refreshFlags } from "@/stores/flags";

const RETRY_INTERVAL_MS = 15_000;

/** Refreshes the stored flags at launch, in the foreground, on reconnection and after a failure. */
export function useFlagsQuery(): UseQueryResult {
  const { api } = useServices();
  return useQuery({
    queryKey: FLAGS_QUERY_KEY,
    queryFn: () => refreshFlags(api),
    enabled: useIsOnline(),
    refetchOnWindowFocus: true,
    retryOnMount: false,
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : false),
  });
}
