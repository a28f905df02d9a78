import { createContext, use } from "react";

import { PALETTE, type Colors, type ColorScheme } from "@/constants/theme";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColorSchemeName(): ColorScheme {
  return use(ColorSchemeContext);
}

/** The colours of the enclosing `ThemeScope`, for props that take no class name. */
export function useColors(): Colors {
  return PALETTE[useColorSchemeName()];
}
