import { z } from "zod";

import type { FeedCard } from "@/api/feed-api";
import { defineQueuedOperation } from "@/stores/offline-queue";
import { createPersistedStore } from "@/stores/persisted-store";
import { registerUserData } from "@/stores/user-data";

const MAX_DISMISSED_CARD_IDS = 500;

const cardSchema = z.object({
  id: z.string(),
  interestId: z.string(),
  interestName: z.string(),
  kind: z.enum(["article", "video", "news"]),
  title: z.string(),
  summary: z.string().optional(),
  url: z.string(),
  source: z.string(),
  imageUrl: z.string().optional(),
  iconUrl: z.string().optional(),
  publishedAt: z.iso.datetime({ offset: true }),
  dismissed: z.boolean(),
});

const stateSchema = z.object({
  /** The first page, for launch and offline use. `userId` is absent for anonymous use. */
  cache: z.object({ userId: z.string().optional(), cards: z.array(cardSchema) }).nullable(),
  /** Hides cards that were loaded before their dismissal reached the server. */
  dismissedCardIds: z.array(z.string()),
});

const INITIAL_STATE: z.infer<typeof stateSchema> = { cache: null, dismissedCardIds: [] };

export const useFeedStore = createPersistedStore({
  name: "feed",
  version: 1,
  schema: stateSchema,
  initialState: INITIAL_STATE,
});

registerUserData({ clearAccount: () => useFeedStore.setState(INITIAL_STATE) });

const enqueueDismissal = defineQueuedOperation({
  type: "feed.dismiss",
  schema: z.object({ cardId: z.string(), interestId: z.string() }),
  scope: "account",
  execute: (api, { cardId, interestId }) => api.dismissCard(cardId, interestId),
});

const enqueueRestoration = defineQueuedOperation({
  type: "feed.restore",
  schema: z.object({ cardId: z.string() }),
  scope: "account",
  execute: (api, { cardId }) => api.restoreCard(cardId),
});

export function dismissCard({ id, interestId }: FeedCard): void {
  useFeedStore.setState(({ dismissedCardIds }) => ({
    dismissedCardIds: [...dismissedCardIds, id].slice(-MAX_DISMISSED_CARD_IDS),
  }));
  enqueueDismissal({ cardId: id, interestId });
}

export function restoreCard({ id }: FeedCard): void {
  useFeedStore.setState(({ dismissedCardIds }) => ({
    dismissedCardIds: dismissedCardIds.filter((cardId) => cardId !== id),
  }));
  enqueueRestoration({ cardId: id });
}
