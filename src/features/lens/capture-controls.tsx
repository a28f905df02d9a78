import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput } from "@/components/ui/text-field";
import { VoiceButton } from "@/components/voice-button";
import { useColors } from "@/hooks/use-colors";
import { useWindowClass } from "@/hooks/use-window-class";
import { MAX_QUERY_LENGTH } from "@/lib/query";
import type { LensMode } from "@/navigation/routes";
import { useFeature } from "@/stores/flags";

const SHUTTER_ICONS: Record<LensMode, IconName> = {
  search: "search",
  translate: "translate",
  homework: "school",
  shop: "shopping-bag",
  identify: "eco",
};

interface WordsFieldProps {
  words: string;
  onChange: (words: string) => void;
}

export function WordsField({ words, onChange }: WordsFieldProps): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const colors = useColors();
  const { isNarrow } = useWindowClass();
  return (
    <View className="mx-5 min-h-12 flex-row items-center gap-2 rounded-full bg-background/[0.72] pe-1 ps-4">
      <Icon name="add" size={20} color="foreground" />
      <TextInput
        label={t("addWords")}
        placeholder={t(isNarrow ? "addWords" : "addWordsHint")}
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={colors.foreground}
        value={words}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        className="flex-1 text-[15px]"
      />
      {words !== "" && (
        <IconButton
          icon="close"
          color="foreground"
          label={t("common:actions.clear")}
          onPress={() => onChange("")}
        />
      )}
      <VoiceButton purpose="dictation" color="foreground" onTranscript={onChange} />
    </View>
  );
}

/** Without Live, an empty view keeps the shutter centred. */
function LiveButton(): ReactElement {
  const { t } = useTranslation("voice");
  const navigation = useNavigation();
  if (!useFeature("live")) return <View className="h-12 w-12" />;
  return (
    <IconButton
      variant="scrim"
      icon="graphic-eq"
      label={t("live.title")}
      onPress={() => navigation.navigate("Live")}
      className="h-12 w-12"
    />
  );
}

interface ShutterRowProps {
  mode: LensMode;
  isReady: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onOpenGallery: () => void;
}

export function ShutterRow({
  mode,
  isReady,
  isCapturing,
  onCapture,
  onOpenGallery,
}: ShutterRowProps): ReactElement {
  const { t } = useTranslation("lens");
  const colors = useColors();
  return (
    <View className="flex-row items-center justify-evenly">
      <IconButton
        variant="scrim"
        icon="photo-library"
        label={t("gallery")}
        onPress={onOpenGallery}
        className="h-12 w-12"
      />
      <Pressable
        role="button"
        aria-label={t("shutter")}
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        onPress={onCapture}
        className="h-[76px] w-[76px] rounded-full border-4 border-white bg-background/[0.72] p-1 active:opacity-70"
      >
        <View className="flex-1 items-center justify-center rounded-full bg-white">
          {isReady && !isCapturing ? (
            <Icon name={SHUTTER_ICONS[mode]} size={28} color="background" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.background} />
          )}
        </View>
      </Pressable>
      <LiveButton />
    </View>
  );
}
