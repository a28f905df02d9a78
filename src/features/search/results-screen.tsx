import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { ErrorView } from "@/components/error-view";
import { ResultsSkeleton } from "@/components/results-skeleton";
import { Screen } from "@/components/ui/screen";
import { createId } from "@/lib/create-id";
import type { Submission } from "@/lib/query";
import type { ScreenProps } from "@/navigation/routes";

import { QueryBar } from "./query-bar";
import { QueuedNotice } from "./queued-notice";
import { ResultList } from "./result-list";
import { useIsSearchWaiting, useSearch } from "./use-search";

function ResultsBody({ submission }: { submission: Submission }): ReactElement {
  const search = useSearch(submission);
  const isWaiting = useIsSearchWaiting(submission.entryId);

  if (search.data) {
    return <ResultList query={submission.query} response={search.data} search={search} />;
  }
  if (isWaiting) return <QueuedNotice entryId={submission.entryId} />;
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
  const { query, inputType = "text", entryId = generatedId, photoUri } = route.params;
  return (
    <Screen>
      <QueryBar
        query={query}
        attachment={
          photoUri === undefined
            ? undefined
            : { photoUri, inputType: inputType === "video" ? "video" : "image" }
        }
      />
      <ResultsBody submission={{ entryId, query, inputType, photoUri }} />
    </Screen>
  );
}
