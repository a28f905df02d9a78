import { Fragment, type ReactElement } from "react";

import type { Schemas } from "@/api/types";

import { Span } from "./ui/text";

interface HighlightedTextProps {
  text: string;
  /** Sorted ranges that do not overlap. */
  ranges?: Schemas["TextRange"][];
}

/** The content of a `Text`, with `ranges` in bold. */
export function HighlightedText({ text, ranges = [] }: HighlightedTextProps): ReactElement {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Span className="font-semibold text-foreground">{text.slice(start, end)}</Span>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
