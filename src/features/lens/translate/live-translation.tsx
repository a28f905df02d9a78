import { useRoute, type RouteProp } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import type { TabParamList } from "@/navigation/routes";
import type { CameraHandle } from "@/platform/camera";
import { useIsOnline } from "@/stores/connectivity";

import { CameraPill } from "../camera-pill";
import { LanguageBar } from "./language-bar";
import { LanguageSheet } from "./language-sheet";
import { useLanguageStore, type LanguageSide } from "./language-store";
import { coverFrame, mirrorBlocks, type Size } from "./overlay-layout";
import { describeStatus } from "./status-text";
import { TextOverlay } from "./text-overlay";
import { useLiveTranslation } from "./use-live-translation";

interface LiveTranslationProps {
  /** Null while the camera is starting or unmounted. */
  camera: CameraHandle | null;
  /** The preview shows the mirror image of the camera's frames. */
  isMirrored: boolean;
  /** The heights that the camera's controls cover. */
  insets: { top: number; bottom: number };
}

/** Draws translations over the camera preview. A pause freezes the frame that they belong to. */
export function LiveTranslation({
  camera,
  isMirrored,
  insets,
}: LiveTranslationProps): ReactElement {
  const { t, i18n } = useTranslation("translate");
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const languages = useLanguageStore();
  const { params } = useRoute<RouteProp<TabParamList, "Lens">>();
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  // Choosing another language ends a pause, since the frozen translation no longer applies.
  const [pausedLanguages, setPausedLanguages] = useState(
    params?.isFromLink ? languages : undefined,
  );
  const [pickerSide, setPickerSide] = useState<LanguageSide | null>(null);
  const isPaused = pausedLanguages === languages;
  const { frame, hasFailed } = useLiveTranslation(camera, isOnline && !isPaused && !pickerSide);
  const translation = isOnline || isPaused ? frame?.translation : undefined;

  function getNotice(): string | undefined {
    if (isPaused) return undefined;
    if (!isOnline) return t("live.offline");
    if (hasFailed) return t("live.failed");
    if (!translation || translation.status === "no_text") return t("live.searching");
    return describeStatus(translation, t, i18n.language)?.title;
  }
  const notice = getNotice();

  return (
    <View
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {isPaused && frame && (
        <Image source={frame.photoUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {translation?.photoAspectRatio !== undefined && (
        <TextOverlay
          blocks={isMirrored && !isPaused ? mirrorBlocks(translation.blocks) : translation.blocks}
          photo={coverFrame(size, translation.photoAspectRatio)}
        />
      )}
      <View className="absolute inset-x-4" style={{ top: insets.top + 4 }}>
        <LanguageBar
          variant="scrim"
          detectedSource={translation?.sourceLanguage}
          onPress={setPickerSide}
        />
      </View>
      <View
        className="absolute inset-x-4 flex-row items-center justify-end gap-2"
        style={{ bottom: insets.bottom + 8 }}
      >
        {notice !== undefined && translation?.status === "source_unknown" && (
          <Chip
            variant="filled"
            icon="translate"
            label={isTextLarge ? t("pickLanguage") : notice}
            onPress={() => setPickerSide("source")}
          />
        )}
        {notice !== undefined && translation?.status !== "source_unknown" && (
          <CameraPill text={notice} />
        )}
        <IconButton
          variant={isPaused ? "filled" : "scrim"}
          icon={isPaused ? "play-arrow" : "pause"}
          label={t(isPaused ? "live.resume" : "live.pause")}
          onPress={() => setPausedLanguages(isPaused ? undefined : languages)}
        />
      </View>
      <LanguageSheet
        side={pickerSide}
        detectedSource={translation?.sourceLanguage}
        onClose={() => setPickerSide(null)}
      />
    </View>
  );
}
