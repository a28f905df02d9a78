import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const FRAME_ASPECT_RATIO = 2.6;

/** The photo at full width. Of a tall one it shows the middle, where the viewfinder's frame is. */
export function ProblemPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation("lens");
  const [isWide, setIsWide] = useState(false);
  return (
    <View className="overflow-hidden rounded-xl border border-border bg-muted/10">
      <Image
        source={uri}
        accessibilityLabel={t("yourPhoto")}
        contentFit={isWide ? "contain" : "cover"}
        onLoad={({ source }) => setIsWide(source.width / source.height > FRAME_ASPECT_RATIO)}
        style={{ aspectRatio: FRAME_ASPECT_RATIO }}
      />
    </View>
  );
}
