import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { hide as hideSplashScreen } from "expo-splash-screen";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FeatureGate } from "@/components/feature-gate";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { HistoryScreen } from "@/features/account/history-screen";
import { LanguagePickerScreen, RegionPickerScreen } from "@/features/account/picker-screens";
import { HomeworkScreen } from "@/features/homework/homework-screen";
import { QuizScreen } from "@/features/homework/quiz-screen";
import { LensResultsScreen } from "@/features/lens/lens-results-screen";
import { FeedSettingsScreen } from "@/features/feed/feed-settings-screen";
import { LiveScreen } from "@/features/live/live-screen";
import { SearchScreen } from "@/features/search/search-screen";
import { SongScreen } from "@/features/song/song-screen";
import { useColors, useColorSchemeName } from "@/hooks/use-colors";

import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./tab-navigator";
import { useDeepLinks } from "./use-deep-links";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { t, i18n } = useTranslation();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const launchState = useDeepLinks(navigationRef);
  const { background, border, foreground, primary, error } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useColorSchemeName() === "dark",
    colors: {
      background,
      border,
      primary,
      card: background,
      text: foreground,
      notification: error,
    },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={i18n.dir()}
      initialState={launchState ?? initialState}
      documentTitle={{ formatter: () => t("appName") }}
      onReady={hideSplashScreen}
    >
      <Stack.Navigator initialRouteName="Tabs" screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Song"
          component={SongScreen}
          layout={({ children }) => <FeatureGate feature="song">{children}</FeatureGate>}
        />
        <Stack.Screen
          name="Live"
          component={LiveScreen}
          layout={({ children }) => <FeatureGate feature="live">{children}</FeatureGate>}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen
          name="FeedSettings"
          component={FeedSettingsScreen}
          layout={({ children }) => <FeatureGate feature="feed">{children}</FeatureGate>}
        />
        <Stack.Screen name="RegionPicker" component={RegionPickerScreen} />
        <Stack.Screen name="LanguagePicker" component={LanguagePickerScreen} />
        <Stack.Screen
          name="LensResults"
          component={LensResultsScreen}
          layout={({ children }) => <FeatureGate feature="lens">{children}</FeatureGate>}
        />
        <Stack.Group
          screenLayout={({ children }) => <FeatureGate feature="homework">{children}</FeatureGate>}
        >
          <Stack.Screen name="Homework" component={HomeworkScreen} />
          <Stack.Screen name="Quiz" component={QuizScreen} />
        </Stack.Group>
        <Stack.Screen
          name="Search"
          component={SearchScreen}
          options={{ animation: "fade", animationDuration: MOTION_DURATION_MS }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
