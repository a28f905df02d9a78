import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";

// Libraries that draw the interface use their own mocks. Device capabilities come from the fakes.
jest.mock("react-native-worklets", () => {
  const worklets = jest.requireActual("react-native-worklets/src/mock");
  // That mock draws a frame every millisecond, which makes seconds of fake time slow.
  const frameIntervalMs = 50;
  globalThis.requestAnimationFrame = (callback) =>
    Number(setTimeout(() => callback(performance.now()), frameIntervalMs));
  return worklets;
});
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// The preset reports a font scale of 2, which would select the layouts for large text.
Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1 } });

configure({ asyncUtilTimeout: 3000 });
