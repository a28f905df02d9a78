import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useIsTextLarge } from "@/hooks/use-font-scale";
import type { Region } from "@/platform/photos";

import { CropFrame } from "./crop-frame";

const DEFAULT_REGION: Region = { x: 0.15, y: 0.15, width: 0.7, height: 0.7 };

interface CropEditorProps {
  photoUri: string;
  /** The crop that is applied now. */
  initialRegion?: Region;
  /** Receives undefined for the whole photo. */
  onApply: (region: Region | undefined) => void;
}

export function CropEditor({ photoUri, initialRegion, onApply }: CropEditorProps): ReactElement {
  const { t } = useTranslation("lens");
  const isTextLarge = useIsTextLarge();
  const region = useSharedValue(initialRegion ?? DEFAULT_REGION);
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const width = Math.min(space.width, space.height * aspectRatio);
  const height = width / aspectRatio;

  return (
    <View className="flex-1 gap-3 px-5 pb-3">
      {!isTextLarge && <Text color="muted">{t("crop.hint")}</Text>}
      <View
        className="m-2 flex-1 items-center justify-center"
        onLayout={(event) => setSpace(event.nativeEvent.layout)}
      >
        {/* A photo is not mirrored in a right-to-left layout. */}
        <View style={{ width, height, direction: "ltr" }}>
          <Image
            source={photoUri}
            accessibilityLabel={t("yourPhoto")}
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{ flex: 1, borderRadius: 12 }}
          />
          <CropFrame region={region} width={width} height={height} />
        </View>
      </View>
      <View className="gap-1">
        <Button
          icon="search"
          label={t(isTextLarge ? "modes.search" : "crop.apply")}
          onPress={() => onApply(region.get())}
        />
        {initialRegion && (
          <Button variant="text" label={t("crop.reset")} onPress={() => onApply(undefined)} />
        )}
      </View>
    </View>
  );
}
