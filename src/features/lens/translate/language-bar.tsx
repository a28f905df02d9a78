import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { useWindowClass } from "@/hooks/use-window-class";
import { getLanguageName } from "@/lib/locale-names";

import type { LanguageSide } from "./language-store";
import { useLanguages } from "./use-languages";

interface LanguageBarProps {
  detectedSource?: string;
  variant?: "outline" | "scrim";
  onPress: (side: LanguageSide) => void;
}

export function LanguageBar({ detectedSource, variant, onPress }: LanguageBarProps): ReactElement {
  const { t, i18n } = useTranslation("translate");
  const { source, target } = useLanguages();
  const { isNarrow } = useWindowClass();
  const getName = (code: string): string => getLanguageName(code, i18n.language);
  const automaticLabel = detectedSource
    ? t("languages.detected", { language: getName(detectedSource) })
    : t("languages.detect");
  const sourceLabel = source ? getName(source) : automaticLabel;
  const knownSource = source ?? detectedSource;
  const shortSourceLabel = knownSource ? getName(knownSource) : t("languages.automatic");

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <Chip
        variant={variant}
        label={isNarrow ? shortSourceLabel : sourceLabel}
        accessibilityLabel={`${t("languages.source")}: ${sourceLabel}`}
        trailingIcon="expand-more"
        onPress={() => onPress("source")}
      />
      <View className={variant === "scrim" ? "rounded-full bg-background/[0.72] p-1" : undefined}>
        <Icon name="arrow-forward" size={18} color={variant === "scrim" ? "foreground" : "muted"} />
      </View>
      <Chip
        variant="filled"
        label={getName(target)}
        accessibilityLabel={`${t("languages.target")}: ${getName(target)}`}
        trailingIcon="expand-more"
        onPress={() => onPress("target")}
      />
    </View>
  );
}
