import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ResultItem } from "@/api/types";
import { useFontScale } from "@/hooks/use-font-scale";
import { useOpenLink } from "@/hooks/use-open-link";

import { SourceLine } from "./source-line";
import { Text } from "./ui/text";

const CARD_WIDTH = 152;
const MAX_CARD_WIDTH = 240;

/** A horizontal row of numbered link cards, inset by 16 points. */
export function SourceCards({ sources }: { sources: ResultItem[] }): ReactElement {
  const openLink = useOpenLink();
  const cardWidth = Math.min(CARD_WIDTH * useFontScale(), MAX_CARD_WIDTH);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName={twMerge("grow gap-2 px-4", sources.length === 1 && "w-full")}
    >
      {sources.map((source, index) => (
        <Pressable
          key={index}
          role="link"
          onPress={() => openLink(source.url)}
          className="justify-between gap-2 rounded-xl border border-border bg-background p-3 active:opacity-70"
          style={sources.length === 1 ? { flex: 1 } : { flexGrow: 1, width: cardWidth }}
        >
          <Text variant="label" numberOfLines={2}>
            {source.title}
          </Text>
          <View className="flex-row items-center justify-between gap-2">
            <SourceLine source={source.source} iconUrl={source.iconUrl} />
            <Text variant="caption" color="primary" className="font-semibold">
              {index + 1}
            </Text>
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}
