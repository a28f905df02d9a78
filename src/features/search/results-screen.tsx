import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ErrorView } from "@/components/error-view";
import { ResultsSkeleton } from "@/components/results-skeleton";
import { Screen } from "@/components/ui/screen";
import { createId } from "@/lib/create-id";
import type { ScreenProps } from "@/navigation/routes";

import { QueryBar } from "./query-bar";
import { ResultList } from "./result-list";
import { useSearch, type Submission } from "./use-search";

function ResultsBody({ submission }: { submission: Submission }): ReactElement {
  const search = useSearch(submission);
  if (search.data) {
    return <ResultList query={submission.query} response={search.data} search={search} />;
  }
  if (search.isError) return <ErrorView error={search.error} onRetry={search.refetch} />;
  return (
    <View className="flex-1 overflow-hidden px-5">
      <ResultsSkeleton withOverview rowCount={4} />
    </View>
  );
}

export function ResultsScreen({ route }: ScreenProps<"Results">): ReactElement {
  // A deep link has no entryId of its own.
  const [generatedId] = useState(createId);
  const { query, inputType = "text", entryId = generatedId } = route.params;
  return (
    <Screen>
      <QueryBar query={query} />
      <ResultsBody submission={{ entryId, query, inputType }} />
    </Screen>
  );
}
