import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ErrorView } from "@/components/error-view";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

import { CorrectionSheet } from "./correction-sheet";
import { LanguageBar } from "./language-bar";
import { LanguageSheet } from "./language-sheet";
import type { LanguageSide } from "./language-store";
import { describeStatus } from "./status-text";
import { TextCard } from "./text-card";
import { TranslatedPhoto } from "./translated-photo";
import { useTranslatedPhoto } from "./use-translated-photo";

const VIEWS = ["translation", "original"] as const;

/** The Translation tab of Lens Results. */
export function TranslationPanel({ photoUri }: { photoUri: string }): ReactElement {
  const { t, i18n } = useTranslation("translate");
  const navigation = useNavigation();
  const { query, originalText, aspectRatio, blocks, correctText } = useTranslatedPhoto(photoUri);
  const [view, setView] = useState<(typeof VIEWS)[number]>("translation");
  const [pickerSide, setPickerSide] = useState<LanguageSide | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const translation = query.data?.translation;
  const notice = translation && describeStatus(translation, t, i18n.language);
  const isTranslated = translation?.status === "translated";
  const showsTranslation = isTranslated && view === "translation";

  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-6 pt-2">
      <LanguageBar detectedSource={translation?.sourceLanguage} onPress={setPickerSide} />
      <TranslatedPhoto
        photoUri={photoUri}
        aspectRatio={aspectRatio}
        blocks={blocks}
        hasOverlay={showsTranslation}
        isCompact={query.isError || notice !== undefined}
      />
      {query.isPending && (
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-12 rounded-xl" />
          <Skeleton className="h-36 rounded-xl" />
        </SkeletonGroup>
      )}
      {query.isError && (
        <ErrorView inline error={query.error} onRetry={() => void query.refetch()} />
      )}
      {notice && (
        <View className="gap-2 py-2">
          <Text role="heading" variant="section" className="text-center">
            {notice.title}
          </Text>
          <Text color="muted" className="mb-1 text-center">
            {notice.message}
          </Text>
          {translation.status === "no_text" ? (
            <>
              <Button icon="photo-camera" label={t("retake")} onPress={navigation.goBack} />
              <Button variant="outline" label={t("edit.type")} onPress={() => setIsEditing(true)} />
            </>
          ) : (
            <Button
              icon="translate"
              label={t("pickLanguage")}
              onPress={() =>
                setPickerSide(translation.status === "same_language" ? "target" : "source")
              }
            />
          )}
        </View>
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
