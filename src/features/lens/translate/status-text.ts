import type { TFunction } from "i18next";

import type { Translation } from "@/api/translation-api";
import { getLanguageName } from "@/lib/locale-names";

/** Explains why `translation` has no translated text. Undefined when it has. */
export function describeStatus(
  { status, sourceLanguage = "", targetLanguage }: Translation,
  t: TFunction<"translate">,
  displayLanguage: string,
): { title: string; message: string } | undefined {
  if (status === "translated") return undefined;
  const names = {
    source: getLanguageName(sourceLanguage, displayLanguage),
    target: getLanguageName(targetLanguage, displayLanguage),
  };
  return { title: t(`status.${status}.title`, names), message: t(`status.${status}.message`) };
}
