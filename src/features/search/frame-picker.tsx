import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { StateView } from "@/components/ui/state-view";
import { useServices } from "@/platform/services";
import type { Video } from "@/platform/videos";

const FRAME_COUNT = 6;
const GRID_CLASSES = "flex-row flex-wrap justify-between gap-y-2.5";

/** Returns the middle of each sixth of the video. */
function listFrameTimes(durationMs: number): number[] {
  return Array.from({ length: FRAME_COUNT }, (_, index) =>
    Math.round(((index + 0.5) * durationMs) / FRAME_COUNT),
  );
}

function formatTime(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

interface FramePickerProps {
  video: Video;
  onPick: (frameUri: string) => void;
  onChooseAnother: () => void;
}

export function FramePicker({ video, onPick, onChooseAnother }: FramePickerProps): ReactElement {
  const { t } = useTranslation("lens");
  const { videos } = useServices();
  const times = listFrameTimes(video.durationMs);
  const frames = useQuery({
    queryKey: ["frames", video.uri],
    queryFn: () =>
      Promise.all(
        times.map(async (timeMs) => ({
          timeMs,
          uri: await videos.extractFrame(video.uri, timeMs),
        })),
      ),
    gcTime: 0,
  });

  if (frames.isError) {
    return (
      <StateView
        inline
        icon="videocam-off"
        title={t("errors.video")}
        action={{ label: t("attach.video"), onPress: onChooseAnother }}
      />
    );
  }
  if (!frames.data) {
    return (
      <SkeletonGroup className={GRID_CLASSES}>
        {times.map((_, index) => (
          <Skeleton key={index} className="aspect-square w-[31.5%] rounded-xl" />
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <View className={GRID_CLASSES}>
      {frames.data.map(({ timeMs, uri }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t("attach.frame", { time: formatTime(timeMs) })}
          onPress={() => onPick(uri)}
          className="aspect-square w-[31.5%] overflow-hidden rounded-xl bg-muted/10 active:opacity-70"
        >
          <Image source={uri} accessibilityLabel="" style={{ flex: 1 }} />
          <Badge
            color="foreground"
            label={formatTime(timeMs)}
            className="absolute bottom-1.5 start-1.5 px-2 py-0.5"
          />
        </Pressable>
      ))}
    </View>
  );
}
