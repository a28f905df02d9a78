import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Solution } from "@/api/types";
import { useTextActions } from "@/hooks/use-text-actions";

import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { AnswerText, CheckNote, ProblemText, Refusal } from "./solution-parts";
import { StepList } from "./step-list";

/** The solver's answer to a search, above the links. */
export function SolutionCard({
  query,
  solution,
}: {
  query: string;
  solution: Solution;
}): ReactElement {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const { copyText } = useTextActions();
  // The first step of a word problem is its interpretation, which the user needs to see.
  const [isExpanded, setIsExpanded] = useState(solution.isInterpreted ?? false);
  const { answer } = solution;
  if (answer === undefined) return <Refusal solution={solution} />;

  return (
    <Card className="items-start rounded-2xl pb-3 pt-1">
      <View className="flex-row items-center gap-2 self-stretch">
        <Icon name="calculate" size={18} />
        <Text role="heading" variant="button" color="muted">
          {t("solution")}
        </Text>
        <IconButton
          icon="content-copy"
          iconSize={20}
          label={t("copyAnswer")}
          onPress={() => copyText(answer)}
          className="-me-3 ms-auto"
        />
      </View>
      <View className="items-start gap-2 self-stretch">
        {!solution.isInterpreted && <ProblemText solution={solution} />}
        <Text variant="overline" color="muted" className="mt-1">
          {t("answer")}
        </Text>
        <AnswerText solution={solution} />
        <CheckNote solution={solution} />
      </View>
      {isExpanded && (
        <View className="mt-3 self-stretch border-t border-border">
          <StepList steps={solution.steps} />
        </View>
      )}
      <View className="mt-2 flex-row flex-wrap gap-x-2">
        <Chip
          icon={isExpanded ? "expand-less" : "expand-more"}
          label={t(isExpanded ? "hideSteps" : "showSteps")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <Chip
          icon="quiz"
          label={t("testMe")}
          onPress={() => navigation.navigate("Quiz", { problem: query })}
        />
      </View>
    </Card>
  );
}
