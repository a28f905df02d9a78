import type { HistoryApi } from "@/api/history-api";
import type { ResultItem } from "@/api/types";
import type { SearchRequest, SearchResponse, WebSearchApi } from "@/api/web-search-api";
import { createId } from "@/lib/create-id";

import { findSolution } from "./homework";
import { OVERVIEWS, PAGES } from "./pages";

const STOP_WORDS = new Set(["a", "an", "how", "in", "is", "long", "of", "on", "the", "to"]);
const CORRECTIONS = new Map([["ziper", "zipper"]]);
const EXAMPLE_QUERIES = ["fix zipper", "how long to boil an egg", "weather"];
const COMPLETIONS = [
  "fix zipper that splits",
  "fix zipper pull",
  "fix zipper on tent",
  "fix zipper slider without replacing it",
  "how long to boil an egg",
  "weather from clouds",
];

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

function markMatches(page: ResultItem, terms: string[]): ResultItem {
  const snippetMatches = [...page.snippet.matchAll(/[a-z]+/gi)]
    .filter(([word]) => terms.includes(word.toLowerCase()))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
  return { ...page, snippetMatches };
}

function searchPages({ query }: SearchRequest): SearchResponse {
  const terms = splitWords(query).filter((word) => !STOP_WORDS.has(word));
  const results = PAGES.filter((page) =>
    splitWords(`${page.title} ${page.snippet}`).some((word) => terms.includes(word)),
  ).map((page) => markMatches(page, terms));
  const overview = OVERVIEWS.get(results[0]?.id ?? "");
  const correction = query.replace(/[a-z]+/g, (word) => CORRECTIONS.get(word) ?? word);
  const sites = [...new Set(PAGES.map((page) => page.source))];

  return {
    results,
    solution: findSolution(query),
    overview: overview && { id: query, query, generatedAt: new Date().toISOString(), ...overview },
    correction: correction === query ? undefined : correction,
    indexSummary:
      results.length === 0
        ? { pageCount: PAGES.length, sites, exampleQueries: EXAMPLE_QUERIES }
        : undefined,
  };
}

export function createFakeWebSearchApi(historyApi: HistoryApi): WebSearchApi {
  return {
    checkHealth: async () => {},
    async search(request) {
      if (!request.skipHistory) {
        await historyApi.putHistoryEntry(request.entryId ?? createId(), request);
      }
      return searchPages(request);
    },
    suggest: async ({ query }) =>
      COMPLETIONS.filter((completion) => completion.startsWith(query.toLowerCase())),
  };
}
