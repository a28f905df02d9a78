import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore, type ReactElement } from "react";
import { AppState } from "react-native";

import type { CameraProps } from "@/platform/camera";
import { useServices } from "@/platform/services";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState !== "background" && AppState.currentState !== "inactive";
}

/**
 * The camera, filling its parent. It is mounted only while its screen is focused and the app is
 * active, and `ref` is null otherwise. The caller has the camera permission.
 */
export function CameraPreview(props: CameraProps): ReactElement | null {
  const { Viewfinder } = useServices().camera;
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);
  return isFocused && isActive ? <Viewfinder {...props} /> : null;
}
