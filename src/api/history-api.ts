import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type SearchEntry = Schemas["SearchEntry"];

/** Inclusive bounds as ISO 8601 times. Without `since`, the range starts with the history. */
interface HistoryRange {
  since?: string;
  until: string;
}

/** Every time is on the device's clock; the server converts it through `X-Client-Time`. */
export interface HistoryApi {
  listHistory(cursor?: string): Promise<Schemas["HistoryPage"]>;
  putHistoryEntry(id: string, entry: Schemas["HistoryEntryRequest"]): Promise<void>;
  deleteHistoryEntry(id: string): Promise<void>;
  deleteHistory(range: HistoryRange): Promise<void>;
}

export function createHistoryApi(http: AxiosInstance): HistoryApi {
  return {
    listHistory: async (cursor) =>
      (await http.get<Schemas["HistoryPage"]>("/history", { params: { cursor } })).data,
    async putHistoryEntry(id, entry) {
      await http.put(`/history/${id}`, entry);
    },
    async deleteHistoryEntry(id) {
      await http.delete(`/history/${id}`);
    },
    async deleteHistory(range) {
      await http.delete("/history", { params: range });
    },
  };
}
