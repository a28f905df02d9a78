import type { SolutionStep } from "@/api/types";

/** The marks that keep maths left to right inside an Arabic sentence. */
const ISOLATES = /[\u2066\u2069]/g;

/** Parses the server's explanation, whose lines are "rule" or "rule: equation; equation". */
export function parseExplanation(explanation: string): SolutionStep[] {
  return explanation.split("\n").map((line) => {
    const [, rule = line, math = ""] = /^(.*): (.*)$/.exec(line) ?? [];
    return { rule, math: math.replace(ISOLATES, "").replaceAll("; ", "\n") };
  });
}
