import { create } from "zustand";

interface ConnectivityState {
  isConnected: boolean;
  /** False from a request that got no response until one that does. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isConnected && state.isServerReachable;
}

export function useIsOnline(): boolean {
  return useConnectivityStore(selectIsOnline);
}

export function isOnline(): boolean {
  return selectIsOnline(useConnectivityStore.getState());
}
