import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { LensResult } from "@/api/lens-api";
import type { Solution } from "@/api/types";
import { filterResults } from "@/lib/result-filter";
import { useAppNavigation } from "@/navigation/use-app-navigation";

import { ResultRow } from "../result-row";
import { ActionBar } from "../ui/action-bar";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";
import { AnswerText, CheckNote, ProblemText, Refusal } from "./solution-parts";
import { StepList } from "./step-list";

function WebLinks({ result }: { result: LensResult }): ReactElement | null {
  const { t } = useTranslation("homework");
  const { openResults } = useAppNavigation();
  const { webQuery } = result;
  const links = filterResults(result.links ?? []);
  if (webQuery === undefined) return null;
  return (
    <View className="gap-5 pt-3">
      {links.length > 0 && (
        <Text role="heading" variant="section" className="self-start">
          {t("webLinks")}
        </Text>
      )}
      {links.map((link) => (
        <ResultRow key={link.id} item={link} />
      ))}
      <Button
        variant="outline"
        icon="search"
        label={t("searchWeb")}
        onPress={() => openResults({ query: webQuery })}
      />
    </View>
  );
}

function AnswerCard({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation("homework");
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-xl bg-primary-tint p-4">
      <View className="max-w-full items-start gap-1">
        <Text role="heading" variant="overline" color="muted">
          {t("answer")}
        </Text>
        <AnswerText solution={solution} />
      </View>
      <CheckNote solution={solution} />
    </View>
  );
}

interface WorkedSolutionProps {
  result: LensResult;
  solution: Solution;
  onEdit: () => void;
}

/** The problem with its steps and answer, or with the reason why there are none. */
export function WorkedSolution({ result, solution, onEdit }: WorkedSolutionProps): ReactElement {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const { quiz, recognizedText: problem = solution.problem } = result;
  return (
    <>
      <ScrollView contentContainerClassName="gap-3 px-5 py-3">
        <Card className="flex-row items-center gap-1 pe-1">
          <View className="flex-1 items-start gap-1">
            <Text role="heading" variant="overline" color="muted">
              {t("problem")}
            </Text>
            <ProblemText solution={solution} />
          </View>
          <IconButton icon="edit" color="primary" label={t("edit")} onPress={onEdit} />
        </Card>
        {solution.status === "solved" && (
          <>
            <StepList steps={solution.steps} />
            <AnswerCard solution={solution} />
          </>
        )}
        <Refusal solution={solution} />
        <WebLinks result={result} />
      </ScrollView>
      {quiz && (
        <ActionBar>
          <Button
            icon="quiz"
            label={t("testMe")}
            onPress={() => navigation.navigate("Quiz", { problem, items: quiz })}
            className="shrink grow"
          />
        </ActionBar>
      )}
    </>
  );
}
