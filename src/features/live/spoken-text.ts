import { convertToPlainText } from "@/lib/answer-text";
import { removeCitations } from "@/lib/citations";

/** A URL ends before the punctuation that follows it. */
const URL_PATTERN = /\s*\b(?:https?:\/\/|www\.)\S*[^\s.,;:!?)]/gi;

/** Returns an answer's Markdown without syntax and citation marks, for the transcript. */
export function convertToCaption(markdown: string): string {
  return removeCitations(convertToPlainText(markdown)).replace(/\n+/g, "\n").trim();
}

export function convertToSpeech(markdown: string): string {
  return convertToCaption(markdown).replace(URL_PATTERN, "").replaceAll("• ", "").trim();
}
