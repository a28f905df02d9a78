import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

export function MissingWordsNotice({ words }: { words: string[] }): ReactElement {
  const { t } = useTranslation("search");
  return (
    <View className="flex-row gap-3 rounded-xl border border-border bg-surface px-4 py-3">
      <Icon name="search-off" color="muted" size={20} />
      <View className="shrink gap-1">
        <Text className="font-semibold">
          {t("missingWords.title", { words: words.join(", ") })}
        </Text>
        <Text variant="meta" color="muted">
          {t("missingWords.message")}
        </Text>
      </View>
    </View>
  );
}
