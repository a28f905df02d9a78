import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { SongSourceType } from "@/api/song-api";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { Waveform } from "@/components/waveform";
import { useWindowClass } from "@/hooks/use-window-class";

import { RecordDisc } from "./record-disc";
import { SongLayout } from "./song-layout";
import { RECORDING_SECONDS } from "./song-search";

const SOURCE_TYPES: SongSourceType[] = ["hum", "nearby"];

interface RecordingViewProps {
  phase: "opening" | "recording" | "matching";
  sourceType: SongSourceType;
  secondsLeft?: number;
  levels: SharedValue<number[]>;
  onStart: (sourceType: SongSourceType) => void;
  onCancel: () => void;
}

export function RecordingView({
  phase,
  sourceType,
  secondsLeft,
  levels,
  onStart,
  onCancel,
}: RecordingViewProps): ReactElement {
  const { t } = useTranslation(["song", "common"]);
  const { isShort } = useWindowClass();
  const isMatching = phase === "matching";
  const totalSeconds = RECORDING_SECONDS[sourceType];
  const progress = secondsLeft === undefined ? 0 : 1 - (secondsLeft - 1) / totalSeconds;

  return (
    <SongLayout
      footer={<Button variant="outline" label={t("common:actions.cancel")} onPress={onCancel} />}
    >
      <SegmentedControl
        options={SOURCE_TYPES.map((value) => ({ value, label: t(`sources.${value}`) }))}
        value={sourceType}
        onChange={(value) => value !== sourceType && onStart(value)}
      />
      <View className={`grow items-center justify-center pt-4 ${isShort ? "gap-3" : "gap-7"}`}>
        <RecordDisc
          progress={isMatching ? "spinning" : progress}
          levels={isMatching ? undefined : levels}
        />
        <View className="gap-2">
          <Text
            role="heading"
            aria-live="polite"
            variant="headline"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {isMatching ? t("matching.title") : t(`recording.${sourceType}`)}
          </Text>
          <Text color="muted" className="text-center tabular-nums">
            {isMatching
              ? t("matching.message")
              : t("secondsLeft", { count: secondsLeft ?? totalSeconds })}
          </Text>
        </View>
        <View className={isMatching ? "opacity-30" : "opacity-100"}>
          <Waveform levels={levels} height={isShort ? 44 : 60} />
        </View>
      </View>
    </SongLayout>
  );
}
