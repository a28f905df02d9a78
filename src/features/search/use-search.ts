import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { ApiError, getProblem, isUnreachable } from "@/api/api-error";
import type { SearchResponse } from "@/api/web-search-api";
import type { Submission } from "@/lib/query";
import { filterOverview, filterResults } from "@/lib/result-filter";
import { useServices, type Services } from "@/platform/services";
import { isOnline } from "@/stores/connectivity";
import { addEntry } from "@/stores/history";
import {
  findQueuedSearch,
  queueSearch,
  removeQueuedSearches,
  useQueuedSearchStore,
} from "@/stores/queued-searches";
import { createSearchRequest } from "@/stores/search-request";

/** Joins the pages into one filtered response. A link can repeat when the index has changed. */
function mergePages({ pages }: { pages: SearchResponse[] }): SearchResponse {
  const results = filterResults(pages.flatMap((page) => page.results));
  return {
    ...pages[0],
    overview: filterOverview(pages[0]?.overview),
    results: [...new Map(results.map((item) => [item.id, item])).values()],
  };
}

/** Takes the response of a replayed search, or searches now, or queues the search. */
async function fetchFirstPage(
  { api, photos }: Services,
  submission: Submission,
  signal: AbortSignal,
): Promise<SearchResponse> {
  const { entryId } = submission;
  const queuedSearch = findQueuedSearch(entryId);
  if (queuedSearch) removeQueuedSearches((search) => search === queuedSearch);
  if (queuedSearch?.response) return queuedSearch.response;

  try {
    if (!isOnline()) throw new ApiError("unreachable");
    return await api.search(await createSearchRequest(submission, photos), signal);
  } catch (error) {
    if (isUnreachable(error)) queueSearch(submission);
    throw error;
  }
}

export function useIsSearchWaiting(entryId: string): boolean {
  return useQueuedSearchStore(() => findQueuedSearch(entryId)?.status === "waiting");
}

export function useSearch(submission: Submission): UseInfiniteQueryResult<SearchResponse> {
  const services = useServices();
  const { entryId, query, inputType } = submission;
  const queueStatus = useQueuedSearchStore(() => findQueuedSearch(entryId)?.status);

  // This effect precedes the query's own, so the request can refer to the entry.
  useEffect(() => {
    if (!findQueuedSearch(entryId)) addEntry(entryId, query, inputType);
  }, [entryId, query, inputType]);

  return useInfiniteQuery({
    queryKey: ["search", entryId],
    queryFn: async ({ pageParam: offset, signal }) =>
      offset === 0
        ? fetchFirstPage(services, submission, signal)
        : services.api.search(
            await createSearchRequest(submission, services.photos, offset),
            signal,
          ),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    // A queued search resumes when its replay has ended. A cancelled one waits for Retry.
    enabled: ({ state }) => (queueStatus ? queueStatus !== "waiting" : state.error === null),
    // A 401 ends the session, so the second attempt is anonymous.
    retry: (failureCount, error) => failureCount === 0 && getProblem(error)?.status === 401,
    retryDelay: 0,
    staleTime: Infinity,
    gcTime: 0,
  });
}
