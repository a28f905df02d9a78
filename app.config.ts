import type { ExpoConfig } from "expo/config";

import palette from "./src/constants/palette.json";

const config: ExpoConfig = {
  name: "Querent",
  slug: "querent",
  scheme: "querent",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.querent" },
  android: {
    package: "app.querent",
    // Anonymous history and threads must not leave the device through a backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: palette.light.primary,
    },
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
    [
      "expo-audio",
      {
        microphonePermission: "Querent uses the microphone when you search by voice or for a song.",
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: "Querent uses the camera when you search with Lens or talk in Live.",
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      { photosPermission: "Querent searches with the photos that you choose." },
    ],
    "expo-localization",
    [
      "expo-media-library",
      {
        savePhotosPermission: "Querent adds an image to your photos when you save it.",
        granularPermissions: [],
      },
    ],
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
    "expo-secure-store",
    "expo-web-browser",
  ],
  experiments: { reactCompiler: true },
};

export default config;
