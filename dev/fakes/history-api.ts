import type { HistoryApi, SearchEntry } from "@/api/history-api";

import type { FakeControls } from "./controls";

/** Keeps the account's entries in `controls`, where a test can seed them. */
export function createFakeHistoryApi(controls: FakeControls): HistoryApi {
  const listEntries = (): SearchEntry[] => controls.getState().accountHistory;
  const removeEntries = (shouldRemove: (entry: SearchEntry) => boolean): void =>
    controls.setState({ accountHistory: listEntries().filter((entry) => !shouldRemove(entry)) });

  return {
    listHistory: async () => ({ entries: listEntries() }),
    async putHistoryEntry(id, { query, inputType, createdAt = new Date().toISOString() }) {
      if (listEntries().some((entry) => entry.id === id)) return;
      const entry = { id, query, inputType, createdAt, deviceOnly: false };
      controls.setState({ accountHistory: [entry, ...listEntries()] });
    },
    deleteHistoryEntry: async (id) => removeEntries((entry) => entry.id === id),
    deleteHistory: async ({ since = "", until }) =>
      removeEntries(({ createdAt }) => createdAt >= since && createdAt <= until),
  };
}
