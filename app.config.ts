import type { ExpoConfig } from "expo/config";

import palette from "./src/constants/palette.json";
import permissionTexts from "./src/i18n/permission-texts.json";

const APP_ID = "app.querent";

/** A development build loads its bundle from Metro over HTTP. */
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

/** Apple's reason codes for the APIs that React Native and the Expo modules call. */
const ACCESSED_APIS = {
  DiskSpace: ["E174.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  // 1C8F.1 covers the app group that the widgets read.
  UserDefaults: ["CA92.1", "1C8F.1"],
};

/** What the server stores for an account, as docs/privacy.md lists it. */
const COLLECTED_DATA = [
  "EmailAddress",
  "Name",
  "UserID",
  "SearchHistory",
  "OtherUserContent",
  "ProductInteraction",
];

const config: ExpoConfig = {
  name: "Querent",
  slug: "querent",
  scheme: "querent",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Anonymous history and threads must not leave the device through a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palette.light.primary,
    },
    // Expo's template and the libraries declare these, and no feature uses them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: palette.light.background,
        dark: { image: "./assets/splash-dark.png", backgroundColor: palette.dark.background },
      },
    ],
    ["expo-audio", { enableBackgroundPlayback: false }],
    // Android's debug manifest overrides this for Metro.
    ["expo-build-properties", { android: { usesCleartextTraffic: false } }],
    ["expo-camera", { barcodeScannerEnabled: false }],
    "expo-image-picker",
    "expo-localization",
    ["expo-media-library", { granularPermissions: [] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "expo-web-browser",
    [
      "react-native-audio-api",
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    "./plugins/with-device-storage.ts",
    "./plugins/with-widgets.ts",
  ],
  experiments: { reactCompiler: true },
};

export default config;
