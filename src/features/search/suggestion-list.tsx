import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SectionTitle } from "@/components/ui/list";
import { Span, Text } from "@/components/ui/text";
import { foldText } from "@/lib/text";
import { getFoldedQuery, useHistoryStore } from "@/stores/history";
import { deleteEntries } from "@/stores/history-deletion";

import { ShortcutChips } from "./shortcut-chips";
import { useSuggestions } from "./use-suggestions";

interface SuggestionListProps {
  text: string;
  hasAttachment: boolean;
  onSubmit: (query: string) => void;
  onInsert: (text: string) => void;
}

/** A suggestion stands for every history entry with its query. */
function deletePastQuery(query: string): void {
  const { entries } = useHistoryStore.getState();
  const foldedQuery = foldText(query);
  deleteEntries(entries.filter((entry) => getFoldedQuery(entry) === foldedQuery));
}

/** Shows the typed prefix muted and the completion in bold. */
function SuggestionText({ query, typedText }: { query: string; typedText: string }): ReactElement {
  const hasPrefix = query.toLowerCase().startsWith(typedText.toLowerCase());
  const prefixLength = hasPrefix ? typedText.length : 0;
  return (
    <Text variant="answer" color="muted" numberOfLines={2} className="shrink">
      {query.slice(0, prefixLength)}
      <Span className="font-medium text-foreground">{query.slice(prefixLength)}</Span>
    </Text>
  );
}

export function SuggestionList({
  text,
  hasAttachment,
  onSubmit,
  onInsert,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation("search");
  const suggestions = useSuggestions(text);
  const isBoxEmpty = text.trim() === "";
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {isBoxEmpty && !hasAttachment && <ShortcutChips />}
      {isBoxEmpty && suggestions.length > 0 && (
        <View className="px-9 pb-1 pt-4">
          <SectionTitle title={t("suggestions.recent")} />
        </View>
      )}
      {suggestions.map(({ query, source }) => (
        <View key={query} className="flex-row items-center pe-7">
          <Pressable
            role="button"
            aria-label={query}
            onPress={() => onSubmit(query)}
            className="min-h-[50px] flex-1 flex-row items-center gap-3.5 py-1 ps-9 active:opacity-70"
          >
            {source === "history" ? (
              <Icon name="history" size={20} />
            ) : (
              <Icon name="auto-awesome" size={20} color="secondary" />
            )}
            <SuggestionText query={query} typedText={text.trimStart()} />
          </Pressable>
          {source === "history" ? (
            <IconButton
              icon="close"
              iconSize={18}
              label={t("suggestions.remove", { query })}
              onPress={() => deletePastQuery(query)}
            />
          ) : (
            <IconButton
              icon="north-west"
              iconSize={18}
              label={t("suggestions.insert", { query })}
              onPress={() => onInsert(`${query} `)}
            />
          )}
        </View>
      ))}
    </ScrollView>
  );
}
