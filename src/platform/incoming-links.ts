import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

export interface IncomingLinks {
  /** Returns the last URL that arrived before `subscribe`. */
  getLaunchUrl(): string | null;
  /** Calls `listener` with each later URL. Returns the unsubscribe. */
  subscribe(listener: (url: string) => void): () => void;
}

export const deviceIncomingLinks: IncomingLinks = {
  // React Native's getInitialURL misses a link that arrives while the bundle is loading.
  getLaunchUrl: getLinkingURL,
  subscribe(listener) {
    // The stored URL outlives an Android activity, and would open again at the next launch.
    clearInitialURL();
    const subscription = addEventListener("url", ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
