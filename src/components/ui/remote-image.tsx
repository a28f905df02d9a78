import { Image, type ImageContentFit } from "expo-image";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { MOTION_DURATION_MS } from "@/constants/theme";
import { useServices } from "@/platform/services";

interface RemoteImageProps {
  /** An image path from the API, relative to the API address. */
  path: string | undefined;
  /** Gives the frame its size or aspect ratio, so nothing moves when the image arrives. */
  className: string;
  /** Shown when there is no image or it fails to load. */
  fallback?: ReactNode;
  contentFit?: ImageContentFit;
}

export function RemoteImage({
  path,
  className,
  fallback,
  contentFit = "cover",
}: RemoteImageProps): ReactElement {
  const { apiUrl } = useServices();
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <View aria-hidden className={twMerge("overflow-hidden bg-muted/10", className)}>
      {path && path !== failedPath ? (
        <Image
          source={apiUrl + path}
          accessibilityLabel=""
          contentFit={contentFit}
          transition={MOTION_DURATION_MS}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}
