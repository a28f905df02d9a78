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

import { AnswerFrame } from "./answer-parts";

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
    <AnswerFrame>
      <View role="alert" className="flex-row gap-2">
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
        className="min-h-11 self-start"
      />
    </AnswerFrame>
  );
}
