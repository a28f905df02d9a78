import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import type { InputType } from "@/api/types";
import type { SearchResponse } from "@/api/web-search-api";
import { filterOverview, filterResults } from "@/lib/result-filter";
import { useServices } from "@/platform/services";
import { useRequestLocale } from "@/stores/settings";

export interface Submission {
  entryId: string;
  query: string;
  inputType: InputType;
}

/** Joins the pages into one filtered response. A link can repeat when the index has changed. */
function mergePages({ pages }: { pages: SearchResponse[] }): SearchResponse {
  const results = filterResults(pages.flatMap((page) => page.results));
  return {
    ...pages[0],
    overview: filterOverview(pages[0]?.overview),
    results: [...new Map(results.map((item) => [item.id, item])).values()],
  };
}

export function useSearch({
  entryId,
  query,
  inputType,
}: Submission): UseInfiniteQueryResult<SearchResponse> {
  const { api } = useServices();
  const locale = useRequestLocale();
  return useInfiniteQuery({
    queryKey: ["search", entryId, locale],
    queryFn: ({ pageParam: offset, signal }) =>
      api.search({ query, inputType, ...locale, ...(offset > 0 && { offset }) }, signal),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    staleTime: Infinity,
    gcTime: 0,
  });
}
