import { isValidQuery } from "@/lib/query";

import type { Destination } from "./route-state";
import { LENS_MODES } from "./routes";

const PREFIX = "querent://";
/** The sign-in redirect, which the auth session consumes. */
const AUTH_PATH = "auth";
const HOME: Destination = { name: "Home" };

function resolveSearch(params: URLSearchParams): Destination {
  const query = params.get("q")?.trim() ?? "";
  // The search box opens for an empty query, and explains the limit for one that is too long.
  return { name: isValidQuery(query) ? "Results" : "Search", params: { query } };
}

function resolveLens(params: URLSearchParams): Destination {
  const mode = LENS_MODES.find((candidate) => candidate === (params.get("mode") ?? "search"));
  return mode ? { name: "Lens", params: { mode, isFromLink: true } } : HOME;
}

/** Every deep link, by path. Any app or page can send one, so only the listed params are read. */
const DEEP_LINKS = {
  search: resolveSearch,
  "ai-mode": () => ({ name: "AiMode" }),
  lens: resolveLens,
  song: () => ({ name: "Song" }),
  live: () => ({ name: "Live", params: { isFromLink: true } }),
  history: () => ({ name: "History" }),
} satisfies Record<string, (params: URLSearchParams) => Destination>;

export type DeepLinkPath = keyof typeof DEEP_LINKS;

function isDeepLinkPath(path: string): path is DeepLinkPath {
  return Object.keys(DEEP_LINKS).includes(path);
}

export function formatDeepLink(path: DeepLinkPath): string {
  return PREFIX + path;
}

/**
 * Returns the screen that `url` opens, which is Home for an unknown or malformed link. Returns
 * undefined for the sign-in redirect and for other schemes, which must not navigate.
 */
export function resolveDeepLink(url: string): Destination | undefined {
  if (!url.toLowerCase().startsWith(PREFIX)) return undefined;
  try {
    // This throws on an invalid escape sequence, which URLSearchParams would replace with U+FFFD.
    decodeURIComponent(url);
    const { host, pathname, searchParams } = new URL(url);
    const path = (host + pathname).replace(/^\/|\/$/g, "").toLowerCase();
    if (path === AUTH_PATH) return undefined;
    return isDeepLinkPath(path) ? DEEP_LINKS[path](searchParams) : HOME;
  } catch {
    return HOME;
  }
}
