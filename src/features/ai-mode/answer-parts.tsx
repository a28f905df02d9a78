import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

/** The bubble around every kind of answer. */
export function AnswerFrame({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-2xl rounded-es bg-surface p-4">{children}</View>;
}

export function AnswerCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="auto-awesome" size={16} color="secondary" />
      <Text aria-live="polite" variant="label" color="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function AnswerSkeleton({ lineCount = 3 }: { lineCount?: number }): ReactElement {
  return (
    <SkeletonGroup className="gap-2.5 py-1">
      {Array.from({ length: lineCount }, (_, index) => (
        <Skeleton key={index} className={index === lineCount - 1 ? "h-3.5 w-3/5" : "h-3.5"} />
      ))}
    </SkeletonGroup>
  );
}
