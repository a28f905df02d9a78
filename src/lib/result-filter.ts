import type { Overview, ResultItem } from "@/api/types";

const SPAM_THRESHOLD = 0.7;

export function isSpam(item: ResultItem): boolean {
  return item.spamScore >= SPAM_THRESHOLD;
}

export function removeUnverifiedPhone(text: string, item: ResultItem): string {
  return item.phone && !item.isVerifiedBusiness ? text.replaceAll(item.phone, "…") : text;
}

/** Removes an unverified number from every field of `item`, and records that it has one. */
function hideUnverifiedPhone<Item extends ResultItem>(item: Item): Item {
  if (!item.phone || item.isVerifiedBusiness) return item;
  const snippet = removeUnverifiedPhone(item.snippet, item);
  return {
    ...item,
    phone: undefined,
    title: removeUnverifiedPhone(item.title, item),
    snippet,
    snippetMatches: snippet === item.snippet ? item.snippetMatches : undefined,
    business: { name: item.source, ...item.business, hasPhone: true },
  };
}

/** Applies the spam and phone rules. Every list of links passes through it before it is shown. */
export function filterResults<Item extends ResultItem>(items: Item[]): Item[] {
  return items.filter((item) => !isSpam(item)).map(hideUnverifiedPhone);
}

/** Returns undefined for an overview that has no citation or that quotes a spam page. */
export function filterOverview(overview: Overview | undefined): Overview | undefined {
  if (!overview?.citations.length || overview.citations.some(isSpam)) return undefined;
  return {
    ...overview,
    text: overview.citations.reduce(removeUnverifiedPhone, overview.text),
    citations: overview.citations.map(hideUnverifiedPhone),
  };
}
