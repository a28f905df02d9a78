import { createContext, use } from "react";

const LARGE_FONT_SCALE = 1.5;

/** The system's font scale. A context spares each `Text` a listener of its own. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** Whether text is so large that content which is side by side should be stacked. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
