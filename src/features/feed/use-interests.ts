import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { ApiError } from "@/api/api-error";
import type { Interest } from "@/api/feed-api";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useInterestsStore } from "@/stores/interests";
import { useQueueStore } from "@/stores/offline-queue";
import { useUser } from "@/stores/session";

const OFFLINE_ERROR = new ApiError("unreachable");

interface Interests {
  interests: Interest[] | null;
  error: Error | null;
  retry: () => void;
}

/** The signed-in user's interests. They reload once the server has every queued change. */
export function useInterests(): Interests {
  const { api } = useServices();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const { interests, revision } = useInterestsStore();
  const isChangePending = useQueueStore(({ operations }) =>
    operations.some((queued) => queued.type.startsWith("feed.") && queued.userId === userId),
  );
  const { data, error, refetch } = useQuery({
    queryKey: ["interests", userId, revision],
    queryFn: ({ signal }) => api.listInterests(signal),
    enabled: userId !== undefined && isOnline && !isChangePending,
    gcTime: 0,
  });
  useEffect(() => {
    if (data) useInterestsStore.setState({ interests: data });
  }, [data]);

  return { interests, error: isOnline ? error : OFFLINE_ERROR, retry: () => void refetch() };
}
