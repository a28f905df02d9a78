import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getProblem } from "@/api/api-error";
import { useAnalyzePhoto } from "@/hooks/use-analyze-photo";
import { MAX_QUERY_LENGTH } from "@/lib/query";
import { recordSearch } from "@/stores/history";

import { SearchFailure } from "../search-failure";
import { Skeleton, SkeletonGroup } from "../ui/skeleton";
import { StateView } from "../ui/state-view";
import { ProblemEditor } from "./problem-editor";
import { Refusal } from "./solution-parts";
import { WorkedSolution } from "./worked-solution";

function SolutionSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3 px-5 py-3">
      <Skeleton className="mb-3 h-20 rounded-xl" />
      {["w-40", "w-52", "w-32"].map((width) => [
        <Skeleton key={`rule-${width}`} className="ms-9 h-4 w-3/5" />,
        <Skeleton key={`math-${width}`} className={`mb-4 ms-9 h-6 ${width}`} />,
      ])}
      <Skeleton className="h-20 rounded-xl" />
    </SkeletonGroup>
  );
}

/** Solves the problem in a photo, or without `photoUri` a typed one, and lets the user correct it. */
export function SolutionPanel({ photoUri }: { photoUri?: string }): ReactElement {
  const { t, i18n } = useTranslation("homework");
  const analyzePhoto = useAnalyzePhoto();
  const [text, setText] = useState<string>();
  const [isEditing, setIsEditing] = useState(false);
  const hasProblem = text !== undefined || photoUri !== undefined;
  const {
    data: result,
    error,
    refetch,
  } = useQuery({
    queryKey: ["homework", photoUri, text, i18n.language],
    async queryFn({ signal }) {
      const input = text === undefined ? { photoUri } : { text };
      const response = await analyzePhoto({ mode: "homework", ...input }, signal);
      const query = response.recognizedText?.slice(0, MAX_QUERY_LENGTH);
      if (query && response.solution?.status !== "unclear") {
        recordSearch({ query, inputType: text === undefined ? "image" : "text" });
      }
      return response;
    },
    enabled: hasProblem,
    staleTime: Infinity,
    gcTime: 0,
  });
  const startEditing = (): void => setIsEditing(true);
  // The server gives no answer until the user has confirmed or corrected a doubtful reading.
  const unclearSolution = result?.solution?.status === "unclear" ? result.solution : undefined;

  if (isEditing || !hasProblem || unclearSolution) {
    return (
      <ProblemEditor
        photoUri={photoUri}
        notice={unclearSolution && <Refusal solution={unclearSolution} />}
        initialText={text ?? result?.recognizedText ?? ""}
        onSubmit={(submitted) => {
          setText(submitted);
          setIsEditing(false);
        }}
        onCancel={hasProblem && isEditing ? () => setIsEditing(false) : undefined}
      />
    );
  }
  if (result?.solution) {
    return <WorkedSolution result={result} solution={result.solution} onEdit={startEditing} />;
  }
  if (result || getProblem(error)?.code === "text_recognition_not_configured") {
    const cause = result ? "noText" : "noRecognition";
    return (
      <StateView
        icon="document-scanner"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        action={{ label: t("type"), icon: "keyboard", onPress: startEditing }}
      />
    );
  }
  if (!error) return <SolutionSkeleton />;
  const editAction = { label: t(text === undefined ? "type" : "edit"), onPress: startEditing };
  return <SearchFailure error={error} onRetry={refetch} secondaryAction={editAction} />;
}
