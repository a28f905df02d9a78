import { getFlagStatus } from "./flag-rules";

const OPEN_FLAG = { allowedRegions: ["*"], allowedLanguages: ["*"], isConfigured: true };

test.each([
  { name: "wildcards", flag: {}, expected: "available" },
  { name: "a base language", flag: { allowedLanguages: ["en"] }, expected: "available" },
  { name: "a lower-case region", flag: { allowedRegions: ["gb"] }, expected: "available" },
  { name: "another variant", flag: { allowedLanguages: ["en-US"] }, expected: "region" },
  { name: "another region", flag: { allowedRegions: ["US"] }, expected: "region" },
  { name: "an empty list", flag: { allowedRegions: [] }, expected: "region" },
  { name: "a missing component", flag: { isConfigured: false }, expected: "server" },
  { name: "a component for French", flag: { configuredLanguages: ["fr"] }, expected: "server" },
])("a flag with $name is $expected for en-GB in GB", ({ flag, expected }) => {
  expect(getFlagStatus({ ...OPEN_FLAG, ...flag }, { region: "GB", language: "en-GB" })).toBe(
    expected,
  );
});
