import type { IncomingLinks } from "@/platform/incoming-links";

export interface FakeIncomingLinks extends IncomingLinks {
  /** Delivers `url` to the running app. */
  sendUrl(url: string): void;
}

export function createFakeIncomingLinks(launchUrl: string | null = null): FakeIncomingLinks {
  const listeners = new Set<(url: string) => void>();
  return {
    getLaunchUrl: () => launchUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    sendUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
