import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Message } from "@/stores/thread-model";

import { LocalImage } from "./local-image";

export function QuestionBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation("aiMode");
  const { text, imageUri } = message;
  return (
    <View className="items-end gap-1.5 ps-10">
      {(imageUri !== undefined || text === "") && (
        <LocalImage uri={imageUri} label={t("input.attachedPhoto")} className="w-32 rounded-2xl" />
      )}
      {text !== "" && (
        <View className="max-w-full rounded-2xl rounded-ee bg-primary px-4 py-2.5">
          <Text selectable variant="answer" color="on-primary">
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}
