import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { Waveform, type LevelHistory } from "@/components/waveform";
import { LEVEL_INTERVAL_MS } from "@/platform/recorder";

import type { Conversation, Turn } from "./conversation";

const AMPLITUDE_BY_PHASE: Partial<Record<Turn["phase"], number>> = { thinking: 0.25, speaking: 1 };

interface TurnStatusProps {
  turn: Turn;
  conversation: Conversation;
  levelHistory: LevelHistory;
}

/** The synthesizer reports no levels, so the app's side of the waveform is a pattern. */
function useAnswerLevels(phase: Turn["phase"], levelHistory: LevelHistory): void {
  const isMotionReduced = useReducedMotion();
  const { levels } = levelHistory;
  useEffect(() => {
    const amplitude = AMPLITUDE_BY_PHASE[phase] ?? 0;
    let tick = 0;
    function drawPattern(): void {
      tick += 1;
      levels.set(levels.get().map((_, age) => amplitude * (0.7 + 0.3 * Math.sin(tick - age))));
    }
    drawPattern();
    if (amplitude === 0 || isMotionReduced) return;
    const timer = setInterval(drawPattern, LEVEL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phase, isMotionReduced, levels]);
}

/** The waveform with what Live is doing, or why it has stopped and how to go on. */
export function TurnStatus({ turn, conversation, levelHistory }: TurnStatusProps): ReactElement {
  const { t } = useTranslation(["voice", "common"]);
  useAnswerLevels(turn.phase, levelHistory);

  switch (turn.phase) {
    case "ready":
      return (
        <Button icon="mic" label={t("live.start")} onPress={conversation.listen} className="mb-2" />
      );
    case "paused":
    case "microphoneBusy":
      return (
        <View className="gap-3 pb-2">
          <Text role="status" color="muted" className="text-center">
            {t(`live.status.${turn.phase}`)}
          </Text>
          <Button icon="play-arrow" label={t("live.resume")} onPress={conversation.listen} />
        </View>
      );
    case "failed":
      return (
        <View className="gap-3 pb-2">
          <Banner
            icon={turn.isOffline ? "cloud-off" : "error-outline"}
            message={t(turn.isOffline ? "live.status.offline" : "live.status.failed")}
          />
          <View className="flex-row flex-wrap gap-2">
            <Button
              icon="refresh"
              label={t("common:actions.retry")}
              onPress={turn.retry}
              className="grow px-3"
            />
            <Button
              variant="outline"
              label={t("live.askAgain")}
              onPress={conversation.listen}
              className="grow px-3"
            />
          </View>
        </View>
      );
  }

  const isAnswering = turn.phase === "thinking" || turn.phase === "speaking";
  const status = t(
    turn.phase === "listening" && turn.isRepeat
      ? "live.status.repeat"
      : `live.status.${turn.phase}`,
  );
  return (
    <Pressable
      role="button"
      aria-label={status}
      disabled={!isAnswering}
      onPress={conversation.interrupt}
      className="items-center gap-1 pb-1 active:opacity-70"
    >
      <Waveform
        levels={levelHistory.levels}
        height={52}
        color={isAnswering ? "secondary" : turn.phase === "listening" ? "primary" : "muted"}
      />
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5} className="text-center">
        {status}
      </Text>
    </Pressable>
  );
}
