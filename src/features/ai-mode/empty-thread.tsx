import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { SectionTitle } from "@/components/ui/list";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useServices } from "@/platform/services";
import { useIsOnline } from "@/stores/connectivity";
import { useRequestLocale } from "@/stores/settings";

import { PromptList } from "./prompt-list";

const EXAMPLES_STALE_TIME_MS = 10 * 60 * 1000;

export function EmptyThread({ onSend }: { onSend: (text: string) => void }): ReactElement {
  const { t } = useTranslation("aiMode");
  const { api } = useServices();
  const { language } = useRequestLocale();
  const { data: prompts = [], isLoading } = useQuery({
    queryKey: ["examplePrompts", language],
    queryFn: () => api.listExamplePrompts(language),
    staleTime: EXAMPLES_STALE_TIME_MS,
    enabled: useIsOnline(),
  });

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 px-5 py-3"
    >
      <View className="items-start gap-2">
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-2xl bg-secondary-tint">
          <Icon name="auto-awesome" size={30} color="secondary" />
        </View>
        <Text role="heading" variant="pageTitle">
          {t("empty.title")}
        </Text>
        <Text variant="answer" color="muted">
          {t("empty.message")}
        </Text>
      </View>
      {isLoading && (
        <SkeletonGroup className="gap-8 py-6">
          {["w-4/5", "w-3/5", "w-2/3", "w-3/4"].map((width) => (
            <Skeleton key={width} className={`h-4 ${width}`} />
          ))}
        </SkeletonGroup>
      )}
      {prompts.length > 0 && (
        <View className="gap-1">
          <SectionTitle title={t("empty.examples")} />
          <PromptList prompts={prompts} icon="search" onSend={onSend} />
        </View>
      )}
    </ScrollView>
  );
}
