import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeatureGate } from "@/components/feature-gate";
import type { IconName } from "@/components/ui/icon";
import { LensScreen } from "@/features/lens/lens-screen";
import { AiModeScreen } from "@/features/ai-mode/ai-mode-screen";
import { ResultsScreen } from "@/features/search/results-screen";
import { useColorSchemeName } from "@/hooks/use-colors";
import { useServices } from "@/platform/services";
import { useFeatureStatus, type FeatureStatus } from "@/stores/flags";

import { HomeScreen } from "./home-screen";
import type { HomeStackParamList, TabParamList } from "./routes";
import { useTabBarOptions } from "./use-tab-bar-options";

const Tab = createBottomTabNavigator<TabParamList>();
const HomeStack = createNativeStackNavigator<HomeStackParamList>();

function HomeNavigator(): ReactElement {
  return (
    <HomeStack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
      <HomeStack.Screen name="Home" component={HomeScreen} />
      <HomeStack.Screen
        name="Results"
        component={ResultsScreen}
        getId={({ params }) => params.entryId ?? params.query}
      />
    </HomeStack.Navigator>
  );
}

/** A hidden tab keeps its route, so that a deep link to it can say why it is unavailable. */
function createTabOptions(
  title: string,
  icon: IconName,
  status: FeatureStatus,
): BottomTabNavigationOptions {
  const isHidden = status === "region" || status === "server";
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <MaterialIcons aria-hidden name={icon} size={25} color={color} />,
    ...(isHidden && { tabBarButton: () => null, tabBarItemStyle: { display: "none" } }),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const tabBarOptions = useTabBarOptions(useColorSchemeName());
  const aiModeStatus = useFeatureStatus("ai_mode");
  const lensStatus = useFeatureStatus("lens");

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, ...tabBarOptions }}
      screenListeners={{ tabPress: () => haptics.playSelection() }}
    >
      <Tab.Screen
        name="HomeTab"
        component={HomeNavigator}
        options={createTabOptions(t("tabs.home"), "home", "available")}
      />
      <Tab.Screen
        name="AiMode"
        component={AiModeScreen}
        layout={({ children }) => <FeatureGate feature="ai_mode">{children}</FeatureGate>}
        options={createTabOptions(t("tabs.aiMode"), "auto-awesome", aiModeStatus)}
      />
      <Tab.Screen
        name="Lens"
        component={LensScreen}
        layout={({ children }) => <FeatureGate feature="lens">{children}</FeatureGate>}
        options={createTabOptions(t("tabs.lens"), "center-focus-strong", lensStatus)}
      />
    </Tab.Navigator>
  );
}
