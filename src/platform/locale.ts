import { getCalendars, getLocales } from "expo-localization";
import { I18nManager } from "react-native";

export interface Locale {
  getLanguage(): string;
  getRegion(): string;
  uses24HourClock(): boolean;
  /** Sets the direction of native views, such as the back swipe, from the next launch. */
  setLayoutDirection(direction: "ltr" | "rtl"): void;
}

export const deviceLocale: Locale = {
  getLanguage: () => getLocales()[0].languageCode ?? "en",
  getRegion: () => getLocales()[0].regionCode ?? "US",
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  setLayoutDirection(direction) {
    I18nManager.allowRTL(direction === "rtl");
    I18nManager.forceRTL(direction === "rtl");
  },
};
