import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { QuizItem } from "@/api/types";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";

import { QuizOption, type OptionState } from "./quiz-option";

interface QuizQuestionProps {
  item: QuizItem;
  chosenIndex: number | undefined;
  onChoose: (index: number) => void;
}

/** One question. Choosing an option is final and reveals the explanation. */
export function QuizQuestion({ item, chosenIndex, onChoose }: QuizQuestionProps): ReactElement {
  const { t } = useTranslation("homework");
  const scrollRef = useRef<ScrollView>(null);
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === item.correctIndex;

  function getOptionState(index: number): OptionState {
    if (!isAnswered) return "open";
    if (index === item.correctIndex) return "right";
    return index === chosenIndex ? "wrong" : "other";
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerClassName="gap-4 px-5 py-4"
      onContentSizeChange={() => isAnswered && scrollRef.current?.scrollToEnd()}
    >
      <Text role="heading" variant="section" className="self-start">
        {item.question}
      </Text>
      <View role="radiogroup" aria-label={item.question} className="gap-2">
        {item.options.map((option, index) => (
          <QuizOption
            key={option}
            option={option}
            state={getOptionState(index)}
            isChosen={index === chosenIndex}
            onPress={() => onChoose(index)}
          />
        ))}
      </View>
      {isAnswered && (
        <SlideIn>
          <View className="items-start gap-1.5">
            <Text role="alert" variant="cardTitle" color={isCorrect ? "success" : "error"}>
              {t(isCorrect ? "quiz.correct" : "quiz.incorrect")}
            </Text>
            {item.explanation.split("\n").map((line, index) => (
              <View key={index} className="flex-row gap-2">
                <Text color="muted">{index + 1}.</Text>
                <Text className="shrink">{line}</Text>
              </View>
            ))}
          </View>
        </SlideIn>
      )}
    </ScrollView>
  );
}
