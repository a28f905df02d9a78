const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const devImports = { group: ["@dev/*", "**/dev/*"], message: "src/ must not import dev/." };
const featureImports = {
  group: ["@/features/*"],
  message: "Only src/navigation and src/app.tsx import a feature. Navigate to it instead.",
};
const testFiles = ["**/*.test.{ts,tsx}"];

module.exports = defineConfig([
  { ignores: ["dist", "server", "**/.expo", "test-results", "src/api/schema.d.ts"] },
  expoConfig,
  {
    files: ["src/**", "index.ts"],
    ignores: testFiles,
    rules: { "no-restricted-imports": ["error", { patterns: [devImports] }] },
  },
  {
    files: ["src/*/**"],
    ignores: ["src/navigation/**", ...testFiles],
    rules: { "no-restricted-imports": ["error", { patterns: [devImports, featureImports] }] },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
