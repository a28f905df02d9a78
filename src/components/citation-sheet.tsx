import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ResultItem } from "@/api/types";
import { useOpenLink } from "@/hooks/use-open-link";
import { useTextActions } from "@/hooks/use-text-actions";
import { getDisplayHost } from "@/lib/urls";

import { BusinessContact } from "./business-card";
import { HighlightedText } from "./highlighted-text";
import { SourceLine } from "./source-line";
import { Button } from "./ui/button";
import { Sheet } from "./ui/sheet";
import { Text } from "./ui/text";

interface CitationSheetProps {
  citations: ResultItem[];
  /** The 1-based number of the citation to show, or null while the sheet is closed. */
  citationNumber: number | null;
  onClose: () => void;
}

/** The quoted passage of a citation, with its link. */
export function CitationSheet({
  citations,
  citationNumber,
  onClose,
}: CitationSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { shareText } = useTextActions();
  const item = citationNumber === null ? undefined : citations[citationNumber - 1];

  if (!item) return null;
  return (
    <Sheet
      visible
      hideTitle
      title={t("results.sourceNumber", { number: citationNumber })}
      onClose={onClose}
    >
      <View className="gap-2">
        <SourceLine
          source={item.source}
          iconUrl={item.iconUrl}
          details={[getDisplayHost(item.url)]}
        />
        <Text role="heading" variant="section">
          {item.title}
        </Text>
        <BusinessContact item={item} />
      </View>
      <View className="rounded-2xl bg-secondary-tint p-4">
        <Text selectable variant="answer">
          “<HighlightedText text={item.snippet} ranges={item.snippetMatches} />”
        </Text>
      </View>
      <View className="gap-2">
        <Button
          icon="open-in-new"
          label={t("results.openPage")}
          onPress={() => openLink(item.url)}
        />
        <Button
          variant="outline"
          icon="ios-share"
          label={t("results.shareLink")}
          onPress={() => shareText(item.url)}
        />
      </View>
    </Sheet>
  );
}
