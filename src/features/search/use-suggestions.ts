import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { getQueryLength, isValidQuery } from "@/lib/query";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useRequestLocale } from "@/stores/settings";

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 8;
const DEBOUNCE_MS = 120;

export interface Suggestion {
  query: string;
  source: "history" | "server";
}

/** Each query has its own cache entry, so a late response never replaces a newer one. */
function useCompletions(text: string): string[] {
  const { api } = useServices();
  const locale = useRequestLocale();
  const isOnline = useIsOnline();
  const [query] = useDebounce(text, DEBOUNCE_MS);
  const { data = [] } = useQuery({
    queryKey: ["suggestions", query, locale],
    queryFn: ({ signal }) => api.suggest({ query, ...locale }, signal),
    enabled: isOnline && isValidQuery(query) && getQueryLength(query) >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data;
}

export function useSuggestions(text: string): Suggestion[] {
  const completions = useCompletions(text.trimStart());
  if (getQueryLength(text) < MIN_QUERY_LENGTH) return [];
  return completions
    .map((query): Suggestion => ({ query, source: "server" }))
    .slice(0, MAX_SUGGESTION_COUNT);
}
