import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Overview } from "@/api/types";
import { useTextActions } from "@/hooks/use-text-actions";
import { formatWithSources } from "@/lib/citations";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useIsOnline } from "@/stores/connectivity";
import { useFeature } from "@/stores/flags";

import { CitationSheet } from "./citation-sheet";
import { CitedText } from "./cited-text";
import { SourceCards } from "./source-cards";
import { Button } from "./ui/button";
import { Icon } from "./ui/icon";
import { IconButton } from "./ui/icon-button";
import { Text } from "./ui/text";

/** The cited summary. `overview` has passed `filterOverview`. */
export function OverviewCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  const { openAiMode } = useAppNavigation();
  const hasAiMode = useFeature("ai_mode");
  const isOnline = useIsOnline();
  const [citationNumber, setCitationNumber] = useState<number | null>(null);
  const { query, text, citations } = overview;

  return (
    <View className="gap-3 rounded-2xl bg-secondary-tint pb-4 pt-1">
      <View className="px-4">
        <View className="flex-row items-center gap-2">
          <Icon name="auto-awesome" size={18} color="secondary" />
          <Text role="heading" variant="button" color="secondary">
            {t("results.overview")}
          </Text>
          <IconButton
            icon="ios-share"
            iconSize={20}
            label={t("results.shareOverview")}
            onPress={() => shareText(`${query}\n\n${formatWithSources(text, citations)}`)}
            className="-me-3 ms-auto"
          />
        </View>
        <CitedText text={text} citations={citations} onPressCitation={setCitationNumber} />
      </View>
      <SourceCards sources={citations} />
      {hasAiMode && (
        <Button
          icon="chat-bubble-outline"
          label={t("results.askFollowUp")}
          disabled={!isOnline}
          onPress={() => openAiMode({ seed: { query, overview } })}
          className="mx-4"
        />
      )}
      <CitationSheet
        citations={citations}
        citationNumber={citationNumber}
        onClose={() => setCitationNumber(null)}
      />
    </View>
  );
}
