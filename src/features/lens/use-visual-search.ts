import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { LensResult } from "@/api/lens-api";
import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import { MAX_QUERY_LENGTH } from "@/lib/query";
import { filterOverview, filterResults } from "@/lib/result-filter";
import type { LensResultsParams } from "@/navigation/routes";
import { recordSearch } from "@/stores/history";

function filterResult(result: LensResult): LensResult {
  return {
    ...result,
    matches: filterResults(result.matches),
    links: filterResults(result.links ?? []),
    overview: filterOverview(result.overview),
  };
}

/** Searches with a photo while `isEnabled`, and records each search in History. */
export function useVisualSearch(
  { photoUri, mode, addedWords }: Required<LensResultsParams>,
  isEnabled = true,
): UseQueryResult<LensResult> {
  const { t } = useTranslation("lens");
  const analyzePhoto = useAnalyzePhoto();
  return useQuery({
    queryKey: ["lens", photoUri, mode, addedWords],
    async queryFn({ signal }) {
      const result = await analyzePhoto(
        { photoUri, mode, addedWords: addedWords || undefined },
        signal,
      );
      const subject = result.isConfident ? result.labels[0] : undefined;
      const query = [subject, addedWords].filter(Boolean).join(" ") || t("historyEntry");
      recordSearch({ query: query.slice(0, MAX_QUERY_LENGTH), inputType: "image" });
      return result;
    },
    select: filterResult,
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}
