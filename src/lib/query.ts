import { z } from "zod";

import type { InputType } from "@/api/types";

export const inputTypeSchema: z.ZodType<InputType> = z.enum([
  "text",
  "voice",
  "image",
  "video",
  "hum",
]);

/** One submitted search. `entryId` identifies it in the history and in the queue. */
export interface Submission {
  entryId: string;
  query: string;
  inputType: InputType;
  /** A photo or video frame that the server combines with the query. */
  photoUri?: string;
}

export const MAX_QUERY_LENGTH = 2000;

/** Counts code points after trimming, as the server does. */
export function getQueryLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidQuery(text: string): boolean {
  const length = getQueryLength(text);
  return length >= 1 && length <= MAX_QUERY_LENGTH;
}
