import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionTitle } from "@/components/ui/list";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useRequestLocale } from "@/stores/settings";

import { PromptList } from "./prompt-list";

const EXAMPLES_STALE_TIME_MS = 10 * 60 * 1000;

/** Questions that this server can answer. */
export function ExamplePrompts({
  onSend,
}: {
  onSend: (text: string) => void;
}): ReactElement | null {
  const { t } = useTranslation("aiMode");
  const { api } = useServices();
  const { language } = useRequestLocale();
  const { data: prompts = [], isLoading } = useQuery({
    queryKey: ["examplePrompts", language],
    queryFn: () => api.listExamplePrompts(language),
    staleTime: EXAMPLES_STALE_TIME_MS,
    enabled: useIsOnline(),
  });

  if (isLoading) {
    return (
      <SkeletonGroup className="gap-8 py-6">
        {["w-4/5", "w-3/5", "w-2/3", "w-3/4"].map((width) => (
          <Skeleton key={width} className={`h-4 ${width}`} />
        ))}
      </SkeletonGroup>
    );
  }
  if (prompts.length === 0) return null;
  return (
    <View className="gap-1 pt-2">
      <SectionTitle title={t("empty.examples")} />
      <PromptList prompts={prompts} icon="search" onSend={onSend} />
    </View>
  );
}
