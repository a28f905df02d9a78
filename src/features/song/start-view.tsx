import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { SongSourceType } from "@/api/song-api";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { StateView } from "@/components/ui/state-view";
import { Text } from "@/components/ui/text";
import { useWindowClass } from "@/hooks/use-window-class";
import { useIsOnline } from "@/stores/connectivity";

import { RecordDisc } from "./record-disc";
import { SongLayout } from "./song-layout";
import type { SongFailure } from "./song-search";

const SOURCE_ICONS = { hum: "mic", nearby: "hearing" } as const;
const FAILURE_ICONS: Record<SongFailure, IconName> = {
  noMatch: "music-off",
  silent: "volume-off",
  interrupted: "pause",
  unavailable: "mic-off",
};

interface StartProps {
  onStart: (sourceType: SongSourceType) => void;
}

function SourceButtons({
  preferred,
  onStart,
}: StartProps & { preferred: SongSourceType }): ReactElement[] {
  const { t } = useTranslation("song");
  return (["hum", "nearby"] as const).map((sourceType) => (
    <Button
      key={sourceType}
      variant={sourceType === preferred ? "primary" : "tonal"}
      icon={SOURCE_ICONS[sourceType]}
      label={t(`sources.${sourceType}`)}
      onPress={() => onStart(sourceType)}
    />
  ));
}

export function StartView({ onStart }: StartProps): ReactElement {
  const { t } = useTranslation("song");
  const isOnline = useIsOnline();
  const { isShort } = useWindowClass();
  return (
    <SongLayout footer={<SourceButtons preferred="hum" onStart={onStart} />}>
      {!isOnline && <Banner icon="cloud-off" message={t("offline")} />}
      <View className={`grow items-center justify-center pt-2 ${isShort ? "gap-4" : "gap-7"}`}>
        {/* The disc is a shortcut for the Hum button, which screen readers already reach. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onStart("hum")}
          className="active:opacity-70"
        >
          <RecordDisc progress={0} />
        </Pressable>
        <View className="max-w-xs gap-2">
          <Text
            role="heading"
            variant="headline"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {t("start.title")}
          </Text>
          <Text color="muted" className="text-center">
            {t("start.message")}
          </Text>
        </View>
      </View>
    </SongLayout>
  );
}

interface FailureViewProps extends StartProps {
  failure: SongFailure;
  sourceType: SongSourceType;
}

export function FailureView({ failure, sourceType, onStart }: FailureViewProps): ReactElement {
  const { t } = useTranslation("song");
  return (
    <SongLayout footer={<SourceButtons preferred={sourceType} onStart={onStart} />}>
      <View aria-live="polite" className="grow justify-center">
        <StateView
          inline
          icon={FAILURE_ICONS[failure]}
          title={t(`failures.${failure}.title`)}
          message={t(failure === "noMatch" ? `tips.${sourceType}` : `failures.${failure}.message`)}
        />
      </View>
    </SongLayout>
  );
}
