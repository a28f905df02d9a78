import { useNavigation } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorView } from "@/components/error-view";
import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";

const SKELETON_ROW_COUNT = 5;

function HistorySkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-12" />
      <View className="flex-row gap-2">
        <Skeleton className="h-9 w-44 rounded-full" />
        <Skeleton className="h-9 w-20 rounded-full" />
      </View>
      <Skeleton className="mt-10 h-3 w-14" />
      <Card className="gap-6">
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-6 w-6 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-3/5" />
              <Skeleton className="h-3 w-14" />
            </View>
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

/** What replaces the list while the device has no entry. `sync` may still bring some. */
export function EmptyHistory({ sync }: { sync: UseQueryResult }): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  if (sync.isLoading) return <HistorySkeleton />;
  return (
    <View className="grow justify-center px-3 pb-14">
      {sync.isError ? (
        <ErrorView inline error={sync.error} onRetry={sync.refetch} />
      ) : (
        <StateView
          inline
          icon="history"
          title={t("history.empty")}
          message={t("history.emptyMessage")}
          action={{ label: t("history.startSearch"), onPress: () => navigation.navigate("Search") }}
        />
      )}
    </View>
  );
}
