import { configure } from "@testing-library/react-native";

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

configure({ asyncUtilTimeout: 3000 });
