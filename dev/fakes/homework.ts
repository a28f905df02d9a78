import type { LensRequest, LensResult } from "@/api/lens-api";
import type { Solution } from "@/api/types";

import type { FakeControls } from "./controls";
import { PAGES } from "./pages";
import solutions from "./solutions.json";

type CannedBody = Pick<LensResult, "solution" | "quiz">;

const PHOTOGRAPHED_PROBLEM = "x^2 - 5x = 6";

function normalizeProblem(text: string): string {
  return text.replace(/\s/g, "").replace(/²/g, "^2").replace(/−/g, "-");
}

/** Responses of the real solver, by problem. */
const BODIES = new Map(
  Object.entries(solutions).map(([problem, body]) => [
    normalizeProblem(problem),
    body as CannedBody,
  ]),
);

export function findSolution(query: string): Solution | undefined {
  return BODIES.get(normalizeProblem(query))?.solution;
}

export function solveHomework(controls: FakeControls, { text }: LensRequest): LensResult {
  const result = { captureId: "fake-capture", labels: [], matches: [] };
  const photoResult = text === undefined ? controls.getState().lensResult : null;
  const problem = text ?? PHOTOGRAPHED_PROBLEM;
  if (photoResult === "empty") return result;
  if (photoResult === "unclear") {
    const explanation =
      "Part of the photo was hard to read. Check each digit and sign, then solve.";
    const solution: Solution = { status: "unclear", problem, steps: [], explanation };
    return { ...result, recognizedText: problem, solution };
  }
  const body = BODIES.get(normalizeProblem(problem));
  if (body) return { ...result, ...body, recognizedText: problem, answer: body.solution?.answer };

  const explanation =
    "Querent can’t solve this one reliably, so it won’t guess. Check that the problem was read correctly.";
  const words = problem.toLowerCase().match(/[a-z]{4,}/g) ?? [];
  return {
    ...result,
    recognizedText: problem,
    solution: { status: "out_of_reach", problem, steps: [], explanation },
    webQuery: problem,
    links: PAGES.filter(({ title }) => words.some((word) => title.toLowerCase().includes(word))),
  };
}
