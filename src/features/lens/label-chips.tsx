import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import type { LensResult } from "@/api/lens-api";
import { Chip } from "@/components/ui/chip";
import { Text } from "@/components/ui/text";
import { formatConfidence } from "@/lib/format-confidence";
import { useAppNavigation } from "@/navigation/use-app-navigation";

/** What the photo may show. A chip searches the web for its label. */
export function LabelChips({ result }: { result: LensResult }): ReactElement | null {
  const { t, i18n } = useTranslation("lens");
  const { openResults } = useAppNavigation();
  const { predictions = [], isConfident } = result;
  if (predictions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-center gap-2 px-5"
    >
      {!isConfident && (
        <Text variant="label" color="muted">
          {t("unsure.title")}
        </Text>
      )}
      {predictions.map(({ name, confidence }, index) => (
        <Chip
          key={index}
          {...(isConfident && index === 0 && { variant: "ai", icon: "auto-awesome" })}
          label={`${name} · ${formatConfidence(confidence, i18n.language)}`}
          onPress={() => openResults({ query: name, inputType: "image" })}
        />
      ))}
    </ScrollView>
  );
}
