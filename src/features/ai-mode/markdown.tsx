import { lexer, type MarkedToken, type Token, type Tokens } from "marked";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "@/components/ui/text";

import { MarkdownInline, type CitationProps } from "./markdown-inline";

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF]/;

function MarkdownList({ list, ...props }: CitationProps & { list: Tokens.List }): ReactElement {
  const { i18n } = useTranslation();
  // The markers follow the text, which can be quoted from a page of the opposite direction.
  const isReversed = RIGHT_TO_LEFT_LETTER.test(list.raw) !== (i18n.dir() === "rtl");
  return (
    <View role="list" className="gap-1.5">
      {list.items.map((item, index) => (
        <View
          key={index}
          role="listitem"
          className={twMerge("gap-1.5", isReversed ? "flex-row-reverse" : "flex-row")}
        >
          <Text
            aria-hidden={!list.ordered}
            variant="answer"
            color="secondary"
            className={twMerge("font-semibold", list.ordered ? "min-w-4" : "px-0.5")}
          >
            {list.ordered ? `${Number(list.start) + index}.` : "•"}
          </Text>
          <MarkdownBlocks tokens={item.tokens} className="flex-1 gap-1.5" {...props} />
        </View>
      ))}
    </View>
  );
}

function MarkdownTable({ table, ...props }: CitationProps & { table: Tokens.Table }): ReactElement {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View className="grow overflow-hidden rounded-xl border border-border bg-background">
        {[table.header, ...table.rows].map((cells, rowIndex) => (
          <View
            key={rowIndex}
            className={twMerge("flex-row", rowIndex > 0 && "border-t border-border")}
          >
            {cells.map((cell, columnIndex) => (
              <Text
                key={columnIndex}
                variant={rowIndex === 0 ? "label" : "meta"}
                className="w-24 grow px-3 py-2"
              >
                <MarkdownInline tokens={cell.tokens} {...props} />
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function MarkdownBlock({
  token,
  ...props
}: CitationProps & { token: MarkedToken }): ReactElement | null {
  switch (token.type) {
    case "heading":
      return (
        <Text role="heading" variant="cardTitle" className="-mb-1 mt-1">
          <MarkdownInline tokens={token.tokens} {...props} />
        </Text>
      );
    case "paragraph":
    case "text":
      return (
        <Text variant="answer">
          <MarkdownInline tokens={token.tokens ?? [token]} {...props} />
        </Text>
      );
    case "list":
      return <MarkdownList list={token} {...props} />;
    case "table":
      return <MarkdownTable table={token} {...props} />;
    case "blockquote":
      return (
        <MarkdownBlocks
          tokens={token.tokens}
          className="gap-3 border-s-2 border-border ps-3"
          {...props}
        />
      );
    case "code":
      return (
        <ScrollView horizontal tabIndex={0} className="rounded-xl bg-muted/10">
          <Text selectable variant="meta" className="p-3 font-mono">
            {token.text}
          </Text>
        </ScrollView>
      );
    case "hr":
      return <View className="h-px bg-border" />;
    default:
      return null;
  }
}

function MarkdownBlocks({
  tokens,
  className,
  ...props
}: CitationProps & { tokens: Token[]; className: string }): ReactElement {
  return (
    <View className={className}>
      {(tokens as MarkedToken[]).map((token, index) => (
        <MarkdownBlock key={index} token={token} {...props} />
      ))}
    </View>
  );
}

interface MarkdownProps extends CitationProps {
  text: string;
  isStreaming: boolean;
}

export function Markdown({ text, isStreaming, ...props }: MarkdownProps): ReactElement {
  const tokens = lexer(text);
  const last = tokens.findLast((token) => token.type !== "space");
  // A table's header row reads as a paragraph of pipes until the next row arrives.
  const isPartialTable = isStreaming && last?.type === "paragraph" && last.raw.startsWith("|");
  const shownTokens = tokens.filter((token) => !isPartialTable || token !== last);
  return <MarkdownBlocks tokens={shownTokens} className="gap-3" {...props} />;
}
