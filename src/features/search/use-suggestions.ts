import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import { getQueryLength, isValidQuery } from "@/lib/query";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useHistoryStore } from "@/stores/history";
import { useRequestLocale } from "@/stores/settings";

import { mergeSuggestions, MIN_QUERY_LENGTH, type Suggestion } from "./merge-suggestions";

const DEBOUNCE_MS = 120;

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
  const entries = useHistoryStore((state) => state.entries);
  return mergeSuggestions(text, entries, completions);
}
