import { z } from "zod";

import type { InputType, Schemas } from "@/api/types";
import { createId } from "@/lib/create-id";
import { inputTypeSchema } from "@/lib/query";
import { foldText } from "@/lib/text";

import { defineQueuedOperation } from "./offline-queue";
import { createPersistedStore } from "./persisted-store";
import { getUserId } from "./session";
import { useSettingsStore } from "./settings";
import { isInRange, registerUserData } from "./user-data";

export const MAX_ENTRY_COUNT = 5000;

const entrySchema = z.object({
  id: z.string(),
  query: z.string(),
  inputType: inputTypeSchema,
  /** Milliseconds on the device's clock. */
  createdAt: z.number(),
  /** Absent for an anonymous search, which never leaves the device. */
  userId: z.string().optional(),
});

export type HistoryEntry = z.infer<typeof entrySchema>;

/** The entries are sorted newest first. */
export const useHistoryStore = createPersistedStore({
  name: "history",
  version: 1,
  schema: z.object({ entries: z.array(entrySchema) }),
  initialState: { entries: [] },
});

const foldedQueries = new WeakMap<Pick<HistoryEntry, "query">, string>();

/** Returns `foldText` of the entry's query. It is cached, since a keystroke reads every entry. */
export function getFoldedQuery(entry: Pick<HistoryEntry, "query">): string {
  let foldedQuery = foldedQueries.get(entry);
  if (foldedQuery === undefined) {
    foldedQuery = foldText(entry.query);
    foldedQueries.set(entry, foldedQuery);
  }
  return foldedQuery;
}

function findEntry(id: string): HistoryEntry | undefined {
  return useHistoryStore.getState().entries.find((entry) => entry.id === id);
}

export function removeEntries(shouldRemove: (entry: HistoryEntry) => boolean): void {
  useHistoryStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => !shouldRemove(entry)),
  }));
}

/** Writes an entry on the device, unless `id` exists or save history is off. */
export function addEntry(id: string, query: string, inputType: InputType): void {
  if (!useSettingsStore.getState().saveHistory || findEntry(id)) return;
  const entry = { id, query, inputType, createdAt: Date.now(), userId: getUserId() };
  useHistoryStore.setState(({ entries }) => ({
    entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT),
  }));
}

/** Returns the entry only when the signed-in user made it and still saves history. */
function findAccountEntry(id: string): HistoryEntry | undefined {
  const entry = findEntry(id);
  const isOwned = entry?.userId !== undefined && entry.userId === getUserId();
  return isOwned && useSettingsStore.getState().saveHistory ? entry : undefined;
}

/** The fields with which `POST /search` records the entry, or does not. */
export function getHistoryFields(
  id: string,
): Pick<Schemas["SearchRequest"], "entryId" | "createdAt" | "skipHistory"> {
  const entry = findAccountEntry(id);
  return entry
    ? { entryId: id, createdAt: new Date(entry.createdAt).toISOString() }
    : { skipHistory: true };
}

const enqueueUpload = defineQueuedOperation({
  type: "putHistoryEntry",
  schema: z.object({ id: z.string() }),
  scope: "account",
  async execute(api, { id }) {
    const entry = findAccountEntry(id);
    if (!entry) return;
    const { query, inputType, createdAt } = entry;
    await api.putHistoryEntry(id, {
      query,
      inputType,
      createdAt: new Date(createdAt).toISOString(),
    });
  },
});

/** Records a search that does not go through Results, such as a song match or a Lens search. */
export function recordSearch({
  query,
  inputType,
}: Pick<HistoryEntry, "query" | "inputType">): void {
  const id = createId();
  addEntry(id, query, inputType);
  if (findAccountEntry(id)) enqueueUpload({ id });
}

registerUserData({
  deleteRange: (range) => removeEntries((entry) => isInRange(entry.createdAt, range)),
  clearAccount: (userId) => removeEntries((entry) => entry.userId === userId),
  exportData: () => ({
    history: useHistoryStore.getState().entries.filter((entry) => !entry.userId),
  }),
});
