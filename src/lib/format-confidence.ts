/** Formats a confidence from 0 to 1. It is an estimate, so the result is at most 99%. */
export function formatConfidence(confidence: number, locale: string): string {
  return Math.min(confidence, 0.99).toLocaleString(locale, { style: "percent" });
}
