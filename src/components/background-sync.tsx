import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useAccountSync } from "@/hooks/use-account-sync";
import { useFlagsQuery } from "@/hooks/use-flags-query";
import { useServices } from "@/platform/services";
import { startQueueReplay } from "@/stores/offline-queue";

/** Enough for suggestions. The History screen loads the rest. */
const RECENT_ENTRY_COUNT = 200;

/** Keeps the stores and the server in step. It draws nothing, so its updates render no screen. */
export function BackgroundSync(): null {
  const { api, photos } = useServices();
  useFlagsQuery();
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
