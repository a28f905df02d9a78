import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWindowClass } from "@/hooks/use-window-class";

import { ExamplePrompts } from "./example-prompts";

interface EmptyThreadProps {
  /** The examples are not about the photo, so they are omitted with one. */
  hasPhoto: boolean;
  onSend: (text: string) => void;
}

export function EmptyThread({ hasPhoto, onSend }: EmptyThreadProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const { isShort } = useWindowClass();
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-4 px-5 py-3"
    >
      <View className="items-start gap-2">
        {!isShort && (
          <View className="mb-2 h-14 w-14 items-center justify-center rounded-2xl bg-secondary-tint">
            <Icon name="auto-awesome" size={30} color="secondary" />
          </View>
        )}
        <Text role="heading" variant={isShort ? "headline" : "pageTitle"}>
          {t(hasPhoto ? "empty.photoTitle" : "empty.title")}
        </Text>
        <Text variant="answer" color="muted">
          {t(hasPhoto ? "empty.photoMessage" : "empty.message")}
        </Text>
      </View>
      {!hasPhoto && <ExamplePrompts onSend={onSend} />}
    </ScrollView>
  );
}
