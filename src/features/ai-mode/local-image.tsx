import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon } from "@/components/ui/icon";
import { MOTION_DURATION_MS } from "@/constants/theme";

interface LocalImageProps {
  /** Absent when the image is on another device. */
  uri: string | undefined;
  label: string;
  aspectRatio?: number;
  className: string;
}

/** A file in the app's cache, which the system may have cleared. */
export function LocalImage({
  uri,
  label,
  aspectRatio = 1,
  className,
}: LocalImageProps): ReactElement {
  const { t } = useTranslation("aiMode");
  const [failedUri, setFailedUri] = useState<string>();
  const isMissing = !uri || uri === failedUri;
  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? t("image.missing") : label}
      className={twMerge("items-center justify-center overflow-hidden bg-muted/10", className)}
      style={{ aspectRatio }}
    >
      {isMissing ? (
        <Icon name="hide-image" size={28} />
      ) : (
        <Image
          source={uri}
          accessibilityLabel=""
          transition={MOTION_DURATION_MS}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
