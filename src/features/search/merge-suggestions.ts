import { getQueryLength } from "@/lib/query";
import { foldText } from "@/lib/text";
import { getFoldedQuery, type HistoryEntry } from "@/stores/history";

export const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 8;

export interface Suggestion {
  query: string;
  source: "history" | "server";
}

/**
 * Returns past queries with a word that starts with `text`, then the server's completions, without
 * duplicates. An empty box gets the latest past queries.
 */
export function mergeSuggestions(
  text: string,
  entries: Pick<HistoryEntry, "query">[],
  completions: string[],
): Suggestion[] {
  const length = getQueryLength(text);
  if (length > 0 && length < MIN_QUERY_LENGTH) return [];

  const prefix = ` ${foldText(text)}`;
  const candidates: Suggestion[] = [
    ...entries
      .filter((entry) => length === 0 || ` ${getFoldedQuery(entry)}`.includes(prefix))
      .map(({ query }) => ({ query, source: "history" as const })),
    ...(length > 0 ? completions : []).map((query) => ({ query, source: "server" as const })),
  ];

  const suggestions = new Map<string, Suggestion>();
  for (const candidate of candidates) {
    if (suggestions.size === MAX_SUGGESTION_COUNT) break;
    const key = foldText(candidate.query);
    if (!suggestions.has(key)) suggestions.set(key, candidate);
  }
  return [...suggestions.values()];
}
