import { vars } from "nativewind";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PALETTE, type ColorScheme } from "@/constants/theme";
import { ColorSchemeContext } from "@/hooks/use-colors";

function formatRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(" ");
}

function createVariables(scheme: ColorScheme): ReturnType<typeof vars> {
  const entries = Object.entries(PALETTE[scheme]);
  return vars(
    Object.fromEntries(entries.map(([name, hex]) => [`--color-${name}`, formatRgbChannels(hex)])),
  );
}

const VARIABLES = { light: createVariables("light"), dark: createVariables("dark") };

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Fills its parent, and sets the colours and the layout direction of its children. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={[VARIABLES[scheme], { direction: i18n.dir() }]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
