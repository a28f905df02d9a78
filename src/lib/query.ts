export const MAX_QUERY_LENGTH = 2000;

/** Counts code points after trimming, as the server does. */
export function getQueryLength(text: string): number {
  return [...text.trim()].length;
}

export function isValidQuery(text: string): boolean {
  const length = getQueryLength(text);
  return length >= 1 && length <= MAX_QUERY_LENGTH;
}
