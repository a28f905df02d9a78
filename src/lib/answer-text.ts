import { lexer, type MarkedToken, type Token } from "marked";

import type { ResultItem } from "@/api/types";

import { splitCitations } from "./citations";
import { filterResults, isSpam, removeUnverifiedPhone } from "./result-filter";

interface CitedText {
  text: string;
  links: ResultItem[];
}

/** Applies the spam and phone rules to an answer, and renumbers its citations to match. */
export function filterAnswer({ text, links }: CitedText): CitedText {
  const keptLinks = links.filter((link) => !isSpam(link));
  const renumberedText = splitCitations(text, links.length)
    .map((segment) => {
      if ("text" in segment) return segment.text;
      const index = keptLinks.findIndex((link) => link === links[segment.citationNumber - 1]);
      return index < 0 ? "" : ` [${index + 1}]`;
    })
    .join("");
  return {
    text: links.reduce(
      removeUnverifiedPhone,
      keptLinks.length < links.length ? renumberedText : text,
    ),
    links: filterResults(links),
  };
}

/** Turns an overview's plain text into Markdown with the same appearance. */
export function convertOverviewText(text: string): string {
  return text.replace(/[\\*_`<~#|]|\](?=\()/g, "\\$&").replace(/\n(?=1\. )/, "\n\n");
}

function formatTokens(tokens: Token[] = [], separator = ""): string {
  return (tokens as MarkedToken[]).map(formatToken).filter(Boolean).join(separator);
}

function formatToken(token: MarkedToken): string {
  switch (token.type) {
    case "list":
      return token.items
        .map((item, index) => {
          const marker = token.ordered ? `${Number(token.start) + index}.` : "•";
          return `${marker} ${formatTokens(item.tokens, "\n")}`;
        })
        .join("\n");
    case "table":
      return [token.header, ...token.rows]
        .map((cells) => cells.map((cell) => formatTokens(cell.tokens)).join(", "))
        .join("\n");
    case "br":
      return "\n";
    case "image":
      return "";
    default:
      if ("tokens" in token && token.tokens) return formatTokens(token.tokens);
      return "text" in token ? token.text : "";
  }
}

/** Returns an answer without its Markdown syntax, to copy, share or speak. Citation marks stay. */
export function convertToPlainText(markdown: string): string {
  return formatTokens(lexer(markdown), "\n\n");
}
