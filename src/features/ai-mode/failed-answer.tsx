import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useServices } from "@/platform/services";
import { retryAnswer } from "@/stores/answers";
import { useIsOnline } from "@/stores/connectivity";
import type { Message } from "@/stores/thread-model";

interface FailedAnswerProps {
  threadId: string;
  failure: Message["failure"];
}

export function FailedAnswer({ threadId, failure = "error" }: FailedAnswerProps): ReactElement {
  const { t } = useTranslation(["aiMode", "common"]);
  const services = useServices();
  const isOnline = useIsOnline();
  const isStopped = failure === "stopped";
  return (
    <View className="items-start gap-3 rounded-2xl rounded-es bg-surface p-4">
      <View role="alert" className="max-w-full flex-row gap-2">
        <Icon
          name={isStopped ? "stop-circle" : "error-outline"}
          color={isStopped ? "muted" : "error"}
        />
        <Text className="shrink">{t(`failure.${failure}`)}</Text>
      </View>
      <Button
        variant="tonal"
        icon="refresh"
        label={t("common:actions.retry")}
        disabled={!isOnline}
        onPress={() => void retryAnswer(services, threadId)}
        className="min-h-11"
      />
    </View>
  );
}
