import { useInfiniteQuery, useQueryClient, type InfiniteData } from "@tanstack/react-query";
import { useEffect } from "react";

import type { FeedCard, FeedPage } from "@/api/feed-api";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { FOLLOW_OPERATION_TYPE, useInterestsStore } from "@/stores/interests";
import { useQueueStore } from "@/stores/offline-queue";
import { useUser } from "@/stores/session";
import { useRequestLocale } from "@/stores/settings";

import { useFeedStore } from "./feed-store";

const STALE_TIME_MS = 30 * 60_000;

export interface Feed {
  /** The loaded cards, else the cached ones. Dismissed cards are included. */
  cards: FeedCard[];
  /** True once the server has answered for the current user and interests. */
  isLoaded: boolean;
  hasNextPage: boolean;
  error: Error | null;
  isNextPageError: boolean;
  /** Loads the first page again, and rejects when that fails. */
  refresh: () => Promise<unknown>;
  loadNextPage: () => void;
}

export function useFeed(): Feed {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  const locale = useRequestLocale();
  const isOnline = useIsOnline();
  const cache = useFeedStore((state) => state.cache);
  const revision = useInterestsStore((state) => state.revision);
  const isFollowPending = useQueueStore(({ operations }) =>
    operations.some((queued) => queued.type === FOLLOW_OPERATION_TYPE && queued.userId === userId),
  );

  const queryKey = ["feed", userId, locale, revision];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => api.getFeed({ ...locale, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline && !isFollowPending,
    staleTime: STALE_TIME_MS,
    refetchOnWindowFocus: true,
    gcTime: 0,
  });

  const firstPage = query.data?.pages[0];
  useEffect(() => {
    if (firstPage) useFeedStore.setState({ cache: { userId, cards: firstPage.cards } });
  }, [firstPage, userId]);

  function refresh(): Promise<unknown> {
    // A refetch requests every loaded page, so all but the first are dropped.
    queryClient.setQueryData<InfiniteData<FeedPage>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return query.refetch({ throwOnError: true });
  }

  const cachedCards = cache && cache.userId === userId ? cache.cards : [];
  return {
    cards: query.data?.pages.flatMap((page) => page.cards) ?? cachedCards,
    isLoaded: query.data !== undefined,
    hasNextPage: query.hasNextPage,
    error: query.isFetching ? null : query.error,
    isNextPageError: query.isFetchNextPageError,
    refresh,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
