import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useLayoutEffect } from "react";
import { useColorScheme } from "react-native";

import { PALETTE, type ColorScheme } from "@/constants/theme";
import { getInterfaceLanguage, i18n } from "@/i18n";
import { useServices } from "@/platform/services";
import { useSettingsStore } from "@/stores/settings";

/** Applies the language and appearance settings, and returns the resulting colour scheme. */
export function useAppliedSettings(): ColorScheme {
  const { locale } = useServices();
  const language = useSettingsStore((settings) => getInterfaceLanguage(settings.language));
  const appearance = useSettingsStore((settings) => settings.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    locale.setLayoutDirection(i18n.dir(language));
  }, [language, locale]);

  useEffect(() => void setBackgroundColorAsync(PALETTE[scheme].background), [scheme]);

  return scheme;
}
