import { z } from "zod";

import { removeEntries, type HistoryEntry } from "./history";
import { defineQueuedOperation } from "./offline-queue";
import { removeQueuedSearches } from "./queued-searches";
import { deleteUserDataInRange } from "./user-data";

const RECENT_DURATION_MS = 15 * 60 * 1000;

const enqueueEntryDeletion = defineQueuedOperation({
  type: "deleteHistoryEntry",
  schema: z.object({ id: z.string() }),
  scope: "account",
  execute: (api, { id }) => api.deleteHistoryEntry(id),
});

// The bounds are fixed when the user taps, so a late replay never deletes a later search.
const enqueueRangeDeletion = defineQueuedOperation({
  type: "deleteHistory",
  schema: z.object({ since: z.string().optional(), until: z.string() }),
  scope: "account",
  execute: (api, range) => api.deleteHistory(range),
});

export function deleteEntries(entries: HistoryEntry[]): void {
  const ids = new Set(entries.map((entry) => entry.id));
  removeEntries((entry) => ids.has(entry.id));
  removeQueuedSearches((search) => ids.has(search.entryId));
  entries.filter((entry) => entry.userId).forEach(({ id }) => enqueueEntryDeletion({ id }));
}

export function deleteRecentHistory(): void {
  const now = Date.now();
  const since = now - RECENT_DURATION_MS;
  deleteUserDataInRange({ since, until: Infinity });
  enqueueRangeDeletion({
    since: new Date(since).toISOString(),
    until: new Date(now).toISOString(),
  });
}

export function deleteAllHistory(): void {
  deleteUserDataInRange({ since: 0, until: Infinity });
  enqueueRangeDeletion({ until: new Date().toISOString() });
}
