import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TextBlock } from "@/api/translation-api";

import { focusOnText, type Size } from "./overlay-layout";
import { TextOverlay } from "./text-overlay";

const FRAME_ASPECT_RATIO = 1.2;
const COMPACT_ASPECT_RATIO = 2.2;

interface TranslatedPhotoProps {
  photoUri: string;
  /** Unknown until the server has answered. */
  aspectRatio?: number;
  blocks: TextBlock[];
  hasOverlay: boolean;
  /** Leaves room for a notice below. */
  isCompact: boolean;
}

export function TranslatedPhoto({
  photoUri,
  aspectRatio,
  blocks,
  hasOverlay,
  isCompact,
}: TranslatedPhotoProps): ReactElement {
  const { t } = useTranslation("translate");
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const photo = aspectRatio ? focusOnText(frame, aspectRatio, blocks) : undefined;
  return (
    <View
      className="overflow-hidden rounded-2xl bg-muted/10"
      style={{
        aspectRatio: isCompact ? COMPACT_ASPECT_RATIO : FRAME_ASPECT_RATIO,
        direction: "ltr",
      }}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      <Image
        source={photoUri}
        accessibilityLabel={t("photo")}
        contentFit="contain"
        style={photo ? { position: "absolute", ...photo } : StyleSheet.absoluteFill}
      />
      {photo && hasOverlay && (
        // The card below gives screen readers the same text.
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <TextOverlay blocks={blocks} photo={photo} />
        </View>
      )}
    </View>
  );
}
