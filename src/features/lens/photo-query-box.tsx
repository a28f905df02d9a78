import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { TextInput } from "@/components/ui/text-field";
import { VoiceButton } from "@/components/voice-button";
import { MAX_QUERY_LENGTH } from "@/lib/query";

interface PhotoQueryBoxProps {
  photoUri: string;
  addedWords: string;
  onSubmitWords: (words: string) => void;
  onCrop: () => void;
}

/** The photo with its words, both of which the user can change. */
export function PhotoQueryBox({
  photoUri,
  addedWords,
  onSubmitWords,
  onCrop,
}: PhotoQueryBoxProps): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const [text, setText] = useState(addedWords);

  function submitWords(words: string): void {
    setText(words);
    onSubmitWords(words.trim());
  }

  return (
    <View className="mx-5 flex-row items-center rounded-3xl border border-border bg-surface p-2 pe-1">
      <Pressable
        role="button"
        aria-label={t("crop.title")}
        onPress={onCrop}
        className="me-3 active:opacity-70"
      >
        <Image
          source={photoUri}
          accessibilityLabel=""
          style={{ width: 56, height: 56, borderRadius: 16 }}
        />
        <View className="absolute -bottom-1 -end-1 rounded-full border border-border bg-background p-1">
          <Icon name="crop" size={14} color="primary" />
        </View>
      </Pressable>
      <TextInput
        label={t("addWords")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitWords(text)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoCapitalize="none"
        enterKeyHint="search"
        className="flex-1 text-[17px]"
      />
      {text !== "" && (
        <IconButton
          icon="close"
          label={t("common:actions.clear")}
          onPress={() => submitWords("")}
        />
      )}
      <VoiceButton onTranscript={submitWords} />
    </View>
  );
}
