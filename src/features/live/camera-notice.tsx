import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useServices } from "@/platform/services";

const MIN_HEIGHT_BESIDE_TRANSCRIPT = 700;

export type CameraProblem = "off" | "denied" | "failed" | "waiting";

interface CameraNoticeProps {
  problem: CameraProblem;
  /** A transcript and links share the screen. */
  isCompact: boolean;
}

/** Stands where the preview would, and says why it is missing. */
export function CameraNotice({ problem, isCompact }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation(["voice", "common"]);
  const { links } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEIGHT_BESIDE_TRANSCRIPT;
  const hasRoom = isTall || !isCompact;
  return (
    <View pointerEvents="box-none" className="items-center gap-2">
      {isTall && (
        <View className="mb-2 h-24 w-24 items-center justify-center rounded-full bg-secondary-tint">
          <Icon
            name={problem === "waiting" ? "graphic-eq" : "videocam-off"}
            size={48}
            color="secondary"
          />
        </View>
      )}
      <Text variant={hasRoom ? "section" : "label"} className="text-center">
        {t(`live.camera.${problem}.title`)}
      </Text>
      {hasRoom && (
        <Text color="muted" className="text-center">
          {t(`live.camera.${problem}.message`)}
        </Text>
      )}
      {hasRoom && problem === "denied" && (
        <Button
          variant="tonal"
          label={t("common:actions.openSettings")}
          onPress={() => void links.openSettings()}
          className="mt-1"
        />
      )}
    </View>
  );
}
