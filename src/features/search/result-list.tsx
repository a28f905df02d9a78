import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, View } from "react-native";

import type { SearchResponse } from "@/api/web-search-api";
import { OverviewCard } from "@/components/overview-card";
import { ResultRow } from "@/components/result-row";
import { ResultsSkeleton } from "@/components/results-skeleton";
import { SolutionCard } from "@/components/solution/solution-card";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useRefreshColors } from "@/hooks/use-refresh-colors";
import { showErrorToast } from "@/lib/error-message";

import { CorrectionLink } from "./correction-link";
import { MissingWordsNotice } from "./missing-words-notice";
import { NoResults } from "./no-results";

type Search = UseInfiniteQueryResult<SearchResponse>;

function ListFooter({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation("search");
  if (search.isFetchNextPageError && !search.isFetching) {
    return (
      <Button
        variant="outline"
        icon="refresh"
        label={t("moreFailed")}
        onPress={() => void search.fetchNextPage()}
      />
    );
  }
  if (search.hasNextPage) return <ResultsSkeleton rowCount={1} />;
  return (
    <Text variant="meta" color="muted" className="text-center">
      {t("endOfResults")}
    </Text>
  );
}

interface ResultListProps {
  query: string;
  response: SearchResponse;
  search: Search;
}

export function ResultList({ query, response, search }: ResultListProps): ReactElement {
  const refreshColors = useRefreshColors();
  const { overview, results, correction, missingWords, indexSummary, solution } = response;

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isFetchNextPageError) {
      void search.fetchNextPage();
    }
  }

  async function refreshResults(): Promise<void> {
    const { error } = await search.refetch();
    if (error) showErrorToast(error);
  }

  return (
    <FlatList
      data={results}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <View className="pb-6">
          <ResultRow item={item} />
        </View>
      )}
      contentContainerClassName="px-5 pb-6"
      onEndReached={loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={search.isRefetching}
          onRefresh={() => void refreshResults()}
          {...refreshColors}
        />
      }
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {solution && <SolutionCard query={query} solution={solution} />}
          {correction !== undefined && <CorrectionLink correction={correction} />}
          {missingWords && <MissingWordsNotice words={missingWords} />}
          {overview && <OverviewCard overview={overview} />}
          <View />
        </View>
      }
      ListEmptyComponent={
        overview || solution ? null : <NoResults query={query} indexSummary={indexSummary} />
      }
      ListFooterComponent={results.length > 0 ? <ListFooter search={search} /> : null}
    />
  );
}
