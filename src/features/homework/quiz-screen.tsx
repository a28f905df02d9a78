import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorView } from "@/components/error-view";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import type { RouteParams, ScreenProps } from "@/navigation/routes";

import { QuizRound } from "./quiz-round";

function QuizBody({ problem, items: firstItems }: RouteParams<"Quiz">): ReactElement {
  const { t } = useTranslation(["homework", "common"]);
  const navigation = useNavigation();
  const analyzePhoto = useAnalyzePhoto();
  const [roundIndex, setRoundIndex] = useState(0);
  // The server draws new questions each time that it solves the problem.
  const {
    data: items,
    error,
    refetch,
  } = useQuery({
    queryKey: ["quiz", problem, roundIndex],
    queryFn: async ({ signal }) =>
      (await analyzePhoto({ mode: "homework", text: problem }, signal)).quiz ?? [],
    initialData: roundIndex === 0 ? firstItems : undefined,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (items?.length === 0) {
    const action = { label: t("common:actions.back"), onPress: () => navigation.goBack() };
    return <StateView icon="quiz" title={t("quiz.emptyTitle")} action={action} />;
  }
  if (items) {
    return (
      <QuizRound key={roundIndex} items={items} onRestart={() => setRoundIndex(roundIndex + 1)} />
    );
  }
  if (error) return <ErrorView error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup className="gap-2 px-5 pt-1">
      <Skeleton className="h-1" />
      <Skeleton className="mb-2 mt-9 h-7 w-4/5" />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} className="h-14 rounded-xl" />
      ))}
    </SkeletonGroup>
  );
}

export function QuizScreen({ route }: ScreenProps<"Quiz">): ReactElement {
  const { t } = useTranslation("homework");
  return (
    <Screen edges={["top", "bottom"]}>
      <ScreenHeader title={t("testMe")} />
      <QuizBody {...route.params} />
    </Screen>
  );
}
