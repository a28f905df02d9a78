import { z } from "zod";

import { createPersistedStore } from "@/stores/persisted-store";

const MAX_RECENT_COUNT = 4;

export type LanguageSide = "source" | "target";

const schema = z.object({
  /** Null to detect the language. */
  source: z.string().nullable(),
  /** Null for the user's language. */
  target: z.string().nullable(),
  recent: z.object({ source: z.array(z.string()), target: z.array(z.string()) }),
});

export const useLanguageStore = createPersistedStore<z.infer<typeof schema>>({
  name: "translation-languages",
  version: 1,
  schema,
  initialState: { source: null, target: null, recent: { source: [], target: [] } },
});

export function chooseLanguage(side: LanguageSide, code: string | null): void {
  useLanguageStore.setState(({ recent }) => {
    const codes = code === null ? recent[side] : [...new Set([code, ...recent[side]])];
    return { [side]: code, recent: { ...recent, [side]: codes.slice(0, MAX_RECENT_COUNT) } };
  });
}
