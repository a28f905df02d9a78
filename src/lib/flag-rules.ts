import type { Schemas } from "@/api/types";

/** "region": not offered in the region or language. "server": a component is missing. */
export type FlagStatus = "available" | "region" | "server";

/** `*` matches every value, and "en" matches "en-GB". */
function matchesAny(patterns: string[], value: string): boolean {
  const prefixedValue = `${value.toLowerCase()}-`;
  return patterns.some(
    (pattern) => pattern === "*" || prefixedValue.startsWith(`${pattern.toLowerCase()}-`),
  );
}

export function getFlagStatus(
  flag: Omit<Schemas["FeatureFlag"], "key">,
  { region, language }: { region: string; language: string },
): FlagStatus {
  if (!matchesAny(flag.allowedRegions, region) || !matchesAny(flag.allowedLanguages, language)) {
    return "region";
  }
  const isConfigured = flag.isConfigured && matchesAny(flag.configuredLanguages ?? ["*"], language);
  return isConfigured ? "available" : "server";
}
