import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { QuizItem } from "@/api/types";
import { StepList } from "@/components/solution/step-list";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";

import { parseExplanation } from "./explanation";
import { QuizOption, type OptionState } from "./quiz-option";

interface QuizQuestionProps {
  item: QuizItem;
  chosenIndex: number | undefined;
  onChoose: (index: number) => void;
}

/** One question. Choosing an option is final and reveals the explanation. */
export function QuizQuestion({ item, chosenIndex, onChoose }: QuizQuestionProps): ReactElement {
  const { t } = useTranslation("homework");
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isAnswered = chosenIndex !== undefined;
  const isCorrect = chosenIndex === item.correctIndex;

  function getOptionState(index: number): OptionState {
    if (!isAnswered) return "open";
    if (index === item.correctIndex) return "right";
    return index === chosenIndex ? "wrong" : "other";
  }

  function revealVerdict(verdictOffset: number): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, verdictOffset - height / 2) });
  }

  return (
    <ScrollView ref={scrollRef} contentContainerClassName="gap-4 px-5 py-2" tabIndex={0}>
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
        <View onLayout={(event) => revealVerdict(event.nativeEvent.layout.y)}>
          <SlideIn>
            <Text
              role="alert"
              variant="cardTitle"
              color={isCorrect ? "success" : "error"}
              className="self-start"
            >
              {t(isCorrect ? "quiz.correct" : "quiz.incorrect")}
            </Text>
            <StepList steps={parseExplanation(item.explanation)} />
          </SlideIn>
        </View>
      )}
    </ScrollView>
  );
}
