import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twMerge } from "tailwind-merge";

import { useColorSchemeName } from "@/hooks/use-colors";

import { ThemeScope } from "./theme-scope";

interface ScreenProps {
  children: ReactNode;
  /** The safe-area edges to pad. The tab bar already covers the bottom edge of a tab. */
  edges?: ("top" | "bottom")[];
  /** Uses the dark colours in either appearance, as camera screens do. */
  forceDark?: boolean;
  className?: string;
}

/** The root of every screen: background, safe area and status bar style. */
export function Screen({
  children,
  edges = ["top"],
  forceDark = false,
  className,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const appScheme = useColorSchemeName();
  const scheme = forceDark ? "dark" : appScheme;
  return (
    <ThemeScope scheme={scheme}>
      {isFocused && <StatusBar style={scheme === "dark" ? "light" : "dark"} />}
      <View
        className={twMerge("flex-1 bg-background", className)}
        style={{
          paddingTop: edges.includes("top") ? insets.top : 0,
          paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
        }}
      >
        {children}
      </View>
    </ThemeScope>
  );
}
