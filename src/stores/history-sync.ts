import type { SearchEntry } from "@/api/history-api";
import type { SearchApi } from "@/api/search-api";

import { MAX_ENTRY_COUNT, useHistoryStore, type HistoryEntry } from "./history";
import { findNextOperation } from "./offline-queue";
import { getUserId } from "./session";

function convertEntry(
  { id, query, inputType, createdAt }: SearchEntry,
  userId: string,
): HistoryEntry {
  return { id, query, inputType, createdAt: Date.parse(createdAt), userId };
}

/**
 * Replaces the account's entries on the device with the server's, from the newest back to at least
 * `minEntryCount`. Returns false and changes nothing when an operation is queued or the history
 * changed meanwhile, because the response could then restore a deleted entry.
 */
export async function syncHistory(api: SearchApi, minEntryCount: number): Promise<boolean> {
  const userId = getUserId();
  const localEntries = useHistoryStore.getState().entries;
  if (!userId || findNextOperation()) return false;

  const serverEntries: HistoryEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listHistory(cursor);
    serverEntries.push(...page.entries.map((entry) => convertEntry(entry, userId)));
    cursor = page.nextCursor;
  } while (cursor && serverEntries.length < minEntryCount);

  if (useHistoryStore.getState().entries !== localEntries || getUserId() !== userId) return false;

  const serverIds = new Set(serverEntries.map((entry) => entry.id));
  const syncedSince = cursor ? (serverEntries.at(-1)?.createdAt ?? 0) : 0;
  const keptEntries = localEntries.filter(
    (entry) => !serverIds.has(entry.id) && (!entry.userId || entry.createdAt < syncedSince),
  );
  const entries = [...serverEntries, ...keptEntries].sort((a, b) => b.createdAt - a.createdAt);
  useHistoryStore.setState({ entries: entries.slice(0, MAX_ENTRY_COUNT) });
  return true;
}
