import type { LensResult, MatchType } from "@/api/lens-api";
import type { LensMode } from "@/navigation/routes";

/** "panel" is the tab of `RESULT_PANELS`, "about" the subject of Identify, and "web" the links. */
export type ResultTab = "panel" | "about" | "web" | MatchType;

export const MATCH_TABS: MatchType[] = ["visual", "shopping", "source"];

export function listTabs(mode: LensMode, result: LensResult | undefined): ResultTab[] {
  if (mode === "identify") return ["about", ...MATCH_TABS];
  return result?.webQuery ? ["web", ...MATCH_TABS] : MATCH_TABS;
}

/** Returns the tab that best answers the search, to show until the user picks one. */
export function pickDefaultTab(
  mode: LensMode,
  addedWords: string,
  result: LensResult | undefined,
): ResultTab {
  if (mode === "identify") return "about";
  const hasProducts = result?.matches.some((match) => match.matchType === "shopping");
  if (result?.isTask || (result?.links?.length && result.matches.length === 0)) return "web";
  const hasBarcodeMatch = result?.matches.some((match) => match.offer?.isBarcodeMatch);
  if (mode === "shop" || hasBarcodeMatch || (addedWords !== "" && hasProducts)) return "shopping";
  return "visual";
}
