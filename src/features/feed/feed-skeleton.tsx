import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";

export function FeedSkeleton({ hasLargeCard = true }: { hasLargeCard?: boolean }): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      {hasLargeCard && (
        <Card className="p-0">
          <Skeleton className="aspect-video w-full rounded-none" />
          <View className="gap-2.5 p-4">
            <Skeleton className="h-4 w-11/12" />
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="mt-2 h-3 w-2/5" />
          </View>
        </Card>
      )}
      <Card className="flex-row gap-3">
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-2/3" />
          <Skeleton className="mt-auto h-3 w-1/2" />
        </View>
        <Skeleton className="h-[88px] w-[88px]" />
      </Card>
    </SkeletonGroup>
  );
}
