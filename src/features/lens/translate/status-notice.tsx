import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Translation } from "@/api/translation-api";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

import type { LanguageSide } from "./language-store";
import { describeStatus } from "./status-text";

interface StatusNoticeProps {
  translation: Translation;
  onTypeText: () => void;
  onPickLanguage: (side: LanguageSide) => void;
}

/** Says why there is no translated text, and offers the next action. */
export function StatusNotice({
  translation,
  onTypeText,
  onPickLanguage,
}: StatusNoticeProps): ReactElement | null {
  const { t, i18n } = useTranslation("translate");
  const navigation = useNavigation();
  const description = describeStatus(translation, t, i18n.language);
  if (!description) return null;
  return (
    <View className="gap-3 py-2">
      <View className="gap-2 pb-1">
        <Text role="heading" variant="section" className="text-center">
          {description.title}
        </Text>
        <Text color="muted" className="text-center">
          {description.message}
        </Text>
      </View>
      {translation.status === "no_text" ? (
        <>
          <Button icon="photo-camera" label={t("retake")} onPress={navigation.goBack} />
          <Button variant="outline" icon="keyboard" label={t("edit.type")} onPress={onTypeText} />
        </>
      ) : (
        <Button
          icon="translate"
          label={t("pickLanguage")}
          onPress={() =>
            onPickLanguage(translation.status === "source_unknown" ? "source" : "target")
          }
        />
      )}
    </View>
  );
}
