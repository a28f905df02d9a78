import type { FeedApi, FeedCard, Interest } from "@/api/feed-api";
import { getUserId } from "@/stores/session";

import type { FakeControls } from "./controls";
import { createHttpError } from "./errors";
import { createFeedCards } from "./feed-cards";

const PAGE_SIZE = 8;
const HALF_LIFE_MS = 24 * 3_600_000;

export function createFakeFeedApi(controls: FakeControls): FeedApi {
  const { hasFeedSources, followedInterests } = controls.getState();
  const cards = hasFeedSources ? createFeedCards() : [];
  const interestIds = [...new Set(cards.map((card) => card.interestId))].sort();
  const followedIds = new Set(followedInterests ?? interestIds);
  const dismissedCards = new Set<FeedCard>();
  const findCard = (cardId: string): FeedCard | undefined => cards.find(({ id }) => id === cardId);
  /** The dismissals since each interest was last followed. */
  const dismissalCounts = new Map<string, number>();
  let ranking: FeedCard[] = [];

  function getInterest(id: string): Interest {
    const followed = followedIds.has(id);
    const weight = followed ? Math.max(0, 10 - (dismissalCounts.get(id) ?? 0)) / 10 : 0;
    const imageUrl = cards.find((card) => card.interestId === id)?.imageUrl;
    return { id, name: id, followed, weight, imageUrl };
  }

  function computeScore({ interestId, publishedAt }: FeedCard): number {
    const ageMs = Date.now() - Date.parse(publishedAt);
    return getInterest(interestId).weight * 0.5 ** (ageMs / HALF_LIFE_MS);
  }

  function rankCards(): FeedCard[] {
    if (!getUserId()) return cards;
    return cards
      .filter((card) => followedIds.has(card.interestId) && !dismissedCards.has(card))
      .sort((first, second) => computeScore(second) - computeScore(first));
  }

  function countDismissal({ interestId }: FeedCard, change: number): void {
    dismissalCounts.set(interestId, Math.max(0, (dismissalCounts.get(interestId) ?? 0) + change));
  }

  return {
    async getFeed({ cursor }) {
      if (!cursor) ranking = rankCards();
      const start = Number(cursor ?? 0);
      const end = start + PAGE_SIZE;
      const nextCursor = end < ranking.length ? String(end) : undefined;
      return { cards: ranking.slice(start, end), nextCursor };
    },
    async dismissCard(cardId) {
      const card = findCard(cardId);
      if (!card || dismissedCards.has(card)) return;
      dismissedCards.add(card);
      countDismissal(card, 1);
    },
    async restoreCard(cardId) {
      const card = findCard(cardId);
      if (card && dismissedCards.delete(card)) countDismissal(card, -1);
    },
    listInterests: async () => interestIds.map(getInterest),
    async updateInterest(interestId, followed) {
      if (!interestIds.includes(interestId)) throw createHttpError(404, "interest_not_found");
      if (followed) followedIds.add(interestId);
      else followedIds.delete(interestId);
      dismissalCounts.delete(interestId);
      return getInterest(interestId);
    },
  };
}
