import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Solution } from "@/api/types";

import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { MathText } from "./math-text";

const PROSE = /\p{L}{4}|[\u0600-\u06ff\u3040-\u9fff]/u;
const MAX_PROBLEM_LINE_COUNT = 8;

/** The problem: typeset when the solver read it as notation, and otherwise as it was written. */
export function ProblemText({ solution }: { solution: Solution }): ReactElement {
  const { problem, status } = solution;
  const isProse = PROSE.test(problem);
  if (status === "solved" && !isProse) return <MathText math={problem} size="large" />;
  return (
    <Text
      selectable
      variant="answer"
      numberOfLines={MAX_PROBLEM_LINE_COUNT}
      className={isProse ? "max-w-full" : "max-w-full text-2xl"}
    >
      {problem}
    </Text>
  );
}

export function AnswerText({ solution }: { solution: Solution }): ReactElement {
  return (
    <View className="max-w-full items-start gap-1">
      <MathText math={solution.answer ?? ""} size="answer" />
      {solution.approximation !== undefined && (
        <Text selectable variant="answer" color="muted">
          {solution.approximation}
        </Text>
      )}
    </View>
  );
}

/** "Checked", or for a word problem what the check does not cover. */
export function CheckNote({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation("homework");
  if (solution.isInterpreted) {
    return (
      <Text variant="meta" color="muted" className="shrink">
        {t("interpretedNote")}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="check-circle" size={18} color="success" />
      <Text variant="label" color="success">
        {t("checked")}
      </Text>
    </View>
  );
}

/** Why the solver gives no answer. */
export function Refusal({ solution }: { solution: Solution }): ReactElement | null {
  const { t } = useTranslation("homework");
  if (solution.status === "solved") return null;
  return (
    <View className="flex-row gap-3 rounded-xl bg-warning-tint p-4">
      <Icon name="info-outline" color="warning" />
      <View className="flex-1 items-start gap-1">
        <Text role="heading" variant="button" color="warning">
          {t(`refusal.${solution.status}`)}
        </Text>
        <Text>{solution.explanation}</Text>
      </View>
    </View>
  );
}
