import type { LensResult, MatchType } from "@/api/lens-api";
import type { LensMode } from "@/navigation/routes";

/** A tab whose content is a list: "about" is the subject of Identify, and "web" the links. */
export type ListTab = "about" | "web" | MatchType;

export const MATCH_TABS: MatchType[] = ["visual", "shopping", "source"];

/** A mode that reads the photo's text. It takes no added words, and has a first tab of its own. */
export type TextMode = "translate" | "homework";

export function isTextMode(mode: LensMode): mode is TextMode {
  return mode === "translate" || mode === "homework";
}

export function listTabs(mode: LensMode, result: LensResult | undefined): ListTab[] {
  if (mode === "identify") return ["about", ...MATCH_TABS];
  return result?.webQuery ? ["web", ...MATCH_TABS] : MATCH_TABS;
}

/** Returns the tab that best answers the search, to show until the user picks one. */
export function pickDefaultTab(
  mode: LensMode,
  addedWords: string,
  result: LensResult | undefined,
): ListTab {
  if (mode === "identify") return "about";
  const hasProducts = result?.matches.some((match) => match.matchType === "shopping");
  if (result?.isTask || (result?.links?.length && result.matches.length === 0)) return "web";
  const hasBarcodeMatch = result?.matches.some((match) => match.offer?.isBarcodeMatch);
  if (mode === "shop" || hasBarcodeMatch || (addedWords !== "" && hasProducts)) return "shopping";
  return "visual";
}
