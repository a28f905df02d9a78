import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { LensResult } from "@/api/lens-api";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { ListRow, ListSection } from "@/components/ui/list";
import { Text } from "@/components/ui/text";
import { formatConfidence } from "@/lib/format-confidence";
import { useAppNavigation } from "@/navigation/use-app-navigation";

interface SubjectCardProps {
  photoUri: string;
  result: LensResult;
}

/** The answer of Identify: a name only when the server is confident, and otherwise the alternatives. */
export function SubjectCard({ photoUri, result }: SubjectCardProps): ReactElement {
  const { t, i18n } = useTranslation("lens");
  const { openResults } = useAppNavigation();
  const { predictions = [], isConfident } = result;
  const subject = isConfident ? predictions[0] : undefined;

  return (
    <View className="gap-4">
      <Card className="rounded-2xl p-0">
        <Image source={photoUri} accessibilityLabel={t("yourPhoto")} style={{ aspectRatio: 2 }} />
        <View className="items-start gap-1 p-4">
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
            <Text role="heading" variant="section" className="shrink">
              {subject?.name ?? t("unsure.title")}
            </Text>
            {subject && (
              <Badge
                color="secondary"
                icon="auto-awesome"
                label={t("confidence", {
                  percent: formatConfidence(subject.confidence, i18n.language),
                })}
                className="self-center"
              />
            )}
          </View>
          {subject?.scientificName !== undefined && (
            <Text color="muted" className="italic">
              {subject.scientificName}
            </Text>
          )}
          {!subject && <Text color="muted">{t("unsure.message")}</Text>}
        </View>
      </Card>
      {!subject && predictions.length > 0 && (
        <ListSection title={t("unsure.alternatives")}>
          {predictions.map(({ name, scientificName, confidence }, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={scientificName}
              value={formatConfidence(confidence, i18n.language)}
              trailingIcon="chevron-right"
              onPress={() => openResults({ query: name, inputType: "image" })}
            />
          ))}
        </ListSection>
      )}
    </View>
  );
}
