import type { ReactElement } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonGroup } from "./ui/skeleton";

interface ResultsSkeletonProps {
  rowCount: number;
  withOverview?: boolean;
}

export function ResultsSkeleton({ rowCount, withOverview }: ResultsSkeletonProps): ReactElement {
  return (
    <SkeletonGroup className="gap-6">
      {withOverview && (
        <View className="gap-3 rounded-2xl bg-secondary-tint p-4">
          <Skeleton className="mb-1 h-5 w-28 bg-secondary/20" />
          <Skeleton className="h-4 bg-secondary/10" />
          <Skeleton className="h-4 bg-secondary/10" />
          <Skeleton className="h-4 w-2/3 bg-secondary/10" />
          <View className="mt-1 flex-row gap-2">
            <Skeleton className="h-20 flex-1 rounded-xl bg-secondary/10" />
            <Skeleton className="h-20 flex-1 rounded-xl bg-secondary/10" />
          </View>
        </View>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2.5">
          <View className="flex-row items-center gap-2">
            <Skeleton className="h-5 w-5 rounded-md" />
            <Skeleton className="h-3 w-36" />
          </View>
          <Skeleton className="h-5 w-4/5" />
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5 w-3/5" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
