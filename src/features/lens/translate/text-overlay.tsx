import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { TextBlock, TextPlacement } from "@/api/translation-api";

import { fitText, LINE_HEIGHT_RATIO, pickTextColor, type PhotoRect } from "./overlay-layout";

/** In line heights. It covers the accents and the blurred edges of the original. */
const PADDING = 0.24;

interface PatchProps {
  text: string;
  placement: TextPlacement;
  photo: PhotoRect;
}

function Patch({ text, placement, photo }: PatchProps): ReactElement {
  const padding = (PADDING * placement.height * photo.height) / placement.lineCount;
  const width = placement.width * photo.width + 2 * padding;
  const height = placement.height * photo.height + 2 * padding;
  const { fontSize, lineCount } = fitText(text, { width, height }, placement.lineCount);
  return (
    <View
      testID="text-patch"
      style={{
        position: "absolute",
        justifyContent: "center",
        width,
        height,
        borderRadius: padding,
        backgroundColor: placement.backgroundColor,
        boxShadow: `0 0 ${padding}px ${placement.backgroundColor}`,
        left: photo.left + placement.centerX * photo.width - width / 2,
        top: photo.top + placement.centerY * photo.height - height / 2,
        transform: [{ rotate: `${placement.degrees}deg` }],
      }}
    >
      {/* The size follows the photo, so this is not the themed Text and ignores the font scale. */}
      <Text
        adjustsFontSizeToFit
        allowFontScaling={false}
        numberOfLines={lineCount}
        style={{
          fontSize,
          fontWeight: "600",
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
          paddingLeft: padding,
          color: pickTextColor(placement),
        }}
      >
        {text}
      </Text>
    </View>
  );
}

interface TextOverlayProps {
  blocks: TextBlock[];
  photo: PhotoRect;
}

/** Fills its parent and covers each translated block. Prices and names stay uncovered. */
export function TextOverlay({ blocks, photo }: TextOverlayProps): ReactElement {
  return (
    // A photo is not mirrored in a right-to-left layout.
    <View
      testID="text-overlay"
      className="pointer-events-none"
      style={[StyleSheet.absoluteFill, { direction: "ltr" }]}
    >
      {blocks.map(
        ({ text, translatedText, placement }, index) =>
          placement &&
          translatedText !== text && (
            <Patch key={index} text={translatedText} placement={placement} photo={photo} />
          ),
      )}
    </View>
  );
}
