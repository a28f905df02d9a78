import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { useServices } from "@/platform/services";

interface DeviceToggleProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A device that is switched off is the state that stands out. */
function DeviceToggle({ isOn, onPress, ...props }: DeviceToggleProps): ReactElement {
  const { haptics } = useServices();
  const isHighlighted = !isOn && !props.disabled;
  return (
    <IconButton
      {...props}
      variant="surface"
      color={isHighlighted ? "background" : "foreground"}
      iconSize={24}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      className={isHighlighted ? "h-14 w-14 bg-foreground" : "h-14 w-14"}
    />
  );
}

interface LiveControlsProps {
  isCameraOn: boolean;
  isCameraDenied: boolean;
  isMuted: boolean;
  onToggleCamera: () => void;
  onToggleMute: () => void;
  onEnd: () => void;
}

export function LiveControls({
  isCameraOn,
  isCameraDenied,
  isMuted,
  onToggleCamera,
  onToggleMute,
  onEnd,
}: LiveControlsProps): ReactElement {
  const { t } = useTranslation("voice");
  return (
    <View className="flex-row items-center justify-center gap-4">
      <DeviceToggle
        icon={isCameraOn ? "videocam" : "videocam-off"}
        label={t(isCameraOn ? "live.cameraOff" : "live.cameraOn")}
        isOn={isCameraOn}
        disabled={isCameraDenied}
        onPress={onToggleCamera}
      />
      <DeviceToggle
        icon={isMuted ? "mic-off" : "mic"}
        label={t(isMuted ? "live.unmute" : "live.mute")}
        isOn={!isMuted}
        onPress={onToggleMute}
      />
      <Button
        variant="destructive"
        icon="close"
        label={t("live.end")}
        onPress={onEnd}
        className="min-h-14 shrink px-6"
      />
    </View>
  );
}
