import arLanguages from "cldr-localenames-modern/main/ar/languages.json";
import arRegions from "cldr-localenames-modern/main/ar/territories.json";
import enLanguages from "cldr-localenames-modern/main/en/languages.json";
import enRegions from "cldr-localenames-modern/main/en/territories.json";
import esLanguages from "cldr-localenames-modern/main/es/languages.json";
import esRegions from "cldr-localenames-modern/main/es/territories.json";
import frLanguages from "cldr-localenames-modern/main/fr/languages.json";
import frRegions from "cldr-localenames-modern/main/fr/territories.json";
import jaLanguages from "cldr-localenames-modern/main/ja/languages.json";
import jaRegions from "cldr-localenames-modern/main/ja/territories.json";

import { getInterfaceLanguage } from "@/i18n";
import type { InterfaceLanguage } from "@/i18n/resources";

// Hermes has no Intl.DisplayNames, so the names come from Unicode's CLDR data.
type NameTables = Record<InterfaceLanguage, Record<string, string>>;

const LANGUAGE_NAMES: NameTables = {
  ar: arLanguages.main.ar.localeDisplayNames.languages,
  en: enLanguages.main.en.localeDisplayNames.languages,
  es: esLanguages.main.es.localeDisplayNames.languages,
  fr: frLanguages.main.fr.localeDisplayNames.languages,
  ja: jaLanguages.main.ja.localeDisplayNames.languages,
};

const REGION_NAMES: NameTables = {
  ar: arRegions.main.ar.localeDisplayNames.territories,
  en: enRegions.main.en.localeDisplayNames.territories,
  es: esRegions.main.es.localeDisplayNames.territories,
  fr: frRegions.main.fr.localeDisplayNames.territories,
  ja: jaRegions.main.ja.localeDisplayNames.territories,
};

/** CLDR's two-letter codes for groups of countries and for testing. */
const NON_REGION_CODES = ["EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"];

export const REGION_CODES = Object.keys(REGION_NAMES.en).filter(
  (code) => /^[A-Z]{2}$/.test(code) && !NON_REGION_CODES.includes(code),
);

export const LANGUAGE_CODES = Object.keys(LANGUAGE_NAMES.en).filter((code) => code.length === 2);

export function getRegionName(code: string, displayLanguage: string): string {
  return REGION_NAMES[getInterfaceLanguage(displayLanguage)][code] ?? code;
}

export function getLanguageName(code: string, displayLanguage: string): string {
  const name = LANGUAGE_NAMES[getInterfaceLanguage(displayLanguage)][code] ?? code;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
