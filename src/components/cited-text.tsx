import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { ResultItem } from "@/api/types";
import { splitCitations } from "@/lib/citations";

import { Span, Text } from "./ui/text";

const NO_BREAK_SPACE = "\u00A0";
const STEP_PATTERN = /^(\d+)\. (.*)$/;

interface CitedTextProps {
  text: string;
  citations: ResultItem[];
  /** Receives the 1-based number of the citation. */
  onPressCitation: (citationNumber: number) => void;
}

/** The content of a `Text`, with each `[n]` as a pill on the line of the word before it. */
export function CitedSpans({ text, citations, onPressCitation }: CitedTextProps): ReactElement {
  const { t } = useTranslation();
  const spans = splitCitations(text, citations.length).map((segment, index) => {
    if ("text" in segment) return segment.text;
    const number = segment.citationNumber;
    return (
      <Span key={index} className="whitespace-nowrap">
        {NO_BREAK_SPACE}
        <Pressable
          role="button"
          aria-label={t("results.citation", { number, source: citations[number - 1]?.source })}
          hitSlop={13}
          onPress={() => onPressCitation(number)}
          className="min-w-5 items-center rounded-full bg-primary/10 px-1.5 py-px active:opacity-70"
        >
          <Text variant="caption" color="primary" className="font-semibold">
            {number}
          </Text>
        </Pressable>
      </Span>
    );
  });
  return <>{spans}</>;
}

/** Plain cited text: one paragraph per line, with lines such as "1. …" as numbered steps. */
export function CitedText({ text, ...props }: CitedTextProps): ReactElement {
  const lines = text.split("\n").filter(Boolean);
  return (
    <View className="gap-2">
      {lines.map((line, index) => {
        const [, stepNumber, stepText] = STEP_PATTERN.exec(line) ?? [];
        return (
          <View key={index} className="flex-row gap-1.5">
            {stepNumber !== undefined && (
              <Text variant="answer" color="secondary" className="min-w-4 font-semibold">
                {stepNumber}.
              </Text>
            )}
            <Text variant="answer" className="flex-1">
              <CitedSpans text={stepText ?? line} {...props} />
            </Text>
          </View>
        );
      })}
    </View>
  );
}
