import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { useAppNavigation } from "@/navigation/use-app-navigation";
import { useIsOnline } from "@/stores/connectivity";
import { useFeature } from "@/stores/flags";

interface ResultListProps {
  photoUri: string;
  /** Scrolls away above `tabs`, which stay at the top. */
  header?: ReactElement;
  tabs?: ReactElement;
  rows: ReactElement[];
}

/** The scrolling results, above the button that continues in AI Mode. */
export function ResultList({ photoUri, header, tabs, rows }: ResultListProps): ReactElement {
  const { t } = useTranslation("lens");
  const { openAiMode } = useAppNavigation();
  const hasAiMode = useFeature("ai_mode");
  const isTextLarge = useIsTextLarge();
  const isOnline = useIsOnline();
  return (
    <>
      <SectionList
        sections={[{ data: rows }]}
        keyExtractor={(row, index) => row.key ?? String(index)}
        renderItem={({ item }) => <View className="px-5 pt-4">{item}</View>}
        renderSectionHeader={() => tabs ?? null}
        stickySectionHeadersEnabled
        ListHeaderComponent={header}
        ListFooterComponent={<View className="h-6" />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {hasAiMode && (
        <ActionBar>
          <Button
            variant="tonal"
            icon="chat-bubble-outline"
            label={t(isTextLarge ? "ask" : "askAboutPhoto")}
            disabled={!isOnline}
            onPress={() => openAiMode({ photoUri })}
            className="shrink grow"
          />
        </ActionBar>
      )}
    </>
  );
}
