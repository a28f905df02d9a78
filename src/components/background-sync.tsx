import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAccountSync } from "@/hooks/use-account-sync";
import { useFlagsQuery } from "@/hooks/use-flags-query";
import { useServices } from "@/platform/services";
import { startQueueReplay } from "@/stores/offline-queue";
import { useWidgetSync } from "@/widgets/use-widget-sync";

/** Enough for suggestions. The History screen loads the rest. */
const RECENT_ENTRY_COUNT = 200;

/** Syncs the stores, the server and the widgets. It draws nothing, so its updates render no screen. */
export function BackgroundSync(): null {
  const { api, photos } = useServices();
  useFlagsQuery();
  useWidgetSync();
  useAccountSync(RECENT_ENTRY_COUNT);
  useEffect(() => startQueueReplay(api, photos), [api, photos]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);
  return null;
}
