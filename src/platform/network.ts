import { addEventListener, configure } from "@react-native-community/netinfo";

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceNetwork(): Network {
  // The library's reachability check would contact a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
