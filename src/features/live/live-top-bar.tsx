import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface LiveTopBarProps {
  isStarted: boolean;
  /** The clock runs only while the conversation does. */
  isActive: boolean;
  /** Undefined without a camera preview. */
  onFlip?: () => void;
}

function formatDuration(seconds: number): string {
  const parts = [Math.floor(seconds / 60), seconds % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

export function LiveTopBar({ isStarted, isActive, onFlip }: LiveTopBarProps): ReactElement {
  const { t } = useTranslation("voice");
  const [seconds, setSeconds] = useState(0);

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setSeconds((previous) => previous + 1), 1000);
    return () => clearInterval(timer);
  }, [isActive]);

  return (
    <View className="mt-3 min-h-11 flex-row items-center justify-between px-4">
      <View className="flex-row items-center gap-2 rounded-full bg-background/[0.72] px-3.5 py-2">
        <View className={twMerge("h-2 w-2 rounded-full", isActive ? "bg-success" : "bg-muted")} />
        <Text role="heading" variant="label" style={{ fontVariant: ["tabular-nums"] }}>
          {isStarted ? `${t("live.title")} · ${formatDuration(seconds)}` : t("live.title")}
        </Text>
      </View>
      {onFlip && (
        <IconButton
          variant="scrim"
          icon="flip-camera-ios"
          label={t("live.flip")}
          onPress={onFlip}
        />
      )}
    </View>
  );
}
