import { z } from "zod";

import type { SearchApi } from "@/api/search-api";
import type { Schemas } from "@/api/types";
import { getFlagStatus, type FlagStatus } from "@/lib/flag-rules";

import { createPersistedStore } from "./persisted-store";
import { useRequestLocale, type RequestLocale } from "./settings";

export type FeatureKey = Schemas["FeatureKey"];

/** "unknown" until the flags have loaded for the first time. */
export type FeatureStatus = FlagStatus | "unknown";

const flagsSchema = z.object({
  flags: z
    .array(
      z.object({
        key: z.string(),
        allowedRegions: z.array(z.string()),
        allowedLanguages: z.array(z.string()),
        isConfigured: z.boolean(),
        configuredLanguages: z.array(z.string()).optional(),
      }),
    )
    .nullable(),
  isSignInConfigured: z.boolean(),
});

export const useFlagsStore = createPersistedStore({
  name: "flags",
  version: 1,
  schema: flagsSchema,
  initialState: { flags: null, isSignInConfigured: true },
});

/** The query that keeps the store current. A 403 invalidates it. */
export const FLAGS_QUERY_KEY = ["flags"];

export async function refreshFlags(api: SearchApi): Promise<Schemas["FlagsResponse"]> {
  const response = await api.listFlags();
  useFlagsStore.setState(response);
  return response;
}

export function selectFeatureStatus(
  flags: z.infer<typeof flagsSchema>["flags"],
  key: FeatureKey,
  locale: RequestLocale,
): FeatureStatus {
  if (!flags) return "unknown";
  const flag = flags.find((candidate) => candidate.key === key);
  return flag ? getFlagStatus(flag, locale) : "server";
}

export function useFeatureStatus(key: FeatureKey): FeatureStatus {
  const locale = useRequestLocale();
  return useFlagsStore(({ flags }) => selectFeatureStatus(flags, key, locale));
}

/** Whether to show the feature's buttons. */
export function useFeature(key: FeatureKey): boolean {
  return useFeatureStatus(key) === "available";
}
