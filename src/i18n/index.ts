// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import i18next, { type ResourceLanguage } from "i18next";
import { initReactI18next } from "react-i18next";

import { INTERFACE_LANGUAGES, namespaces, type InterfaceLanguage } from "./resources";

function collectCatalogues(language: InterfaceLanguage): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, catalogues]) => [name, catalogues[language]]),
  );
}

/** Returns the language of the interface for a user whose language is `languageTag`. */
export function getInterfaceLanguage(languageTag: string): InterfaceLanguage {
  return INTERFACE_LANGUAGES.find((language) => language === languageTag.split("-")[0]) ?? "en";
}

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    INTERFACE_LANGUAGES.map((language) => [language, collectCatalogues(language)]),
  ),
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});
