import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/platform/services";
import { syncAccountSettings } from "@/stores/account";
import { useIsOnline } from "@/stores/connectivity";
import { syncHistory } from "@/stores/history-sync";
import { findNextOperation, useQueueStore } from "@/stores/offline-queue";
import { useUser } from "@/stores/session";

/**
 * Loads the signed-in user's settings and at least `minEntryCount` history entries: on mount, in
 * the foreground, on reconnection and each time that the queue becomes empty.
 */
export function useAccountSync(minEntryCount: number): UseQueryResult {
  const { api } = useServices();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const isQueueEmpty = useQueueStore(() => findNextOperation() === undefined);
  return useQuery({
    queryKey: ["account", userId, minEntryCount],
    queryFn: () => Promise.all([syncAccountSettings(api), syncHistory(api, minEntryCount)]),
    enabled: userId !== undefined && isOnline && isQueueEmpty,
    refetchOnWindowFocus: true,
  });
}
