import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import {
  useIsFocused,
  useNavigation,
  type CompositeNavigationProp,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import { useEffect, useLayoutEffect, useState, type ReactElement } from "react";
import { View } from "react-native";

import { FeatureGate } from "@/components/feature-gate";
import { Screen } from "@/components/ui/screen";
import { useColorSchemeName } from "@/hooks/use-colors";
import { usePermission } from "@/hooks/use-permission";
import { usePickPhoto } from "@/hooks/use-pick-photo";
import type { LensMode, RootStackParamList, ScreenProps, TabParamList } from "@/navigation/routes";
import { useTabBarOptions } from "@/navigation/use-tab-bar-options";
import type { FeatureKey } from "@/stores/flags";

import { CameraUnavailable } from "./camera-unavailable";
import { CaptureView } from "./capture-view";
import { ModeChips, useAvailableModes } from "./mode-chips";
import { TypeProblemChip } from "./type-problem-chip";

type LensNavigation = CompositeNavigationProp<
  BottomTabNavigationProp<TabParamList, "Lens">,
  NativeStackNavigationProp<RootStackParamList>
>;

function LensCamera({ mode }: { mode: LensMode }): ReactElement {
  const navigation = useNavigation<LensNavigation>();
  const isFocused = useIsFocused();
  const pickPhoto = usePickPhoto();
  const { status, request } = usePermission("camera");
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isUnusable = status === "denied" || hasCameraFailed;
  const appScheme = useColorSchemeName();
  const appTabBar = useTabBarOptions(appScheme);
  const darkTabBar = useTabBarOptions("dark");

  useEffect(() => {
    if (isFocused && status === "undetermined") void request();
  }, [isFocused, status, request]);

  useLayoutEffect(() => {
    navigation.setOptions(isUnusable ? appTabBar : darkTabBar);
    return () => navigation.setOptions(appTabBar);
  }, [navigation, isUnusable, appTabBar, darkTabBar]);

  const changeMode = (nextMode: LensMode): void => navigation.replaceParams({ mode: nextMode });
  const openResults = (photoUri: string, addedWords: string): void =>
    navigation.navigate("LensResults", { photoUri, mode, addedWords: addedWords.trim() });

  async function openGallery(addedWords: string): Promise<void> {
    const photo = await pickPhoto();
    if (photo) openResults(photo.uri, addedWords);
  }

  if (isUnusable) {
    return (
      <Screen>
        <CameraUnavailable
          cause={status === "denied" ? "denied" : "failed"}
          onRetry={() => setHasCameraFailed(false)}
          onOpenGallery={() => void openGallery("")}
        />
        <View className="pb-2">
          {mode === "homework" && <TypeProblemChip variant="outline" />}
          <ModeChips value={mode} onChange={changeMode} chipClassName="bg-muted/10" />
        </View>
      </Screen>
    );
  }
  return (
    <Screen forceDark edges={[]}>
      {status === "granted" && (
        <CaptureView
          mode={mode}
          onChangeMode={changeMode}
          onCapture={openResults}
          onOpenGallery={(addedWords) => void openGallery(addedWords)}
          onCameraError={() => setHasCameraFailed(true)}
        />
      )}
    </Screen>
  );
}

export function LensScreen({ route }: ScreenProps<"Lens">): ReactElement {
  const navigation = useNavigation<LensNavigation>();
  const mode = route.params?.mode ?? "search";
  const feature: FeatureKey = mode === "search" || mode === "shop" ? "lens" : mode;
  const isAvailable = useAvailableModes().includes(mode);

  // A link to a hidden mode explains why once. The tab must work on the next visit.
  useEffect(() => {
    if (isAvailable) return;
    return navigation.addListener("blur", () => navigation.setParams({ mode: "search" }));
  }, [navigation, isAvailable]);

  return (
    <FeatureGate feature={feature}>
      <LensCamera mode={mode} />
    </FeatureGate>
  );
}
