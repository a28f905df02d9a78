// These packages publish untranspiled sources or ES modules.
const transpiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "nativewind",
  "marked",
  "github-slugger",
  "@jsamr",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.ts"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/dev/testing/empty-module.ts",
      // Jest ignores the "react-native" field, and only this source has its worklets compiled.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@dev/(.*)$": "<rootDir>/dev/$1",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transpiledPackages.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 60_000 };
