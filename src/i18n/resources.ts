import { account } from "./account";
import { aiMode } from "./ai-mode";
import { common } from "./common";
import { homework } from "./homework";
import { lens } from "./lens";
import { feed } from "./feed";
import { search } from "./search";
import { song } from "./song";
import { voice } from "./voice";
import { translate } from "./translate";

/** One namespace per feature, each with a catalogue per interface language. */
export const namespaces = {
  account,
  aiMode,
  common,
  homework,
  lens,
  feed,
  search,
  song,
  voice,
  translate,
};

export const INTERFACE_LANGUAGES = ["en", "es", "fr", "ja", "ar"] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]["en"] };
  }
}
