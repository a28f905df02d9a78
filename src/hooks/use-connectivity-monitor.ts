import { useEffect } from "react";

import type { Services } from "@/platform/services";
import { useConnectivityStore } from "@/stores/connectivity";

const HEALTH_CHECK_INTERVAL_MS = 5000;

/** Follows the device's connection, and polls an unreachable server until it responds. */
export function useConnectivityMonitor({ api, network }: Services): void {
  const shouldPoll = useConnectivityStore((state) => state.isConnected && !state.isServerReachable);

  useEffect(
    () =>
      network.subscribe((isConnected) =>
        useConnectivityStore.setState({ isConnected, isServerReachable: true }),
      ),
    [network],
  );

  useEffect(() => {
    if (!shouldPoll) return;
    // observeApi records the outcome of each check.
    const timer = setInterval(() => api.checkHealth().catch(() => {}), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, shouldPoll]);
}
