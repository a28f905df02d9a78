import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { LensResult } from "@/api/lens-api";
import type { ResultItem } from "@/api/types";
import { OverviewCard } from "@/components/overview-card";
import { ResultRow } from "@/components/result-row";
import { ResultsSkeleton } from "@/components/results-skeleton";
import { SearchFailure } from "@/components/search-failure";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

import { EmptyResults } from "./empty-results";
import { MatchCard } from "./match-card";
import type { ListTab } from "./result-tabs";
import { SourcePageRow } from "./source-page-row";
import { SubjectCard } from "./subject-card";

interface RowOptions {
  tab: ListTab;
  search: UseQueryResult<LensResult>;
  photoUri: string;
  onCrop: () => void;
  onClearWords?: () => void;
}

function GridSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-5">
      {[0, 1, 2].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[0, 1].map((column) => (
            <View key={column} className="flex-1 gap-2">
              <Skeleton className="aspect-square rounded-2xl" />
              <Skeleton className="h-4 w-4/5" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

function createGridRows(matches: ResultItem[]): ReactElement[] {
  return matches.flatMap((match, index) => {
    const next = matches[index + 1];
    return index % 2 === 1 ? (
      []
    ) : (
      <View key={match.id} className="flex-row gap-3">
        <MatchCard match={match} />
        {next ? <MatchCard match={next} /> : <View className="flex-1" />}
      </View>
    );
  });
}

function createWebRows({ overview, links = [] }: LensResult): ReactElement[] {
  const rows = links.map((link) => <ResultRow key={link.id} item={link} />);
  return overview ? [<OverviewCard key="overview" overview={overview} />, ...rows] : rows;
}

/** Returns the keyed rows of the list for one tab, in every state of the search. */
export function createResultRows({
  tab,
  search,
  photoUri,
  ...actions
}: RowOptions): ReactElement[] {
  const result = search.data;
  if (!result && search.isError) {
    return [<SearchFailure key="error" inline error={search.error} onRetry={search.refetch} />];
  }
  if (!result) {
    return [
      tab === "about" ? (
        <ResultsSkeleton key="loading" withOverview rowCount={2} />
      ) : (
        <GridSkeleton key="loading" />
      ),
    ];
  }
  if (tab === "about") {
    return [
      <SubjectCard key="subject" photoUri={photoUri} result={result} />,
      ...createWebRows(result),
    ];
  }
  const matches = result.matches.filter((match) => match.matchType === tab);
  const createRows = {
    web: () => createWebRows(result),
    visual: () => createGridRows(matches),
    shopping: () => createGridRows(matches),
    source: () =>
      matches.map((page, index) => (
        <SourcePageRow key={page.id} page={page} isOldest={index === 0 && matches.length > 1} />
      )),
  };
  const rows = createRows[tab]();
  return rows.length > 0 ? rows : [<EmptyResults key="empty" tab={tab} {...actions} />];
}
