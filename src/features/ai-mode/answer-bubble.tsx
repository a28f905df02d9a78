import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CitationSheet } from "@/components/citation-sheet";
import { Icon } from "@/components/ui/icon";
import { SectionTitle } from "@/components/ui/list";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { splitCitations } from "@/lib/citations";
import { isInProgress, type Message } from "@/stores/thread-model";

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

export function AnswerCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="auto-awesome" size={16} color="secondary" />
      <Text aria-live="polite" variant="label" color="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function AnswerSkeleton({ lineCount = 3 }: { lineCount?: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-2.5 py-1">
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} className={index === lineCount - 1 ? "h-3.5 w-3/5" : "h-3.5"} />
      ))}
    </SkeletonGroup>
  );
}

export function AnswerBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation("aiMode");
  const [citationNumber, setCitationNumber] = useState<number | null>(null);
  const { text, links } = message;
  const citedNumbers = listCitedNumbers(message);
  const caption = getCaption(message, citedNumbers.size, t);
  const isStreaming = isInProgress(message);

  return (
    <View className="gap-3 rounded-2xl rounded-es bg-surface p-4">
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
    </View>
  );
}
