import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { BackButton } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import type { Attachment } from "@/navigation/routes";

import { CameraButton, VoiceSearchButton } from "./input-buttons";

/** The collapsed search box above the results. */
export function QueryBar({
  query,
  attachment,
}: {
  query: string;
  attachment?: Attachment;
}): ReactElement {
  const { t } = useTranslation("search");
  const navigation = useNavigation();
  return (
    <View className="mx-5 my-3 flex-row items-center rounded-3xl border border-border bg-surface px-1">
      <BackButton />
      <Pressable
        role="button"
        aria-label={t("editQuery", { query })}
        onPress={() => navigation.navigate("Search", { query, attachment })}
        className="min-h-12 flex-1 flex-row items-center active:opacity-70"
      >
        {attachment && (
          <Image
            source={attachment.photoUri}
            accessibilityLabel=""
            style={{ width: 32, height: 32, borderRadius: 8, marginEnd: 8 }}
          />
        )}
        <Text variant="answer" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {query}
        </Text>
      </Pressable>
      <VoiceSearchButton />
      <CameraButton />
    </View>
  );
}
