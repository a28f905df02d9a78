import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  withEntitlementsPlist,
  withFinalizedMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

const SEARCH_WIDGET = {
  name: "SearchWidget",
  displayName: "Search",
  description: "Ask anything, or go straight to AI Mode, Lens, Song or Live.",
};

const LOCK_SCREEN_WIDGETS = [
  { name: "SearchLauncher", displayName: "Search", description: "Start typing a search." },
  { name: "AiModeLauncher", displayName: "AI Mode", description: "Ask a question in AI Mode." },
  { name: "LensLauncher", displayName: "Lens", description: "Search with your camera." },
  { name: "SongLauncher", displayName: "Song", description: "Find a song that you hear or hum." },
  { name: "LiveLauncher", displayName: "Live", description: "Talk about what you see." },
];

export const IOS_WIDGETS = [
  { ...SEARCH_WIDGET, ios: { supportedFamilies: ["systemMedium"], contentMarginsDisabled: true } },
  ...LOCK_SCREEN_WIDGETS.map((widget) => ({
    ...widget,
    ios: { supportedFamilies: ["accessoryCircular", "accessoryRectangular"] },
  })),
];

export const ANDROID_WIDGETS: WithAndroidWidgetsParams["widgets"] = [
  {
    name: SEARCH_WIDGET.name,
    label: SEARCH_WIDGET.displayName,
    description: SEARCH_WIDGET.description,
    minWidth: "250dp",
    minHeight: "110dp",
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    previewImage: "./assets/widget-preview.png",
  },
];

const ICON_FONT =
  "./node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf";

/** expo-widgets declares push notifications and Live Activities even when they are turned off. */
const withoutLiveActivities: ConfigPlugin = (config) => {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  return withInfoPlist(withoutEntitlement, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
};

/** Adds the lock screen and the one-row size, for which the Android plugin has no options. */
const withAndroidPlacements: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "android",
    async (mod) => {
      const filePath = path.join(
        mod.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${SEARCH_WIDGET.name.toLowerCase()}.xml`,
      );
      const provider = (await readFile(filePath, "utf8")).replace(
        'android:widgetCategory="home_screen"',
        'android:minResizeHeight="48dp" android:widgetCategory="home_screen|keyguard"',
      );
      await writeFile(filePath, provider);
      return mod;
    },
  ]);

/** Declares the widgets that src/widgets draws. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Mods run in reverse order, so this one sees the result of expo-widgets.
    withoutLiveActivities,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${config.ios?.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ["react-native-android-widget", { fonts: [ICON_FONT], widgets: ANDROID_WIDGETS }],
    withAndroidPlacements,
  ]);

export default withWidgets;
