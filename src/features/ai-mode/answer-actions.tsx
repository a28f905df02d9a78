import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { IconButton } from "@/components/ui/icon-button";
import { useReadAloud } from "@/hooks/use-read-aloud";
import { useTextActions } from "@/hooks/use-text-actions";
import { convertToPlainText } from "@/lib/answer-text";
import { removeCitations } from "@/lib/citations";
import { useServices } from "@/platform/services";
import { reviseAnswer } from "@/stores/answers";
import { useIsOnline } from "@/stores/connectivity";
import { useFeature } from "@/stores/flags";
import { useRequestLocale } from "@/stores/settings";
import type { Message } from "@/stores/thread-model";

import { formatMessages } from "./format-thread";

const ICON_SIZE = 20;

interface AnswerActionsProps {
  threadId: string;
  answer: Message;
  /** Only the thread's last answer can be regenerated or continued. */
  isLast: boolean;
}

export function AnswerActions({ threadId, answer, isLast }: AnswerActionsProps): ReactElement {
  const { t } = useTranslation(["aiMode", "common"]);
  const services = useServices();
  const { copyText, shareText } = useTextActions();
  const { isReading, toggleReading } = useReadAloud();
  const { language } = useRequestLocale();
  const hasRegenerate = useFeature("regenerate");
  const isOnline = useIsOnline();

  return (
    <View className="flex-row flex-wrap items-center">
      <IconButton
        icon="content-copy"
        iconSize={ICON_SIZE}
        label={t("common:actions.copy")}
        onPress={() => copyText(formatMessages([answer]))}
      />
      <IconButton
        icon={isReading ? "stop-circle" : "volume-up"}
        iconSize={ICON_SIZE}
        color={isReading ? "primary" : "muted"}
        label={isReading ? t("answer.stopReading") : t("answer.readAloud")}
        onPress={() => toggleReading(removeCitations(convertToPlainText(answer.text)), language)}
      />
      <IconButton
        icon="ios-share"
        iconSize={ICON_SIZE}
        label={t("common:actions.share")}
        onPress={() => shareText(formatMessages([answer]))}
      />
      {isLast && hasRegenerate && (
        <IconButton
          icon="refresh"
          iconSize={ICON_SIZE}
          label={t("answer.regenerate")}
          disabled={!isOnline}
          onPress={() => void reviseAnswer(services, threadId, "regenerate")}
        />
      )}
      {isLast && answer.canContinue && (
        <View className="ms-auto">
          <Chip
            variant="ai"
            label={t("answer.continue")}
            disabled={!isOnline}
            onPress={() => void reviseAnswer(services, threadId, "continue")}
          />
        </View>
      )}
    </View>
  );
}
