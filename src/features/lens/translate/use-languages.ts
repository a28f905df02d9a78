import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { TranslationSupport } from "@/api/translation-api";
import { useServices } from "@/platform/services";
import { useRequestLocale } from "@/stores/settings";

import { useLanguageStore } from "./language-store";

const SUPPORT_STALE_TIME_MS = 10 * 60_000;

interface Languages {
  support: UseQueryResult<TranslationSupport>;
  /** Undefined to detect the language. */
  source: string | undefined;
  target: string;
}

/** The chosen languages, or their defaults where the server does not offer the choice. */
export function useLanguages(): Languages {
  const { api } = useServices();
  const { language } = useRequestLocale();
  const { source, target } = useLanguageStore();
  const support = useQuery({
    queryKey: ["translation-languages"],
    queryFn: ({ signal }) => api.listTranslationLanguages(signal),
    staleTime: SUPPORT_STALE_TIME_MS,
  });
  const isOffered = (code: string | null | undefined): code is string =>
    Boolean(code && (support.data?.languages.includes(code) ?? true));
  return {
    support,
    source: isOffered(source) ? source : undefined,
    target: [target, language.split("-")[0]].find(isOffered) ?? "en",
  };
}
