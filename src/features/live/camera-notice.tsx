import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useWindowClass } from "@/hooks/use-window-class";
import { useServices } from "@/platform/services";

interface CameraNoticeProps {
  problem: "off" | "denied" | "failed" | "waiting";
  /** A transcript and links share the screen. */
  isCompact: boolean;
}

/** Replaces the preview, and says why it is missing. */
export function CameraNotice({ problem, isCompact }: CameraNoticeProps): ReactElement {
  const { t } = useTranslation(["voice", "common"]);
  const { links } = useServices();
  const { isShort } = useWindowClass();
  const hasRoom = !isShort || !isCompact;
  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-2"
    >
      {!isShort && (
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
    </ScrollView>
  );
}
