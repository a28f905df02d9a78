import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useReadAloud } from "@/hooks/use-read-aloud";
import { useTextActions } from "@/hooks/use-text-actions";
import { getLanguageName } from "@/lib/locale-names";

interface TextCardProps {
  /** One row per line, with tabs between its cells. */
  text: string;
  language: string | undefined;
  onEdit: () => void;
}

function ListenButton({ text, language }: { text: string; language: string }): ReactElement {
  const { t } = useTranslation("translate");
  const { isReading, toggleReading } = useReadAloud();
  return (
    <Button
      variant="outline"
      className="grow"
      icon={isReading ? "stop" : "volume-up"}
      label={t(isReading ? "stopListening" : "listen")}
      onPress={() => toggleReading(text, language)}
    />
  );
}

/** The text of a photo or its translation, with Correct, Copy and Listen. */
export function TextCard({ text, language, onEdit }: TextCardProps): ReactElement {
  const { t, i18n } = useTranslation("translate");
  const { copyText } = useTextActions();
  return (
    <View className="gap-3">
      <Card className="gap-1 pt-1">
        <View className="-me-3 flex-row items-center justify-between">
          <Text variant="overline" color="muted" className="shrink">
            {language ? getLanguageName(language, i18n.language) : t("view.original")}
          </Text>
          <IconButton
            icon="edit"
            color="primary"
            iconSize={20}
            label={t("edit.open")}
            onPress={onEdit}
          />
        </View>
        {text.split("\n").map((row, index) => {
          const [firstCell, ...otherCells] = row.split("\t");
          return (
            <View key={index} className="flex-row flex-wrap justify-between gap-x-3">
              <Text selectable variant="answer" accessibilityLanguage={language} className="shrink">
                {firstCell}
              </Text>
              {otherCells.length > 0 && (
                <Text selectable variant="answer" color="muted" className="shrink">
                  {otherCells.join("   ")}
                </Text>
              )}
            </View>
          );
        })}
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          icon="content-copy"
          label={t("copy")}
          onPress={() => copyText(text)}
        />
        {language && <ListenButton key={text} text={text} language={language} />}
      </View>
    </View>
  );
}
