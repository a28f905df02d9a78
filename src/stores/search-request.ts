import type { SearchRequest } from "@/api/web-search-api";
import type { Submission } from "@/lib/query";
import type { Photos } from "@/platform/photos";

import { getHistoryFields } from "./history";
import { getRequestLocale } from "./settings";

/** Returns the body of `POST /search`. Only the first page records the history entry. */
export async function createSearchRequest(
  { entryId, query, inputType, photoUri }: Submission,
  photos: Photos,
  offset = 0,
): Promise<SearchRequest> {
  return {
    query,
    inputType,
    ...(photoUri !== undefined && { imageBase64: await photos.readBase64(photoUri) }),
    ...getRequestLocale(),
    ...(offset === 0 ? getHistoryFields(entryId) : { offset, skipHistory: true }),
  };
}
