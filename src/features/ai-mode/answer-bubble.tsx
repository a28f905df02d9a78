import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CitationSheet } from "@/components/citation-sheet";
import { SectionTitle } from "@/components/ui/list";
import { splitCitations } from "@/lib/citations";
import { isInProgress, type Message } from "@/stores/thread-model";

import { AnswerCaption, AnswerFrame, AnswerSkeleton } from "./answer-parts";
import { LinkChips } from "./link-chips";
import { Markdown } from "./markdown";

function listCitedNumbers({ text, links }: Message): Set<number> {
  const segments = splitCitations(text, links.length);
  return new Set(segments.flatMap((segment) => ("text" in segment ? [] : segment.citationNumber)));
}

/** Says how the answer was made, so that a quotation is never taken for generated text. */
function getCaption(message: Message, sourceCount: number, t: TFunction<"aiMode">): string | null {
  if (isInProgress(message)) {
    return message.links.length > 0 || message.text ? t("answer.writing") : t("answer.searching");
  }
  if (message.kind === "quoted") return t("answer.quoted", { count: sourceCount });
  if (message.kind === "generated" || message.kind === "solution") {
    return t(`answer.${message.kind}`);
  }
  return message.canContinue ? t("answer.stopped") : null;
}

export function AnswerBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation("aiMode");
  const [citationNumber, setCitationNumber] = useState<number | null>(null);
  const { text, links } = message;
  const citedNumbers = listCitedNumbers(message);
  const caption = getCaption(message, citedNumbers.size, t);
  const isStreaming = isInProgress(message);

  return (
    <AnswerFrame>
      {caption !== null && <AnswerCaption text={caption} />}
      {text !== "" && (
        <Markdown
          text={text}
          isStreaming={isStreaming}
          citations={links}
          onPressCitation={setCitationNumber}
        />
      )}
      {isStreaming && <AnswerSkeleton lineCount={text ? 1 : 3} />}
      {message.kind === "none" && links.length > 0 && (
        <SectionTitle title={t("answer.nearestLinks")} />
      )}
      {links.length > 0 && <LinkChips links={links} citedNumbers={citedNumbers} />}
      <CitationSheet
        citations={links}
        citationNumber={citationNumber}
        onClose={() => setCitationNumber(null)}
      />
    </AnswerFrame>
  );
}
