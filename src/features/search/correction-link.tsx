import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Span, Text } from "@/components/ui/text";
import { useAppNavigation } from "@/navigation/use-app-navigation";

export function CorrectionLink({ correction }: { correction: string }): ReactElement {
  const { t } = useTranslation("search");
  const { openResults } = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`${t("didYouMean")} ${correction}`}
      onPress={() => openResults({ query: correction })}
      className="min-h-12 flex-row items-center gap-3 rounded-xl bg-primary-tint px-4 py-2 active:opacity-70"
    >
      <Icon name="spellcheck" color="primary" size={20} />
      <Text className="shrink">
        {t("didYouMean")} <Span className="font-semibold text-primary">{correction}</Span>
      </Text>
    </Pressable>
  );
}
