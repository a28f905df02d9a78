import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { SearchFailure } from "@/components/search-failure";
import { Banner } from "@/components/ui/banner";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

import { CorrectionSheet } from "./correction-sheet";
import { LanguageBar } from "./language-bar";
import { LanguageSheet } from "./language-sheet";
import type { LanguageSide } from "./language-store";
import { StatusNotice } from "./status-notice";
import { TextCard } from "./text-card";
import { TranslatedPhoto } from "./translated-photo";
import { useTranslatedPhoto } from "./use-translated-photo";

const VIEWS = ["translation", "original"] as const;

/** The Translation tab of Lens Results. */
export function TranslationPanel({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation("translate");
  const { query, originalText, aspectRatio, blocks, correctText } = useTranslatedPhoto(photoUri);
  const [view, setView] = useState<(typeof VIEWS)[number]>("translation");
  const [pickerSide, setPickerSide] = useState<LanguageSide | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const translation = query.data?.translation;
  const isTranslated = translation?.status === "translated";
  const showsTranslation = isTranslated && view === "translation";

  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-6 pt-2">
      <LanguageBar detectedSource={translation?.sourceLanguage} onPress={setPickerSide} />
      {query.isError ? (
        <SearchFailure inline error={query.error} onRetry={query.refetch} />
      ) : (
        <TranslatedPhoto
          photoUri={photoUri}
          aspectRatio={aspectRatio}
          blocks={blocks}
          hasOverlay={showsTranslation}
          isCompact={translation !== undefined && !isTranslated}
        />
      )}
      {query.isPending && (
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-12 rounded-xl" />
          <Skeleton className="h-36 rounded-xl" />
        </SkeletonGroup>
      )}
      {translation && (
        <StatusNotice
          translation={translation}
          onTypeText={() => setIsEditing(true)}
          onPickLanguage={setPickerSide}
        />
      )}
      {isTranslated && (
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {showsTranslation && blocks.some((block) => block.isMissing) && (
        <Banner icon="info-outline" message={t("partial")} />
      )}
      {translation && originalText !== "" && (
        <TextCard
          text={showsTranslation ? (query.data?.translatedText ?? "") : originalText}
          language={showsTranslation ? translation.targetLanguage : translation.sourceLanguage}
          onEdit={() => setIsEditing(true)}
        />
      )}
      <LanguageSheet
        side={pickerSide}
        detectedSource={translation?.sourceLanguage}
        onClose={() => setPickerSide(null)}
      />
      <CorrectionSheet
        visible={isEditing}
        initialText={originalText}
        onClose={() => setIsEditing(false)}
        onSubmit={(text) => {
          correctText(text);
          setIsEditing(false);
        }}
      />
    </ScrollView>
  );
}
