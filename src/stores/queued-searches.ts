import { z } from "zod";

import { getProblem, isUnreachable } from "@/api/api-error";
import type { SearchResponse } from "@/api/web-search-api";
import { inputTypeSchema, type Submission } from "@/lib/query";

import { defineQueuedOperation } from "./offline-queue";
import { createPersistedStore } from "./persisted-store";
import { createSearchRequest } from "./search-request";
import { getUserId } from "./session";
import { isInRange, registerUserData } from "./user-data";

const resultItemSchema = z.looseObject({
  id: z.string(),
  title: z.string(),
  url: z.string(),
  snippet: z.string(),
  source: z.string(),
  spamScore: z.number(),
  isVerifiedBusiness: z.boolean(),
});

const responseSchema: z.ZodType<SearchResponse> = z.looseObject({
  results: z.array(resultItemSchema),
  overview: z
    .object({
      id: z.string(),
      query: z.string(),
      text: z.string(),
      citations: z.array(resultItemSchema),
      generatedAt: z.string(),
    })
    .optional(),
});

const queuedSearchSchema = z.object({
  entryId: z.string(),
  query: z.string(),
  inputType: inputTypeSchema,
  photoUri: z.string().optional(),
  createdAt: z.number(),
  userId: z.string().optional(),
  status: z.enum(["waiting", "ready", "failed"]),
  response: responseSchema.optional(),
});

type QueuedSearch = z.infer<typeof queuedSearchSchema>;

/** The searches made offline, oldest first. Each stays until it is opened or cancelled. */
export const useQueuedSearchStore = createPersistedStore({
  name: "queued-searches",
  version: 1,
  schema: z.object({ searches: z.array(queuedSearchSchema) }),
  initialState: { searches: [] },
});

export function findQueuedSearch(entryId: string): QueuedSearch | undefined {
  return useQueuedSearchStore.getState().searches.find((search) => search.entryId === entryId);
}

export function removeQueuedSearches(shouldRemove: (search: QueuedSearch) => boolean): void {
  useQueuedSearchStore.setState(({ searches }) => ({
    searches: searches.filter((search) => !shouldRemove(search)),
  }));
}

function updateSearch(entryId: string, update: Partial<QueuedSearch>): void {
  useQueuedSearchStore.setState(({ searches }) => ({
    searches: searches.map((search) =>
      search.entryId === entryId ? { ...search, ...update } : search,
    ),
  }));
}

const enqueueReplay = defineQueuedOperation({
  type: "search",
  schema: z.object({ entryId: z.string() }),
  scope: "device",
  async execute(api, { entryId }, photos) {
    const search = findQueuedSearch(entryId);
    if (search?.status !== "waiting") return;
    try {
      const request = await createSearchRequest(search, photos);
      updateSearch(entryId, { status: "ready", response: await api.search(request) });
    } catch (error) {
      // After a 401 the session has ended, and the queue repeats the search without a token.
      if (isUnreachable(error) || getProblem(error)?.status === 401) throw error;
      updateSearch(entryId, { status: "failed" });
    }
  },
});

export function queueSearch(submission: Submission): void {
  const search: QueuedSearch = {
    ...submission,
    createdAt: Date.now(),
    userId: getUserId(),
    status: "waiting",
  };
  removeQueuedSearches(({ entryId }) => entryId === submission.entryId);
  useQueuedSearchStore.setState(({ searches }) => ({ searches: [...searches, search] }));
  enqueueReplay({ entryId: submission.entryId });
}

// An expired session keeps its queued searches, so only `signOut` clears them by account.
registerUserData({
  deleteRange: (range) => removeQueuedSearches((search) => isInRange(search.createdAt, range)),
});
