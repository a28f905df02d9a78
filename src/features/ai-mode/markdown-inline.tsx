import type { MarkedToken, Token } from "marked";
import { Fragment, type ReactElement, type ReactNode } from "react";

import type { ResultItem } from "@/api/types";
import { CitedSpans } from "@/components/cited-text";
import { Span } from "@/components/ui/text";

export interface CitationProps {
  citations: ResultItem[];
  /** Receives the 1-based number of the citation. */
  onPressCitation: (citationNumber: number) => void;
}

const SPAN_CLASSES = { strong: "font-bold", em: "italic", del: "line-through" };

/** Links are drawn as their text and images not at all, so an answer can open only its sources. */
function renderToken(token: MarkedToken, citationProps: CitationProps): ReactNode {
  switch (token.type) {
    case "strong":
    case "em":
    case "del":
      return (
        <Span className={SPAN_CLASSES[token.type]}>
          <MarkdownInline tokens={token.tokens} {...citationProps} />
        </Span>
      );
    case "codespan":
      return <Span className="rounded bg-muted/15 font-mono">{token.text}</Span>;
    case "br":
      return "\n";
    case "image":
      return null;
    case "link":
      return token.text;
    case "text":
      if (token.tokens) return <MarkdownInline tokens={token.tokens} {...citationProps} />;
      // Bold text that spans sentences is unclosed until its last sentence arrives.
      return <CitedSpans text={token.text.replace(/\*\*(?=\p{L})/gu, "")} {...citationProps} />;
    default:
      return "text" in token ? token.text : null;
  }
}

/** The content of a `Text`. */
export function MarkdownInline({
  tokens,
  ...citationProps
}: CitationProps & { tokens: Token[] }): ReactElement {
  return (
    <>
      {(tokens as MarkedToken[]).map((token, index) => (
        <Fragment key={index}>{renderToken(token, citationProps)}</Fragment>
      ))}
    </>
  );
}
