import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-field";
import { VoiceButton } from "@/components/voice-button";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import { usePickPhoto } from "@/hooks/use-pick-photo";
import { getQueryLength, isValidQuery, MAX_QUERY_LENGTH } from "@/lib/query";
import type { Question } from "@/stores/answers";
import { useIsOnline } from "@/stores/connectivity";
import { useFeature } from "@/stores/flags";

import { DraftAttachments } from "./draft-attachments";

/** A longer draft takes the full width, and the buttons move below it. */
const MAX_INLINE_LENGTH = 14;

interface MessageInputProps {
  isFollowUp: boolean;
  isAnswering: boolean;
  photoUri: string | undefined;
  onChangePhoto: (photoUri: string | undefined) => void;
  onSend: (question: Question) => void;
  onStop: () => void;
}

export function MessageInput({
  isFollowUp,
  isAnswering,
  photoUri,
  onChangePhoto,
  onSend,
  onStop,
}: MessageInputProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const pickPhoto = usePickPhoto();
  const isOnline = useIsOnline();
  const isTextLarge = useIsTextLarge();
  const hasImageCreation = useFeature("image_create");
  const [text, setText] = useState("");
  const [hasChosenImage, setHasChosenImage] = useState(false);

  const isImageCreation = hasImageCreation && hasChosenImage;
  const length = getQueryLength(text);
  const isExpanded = isTextLarge || isImageCreation || length > MAX_INLINE_LENGTH;
  const isPhotoQuestion = length === 0 && photoUri !== undefined && !isImageCreation;
  const canSend = isOnline && !isAnswering && (isValidQuery(text) || isPhotoQuestion);
  const imageLabel = photoUri ? t("input.describeEdit") : t("input.describeImage");
  const questionLabel = isFollowUp ? t("input.followUp") : t("input.first");

  function sendDraft(): void {
    if (!canSend) return;
    onSend({ text, imageUri: photoUri, isImageCreation });
    setText("");
    setHasChosenImage(false);
  }

  async function attachPhoto(): Promise<void> {
    const photo = await pickPhoto();
    if (photo) onChangePhoto(photo.uri);
  }

  const attachButton = (
    <IconButton
      icon="add-photo-alternate"
      label={t("input.attachPhoto")}
      disabled={!isOnline}
      onPress={() => void attachPhoto()}
    />
  );
  return (
    <View className="gap-2 border-t border-border px-2 py-2.5">
      <DraftAttachments
        photoUri={photoUri}
        isImageCreation={isImageCreation}
        onRemovePhoto={() => onChangePhoto(undefined)}
        onLeaveImageCreation={() => setHasChosenImage(false)}
      />
      {length > MAX_QUERY_LENGTH && (
        <Text
          role="alert"
          variant="meta"
          color="error"
          maxFontSizeMultiplier={1.5}
          className="px-3"
        >
          {t("input.tooLong", { limit: MAX_QUERY_LENGTH, length })}
        </Text>
      )}
      <View className="flex-row items-end gap-1.5">
        <View className="flex-1 flex-row flex-wrap items-end overflow-hidden rounded-3xl border border-border bg-surface">
          {!isExpanded && attachButton}
          <TextInput
            label={isImageCreation ? imageLabel : questionLabel}
            value={text}
            onChangeText={setText}
            onSubmitEditing={sendDraft}
            readOnly={!isOnline}
            multiline
            blurOnSubmit
            enterKeyHint="send"
            className={twMerge(
              "max-h-32 min-h-11 leading-6 web:[field-sizing:content]",
              isExpanded ? "w-full px-3.5" : "flex-1",
            )}
          />
          {isExpanded && <View className="grow">{attachButton}</View>}
          {hasImageCreation && !isImageCreation && (
            <IconButton
              icon="palette"
              label={t("input.createImage")}
              disabled={!isOnline}
              onPress={() => setHasChosenImage(true)}
            />
          )}
          {isOnline && (
            <VoiceButton
              purpose="dictation"
              color="muted"
              onTranscript={(transcript) => setText((typed) => `${typed} ${transcript}`.trim())}
            />
          )}
        </View>
        {isAnswering ? (
          <IconButton variant="filled" icon="stop" label={t("input.stop")} onPress={onStop} />
        ) : (
          <IconButton
            variant="filled"
            icon="arrow-upward"
            label={t("input.send")}
            disabled={!canSend}
            onPress={sendDraft}
          />
        )}
      </View>
    </View>
  );
}
