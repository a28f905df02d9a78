import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { QuizItem } from "@/api/types";
import { ActionBar } from "@/components/ui/action-bar";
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
  const correctCount = outcomes.filter(Boolean).length;
  const total = items.length;
  const partialRating = correctCount * 2 >= total ? "good" : "practice";
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="px-5 pb-3">
        <StateView
          inline
          icon={correctCount === total ? "emoji-events" : "school"}
          title={t("quiz.score", { correct: correctCount, total })}
          message={t(`quiz.${correctCount === total ? "perfect" : partialRating}`)}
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
      <ActionBar>
        <Button
          variant="outline"
          label={t("common:actions.done")}
          onPress={() => navigation.goBack()}
          className="grow"
        />
        <Button
          icon="refresh"
          label={t("quiz.again")}
          onPress={onRestart}
          className="shrink grow"
        />
      </ActionBar>
    </>
  );
}
