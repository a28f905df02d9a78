import { z } from "zod";

import { createPersistedStore } from "./persisted-store";

export type FeatureKey =
  | "ai_mode"
  | "regenerate"
  | "image_create"
  | "photo_transform"
  | "lens"
  | "translate"
  | "homework"
  | "identify"
  | "song"
  | "voice"
  | "live"
  | "feed";

export type FeatureStatus = "available" | "region" | "server" | "unknown";

const useFlagsStore = createPersistedStore({
  name: "flags",
  version: 1,
  schema: z.object({ disabledKeys: z.array(z.string()) }),
  initialState: { disabledKeys: [] },
});

export function useFeatureStatus(key: FeatureKey): FeatureStatus {
  return useFlagsStore((state) => (state.disabledKeys.includes(key) ? "region" : "available"));
}

/** Whether to show the feature's buttons. */
export function useFeature(key: FeatureKey): boolean {
  return useFeatureStatus(key) === "available";
}
