import { z } from "zod";
import { useShallow } from "zustand/react/shallow";

import type { Locale } from "@/platform/locale";

import { createPersistedStore } from "./persisted-store";

const settingsSchema = z.object({
  region: z.string(),
  language: z.string(),
  saveHistory: z.boolean(),
  appearance: z.enum(["system", "light", "dark"]),
  /** False while the value follows the device. */
  hasChosenRegion: z.boolean(),
  hasChosenLanguage: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RequestLocale = Pick<Settings, "region" | "language">;

export const useSettingsStore = createPersistedStore<Settings>({
  name: "settings",
  version: 1,
  schema: settingsSchema,
  initialState: {
    region: "US",
    language: "en",
    saveHistory: true,
    appearance: "system",
    hasChosenRegion: false,
    hasChosenLanguage: false,
  },
});

/** Takes the device's region and language unless the user has chosen others. */
export function applyDeviceLocale(locale: Locale): void {
  useSettingsStore.setState((settings) => ({
    region: settings.hasChosenRegion ? settings.region : locale.getRegion(),
    language: settings.hasChosenLanguage ? settings.language : locale.getLanguage(),
  }));
}

function selectRequestLocale({ region, language }: Settings): RequestLocale {
  return { region, language };
}

/** The `region` and `language` fields of an API request. */
export function useRequestLocale(): RequestLocale {
  return useSettingsStore(useShallow(selectRequestLocale));
}

export function getRequestLocale(): RequestLocale {
  return selectRequestLocale(useSettingsStore.getState());
}
