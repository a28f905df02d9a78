import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import type { LensMode } from "@/navigation/routes";

import { CameraPill } from "./camera-pill";

interface CameraTopBarProps {
  mode: LensMode;
  /** The front camera has no torch. */
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onFlip: () => void;
}

export function CameraTopBar({
  mode,
  hasTorch,
  isTorchOn,
  onToggleTorch,
  onFlip,
}: CameraTopBarProps): ReactElement {
  const { t } = useTranslation("lens");
  return (
    <View className="flex-row items-center justify-between gap-2 px-4 pt-3">
      <IconButton
        variant={isTorchOn ? "filled" : "scrim"}
        icon={isTorchOn ? "flash-on" : "flash-off"}
        label={t(isTorchOn ? "torchOff" : "torchOn")}
        disabled={!hasTorch}
        onPress={onToggleTorch}
      />
      <CameraPill text={t(`hints.${mode}`)} />
      <IconButton variant="scrim" icon="flip-camera-ios" label={t("flip")} onPress={onFlip} />
    </View>
  );
}
