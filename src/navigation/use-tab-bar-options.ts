import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { PALETTE, TAB_BAR_HEIGHT, type ColorScheme } from "@/constants/theme";

/** The tab bar's style. A camera tab passes the "dark" result to `navigation.setOptions`. */
export function useTabBarOptions(scheme: ColorScheme): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const colors = PALETTE[scheme];
  return {
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: { fontFamily: "System", fontSize: 12, lineHeight: 16, fontWeight: "600" },
    tabBarAllowFontScaling: false,
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      backgroundColor: colors.background,
      borderTopColor: colors.border,
      elevation: 0,
    },
  };
}
