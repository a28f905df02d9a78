import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { QuizItem } from "@/api/types";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useServices } from "@/platform/services";

import { QuizQuestion } from "./quiz-question";
import { QuizScore } from "./quiz-score";

function getSegmentClass(outcome: boolean | undefined, isCurrent: boolean): string {
  if (outcome !== undefined) return outcome ? "bg-success" : "bg-error";
  return isCurrent ? "bg-primary" : "bg-border";
}

/** Asks the items in order, then shows the score. */
export function QuizRound({
  items,
  onRestart,
}: {
  items: QuizItem[];
  onRestart: () => void;
}): ReactElement {
  const { t } = useTranslation("homework");
  const { haptics } = useServices();
  const [itemIndex, setItemIndex] = useState(0);
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
  const outcomes = chosenIndexes.map(
    (chosenIndex, index) => chosenIndex === items[index]?.correctIndex,
  );
  const item = items[itemIndex];
  if (!item) return <QuizScore items={items} outcomes={outcomes} onRestart={onRestart} />;

  function chooseOption(optionIndex: number): void {
    haptics.playSelection();
    setChosenIndexes([...chosenIndexes.slice(0, itemIndex), optionIndex]);
  }

  return (
    <>
      <View className="gap-2 px-5 pb-2 pt-1">
        <View className="flex-row gap-1">
          {items.map((_, index) => (
            <View
              key={index}
              className={twMerge(
                "h-1 flex-1 rounded-full",
                getSegmentClass(outcomes[index], index === itemIndex),
              )}
            />
          ))}
        </View>
        <Text variant="meta" color="muted" className="self-start">
          {t("quiz.progress", { number: itemIndex + 1, total: items.length })}
        </Text>
      </View>
      <QuizQuestion
        key={itemIndex}
        item={item}
        chosenIndex={chosenIndexes[itemIndex]}
        onChoose={chooseOption}
      />
      <ActionBar>
        <Button
          label={t(itemIndex + 1 < items.length ? "quiz.next" : "quiz.finish")}
          disabled={chosenIndexes[itemIndex] === undefined}
          onPress={() => setItemIndex(itemIndex + 1)}
          className="shrink grow"
        />
      </ActionBar>
    </>
  );
}
