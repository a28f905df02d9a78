import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { QuizItem } from "@/api/types";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { StateView } from "@/components/ui/state-view";
import { Text } from "@/components/ui/text";

interface QuizScoreProps {
  items: QuizItem[];
  /** Whether each item was answered correctly. */
  outcomes: boolean[];
  onRestart: () => void;
}

export function QuizScore({ items, outcomes, onRestart }: QuizScoreProps): ReactElement {
  const { t } = useTranslation(["homework", "common"]);
  const navigation = useNavigation();
  const correct = outcomes.filter(Boolean).length;
  const total = items.length;
  const partialRating = correct * 2 >= total ? "good" : "practice";
  return (
    <>
      <ScrollView contentContainerClassName="px-5 pb-3">
        <StateView
          inline
          icon={correct === total ? "emoji-events" : "school"}
          title={t("quiz.score", { correct, total })}
          message={t(`quiz.${correct === total ? "perfect" : partialRating}`)}
        />
        <Card className="gap-4">
          {items.map(({ question, options, correctIndex }, index) => (
            <View
              key={question}
              accessible
              role="group"
              aria-label={`${t(outcomes[index] ? "quiz.correct" : "quiz.incorrect")}: ${question}, ${options[correctIndex]}`}
              className="flex-row gap-3"
            >
              <Icon
                name={outcomes[index] ? "check-circle" : "cancel"}
                color={outcomes[index] ? "success" : "error"}
              />
              <View className="flex-1 items-start">
                <Text color="muted">{question}</Text>
                <View className="flex-row flex-wrap items-center gap-x-2">
                  <Text variant="overline" color="muted">
                    {t("answer")}
                  </Text>
                  <Text variant="button">{options[correctIndex]}</Text>
                </View>
              </View>
            </View>
          ))}
        </Card>
      </ScrollView>
      <View className="flex-row gap-3 px-5 py-3">
        <Button
          variant="outline"
          label={t("common:actions.done")}
          onPress={() => navigation.goBack()}
        />
        <Button icon="refresh" label={t("quiz.again")} onPress={onRestart} className="flex-1" />
      </View>
    </>
  );
}
