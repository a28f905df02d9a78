import type { InitialState, NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useServices } from "@/platform/services";

import { resolveDeepLink } from "./deep-links";
import { createRouteState } from "./route-state";
import type { RootStackParamList } from "./routes";

/**
 * Opens the links that arrive while the app runs, and returns the state for the link that launched
 * it. A link replaces the whole state, which also closes open sheets and ends a recording.
 */
export function useDeepLinks(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): InitialState | undefined {
  const { incomingLinks } = useServices();
  const [launchState] = useState(() => {
    const destination = resolveDeepLink(incomingLinks.getLaunchUrl() ?? "");
    return destination && createRouteState(destination);
  });

  useEffect(
    () =>
      incomingLinks.subscribe((url) => {
        const destination = resolveDeepLink(url);
        if (destination) navigationRef.resetRoot(createRouteState(destination));
      }),
    [incomingLinks, navigationRef],
  );

  return launchState;
}
