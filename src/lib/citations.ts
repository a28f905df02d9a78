import type { ResultItem } from "@/api/types";

type CitedSegment = { text: string } | { citationNumber: number };

const CITATION_PATTERN = / ?\[(\d+)\]/g;

/** Splits `text` at its `[n]` marks. A mark outside 1..`citationCount` stays text. */
export function splitCitations(text: string, citationCount: number): CitedSegment[] {
  const segments: CitedSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(CITATION_PATTERN)) {
    const citationNumber = Number(match[1]);
    if (citationNumber < 1 || citationNumber > citationCount) continue;
    if (match.index > offset) segments.push({ text: text.slice(offset, match.index) });
    segments.push({ citationNumber });
    offset = match.index + match[0].length;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset) });
  return segments;
}

export function removeCitations(text: string): string {
  return text.replace(CITATION_PATTERN, "");
}

/** Formats cited text for sharing: the text, then one numbered URL per line. */
export function formatWithSources(text: string, citations: ResultItem[]): string {
  const sources = citations.map((citation, index) => `[${index + 1}] ${citation.url}`);
  return [text, sources.join("\n")].filter(Boolean).join("\n\n");
}
