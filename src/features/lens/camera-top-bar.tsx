import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import type { LensMode } from "@/navigation/routes";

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
      <View className="shrink rounded-[18px] bg-background/[0.72] px-3.5 py-2">
        <Text role="status" variant="label" maxFontSizeMultiplier={1.5} className="text-center">
          {t(`hints.${mode}`)}
        </Text>
      </View>
      <IconButton variant="scrim" icon="flip-camera-ios" label={t("flip")} onPress={onFlip} />
    </View>
  );
}
