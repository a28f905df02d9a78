import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { BackButton } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-field";
import { getQueryLength, isValidQuery, MAX_QUERY_LENGTH } from "@/lib/query";
import type { Attachment } from "@/navigation/routes";

import { AttachButton } from "./attach-button";
import { AttachmentPreview } from "./attachment-preview";
import { AiModeChip, VoiceSearchButton } from "./input-buttons";

interface SearchBoxProps {
  text: string;
  onChangeText: (text: string) => void;
  attachment: Attachment | undefined;
  onChangeAttachment: (attachment: Attachment | undefined) => void;
  onSubmit: () => void;
}

/** The focused search box, which grows with its text. */
export function SearchBox({
  text,
  onChangeText,
  attachment,
  onChangeAttachment,
  onSubmit,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation(["search", "common"]);
  const length = getQueryLength(text);
  const isValid = isValidQuery(text);
  const canSubmit = isValid || (attachment !== undefined && length === 0);

  return (
    <View className="rounded-3xl border border-primary bg-surface pb-2 pt-1.5">
      <View className="flex-row items-start pe-2 ps-1">
        <BackButton />
        {/* A keyboard reports no submit for the key that confirms IME input. */}
        <TextInput
          label={t("placeholder")}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => canSubmit && onSubmit()}
          autoFocus
          multiline
          blurOnSubmit
          autoCapitalize="none"
          enterKeyHint="search"
          className="my-1.5 max-h-32 min-h-8 flex-1 py-1 text-xl web:[field-sizing:content]"
        />
        {text !== "" && (
          <IconButton
            icon="close"
            label={t("common:actions.clear")}
            onPress={() => onChangeText("")}
          />
        )}
      </View>
      {attachment && (
        <AttachmentPreview
          photoUri={attachment.photoUri}
          onRemove={() => onChangeAttachment(undefined)}
        />
      )}
      {length > MAX_QUERY_LENGTH && (
        <Text role="alert" variant="meta" color="error" className="px-4 py-1">
          {t("tooLong", { limit: MAX_QUERY_LENGTH, length })}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center pe-2 ps-3">
        <AiModeChip prompt={isValid ? text.trim() : undefined} photoUri={attachment?.photoUri} />
        <View className="ms-auto flex-row">
          <AttachButton onAttach={onChangeAttachment} />
          <VoiceSearchButton />
          <IconButton
            variant="filled"
            icon="arrow-forward"
            label={t("submit")}
            disabled={!canSubmit}
            onPress={onSubmit}
          />
        </View>
      </View>
    </View>
  );
}
