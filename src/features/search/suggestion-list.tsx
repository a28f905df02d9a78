import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Span, Text } from "@/components/ui/text";

import { useSuggestions } from "./use-suggestions";

interface SuggestionListProps {
  text: string;
  onSubmit: (query: string) => void;
  onInsert: (text: string) => void;
}

/** Shows the typed prefix muted and the completion in bold. */
function SuggestionText({ query, typedText }: { query: string; typedText: string }): ReactElement {
  const prefixLength = query.toLowerCase().startsWith(typedText.toLowerCase())
    ? typedText.length
    : 0;
  return (
    <Text variant="answer" color="muted" numberOfLines={2} className="shrink">
      {query.slice(0, prefixLength)}
      <Span className="font-medium text-foreground">{query.slice(prefixLength)}</Span>
    </Text>
  );
}

export function SuggestionList({ text, onSubmit, onInsert }: SuggestionListProps): ReactElement {
  const { t } = useTranslation("search");
  const suggestions = useSuggestions(text);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {suggestions.map(({ query }) => (
        <View key={query} className="flex-row items-center pe-5">
          <Pressable
            role="button"
            aria-label={query}
            onPress={() => onSubmit(query)}
            className="min-h-[50px] flex-1 flex-row items-center gap-3.5 py-1 ps-7 active:opacity-70"
          >
            <Icon name="auto-awesome" color="secondary" size={20} />
            <SuggestionText query={query} typedText={text.trimStart()} />
          </Pressable>
          <IconButton
            icon="north-west"
            iconSize={18}
            label={t("suggestions.insert", { query })}
            onPress={() => onInsert(`${query} `)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
