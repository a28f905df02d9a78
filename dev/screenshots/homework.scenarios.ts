import type { Page } from "@playwright/test";

import solutions from "../fakes/solutions.json";
import type { InitialRoute } from "../launch-options";
import { pressButton, waitForButton, waitForText } from "./page-actions";
import { defineScenario } from "./scenario";

const CAMERA_ROUTE: InitialRoute = { name: "Lens", params: { mode: "homework" } };
const PHOTO_ROUTE: InitialRoute = {
  name: "LensResults",
  params: { photoUri: "data:,", mode: "homework" },
};
const QUIZ_ROUTE: InitialRoute = { name: "Quiz", params: { problem: "1/2 + 2/3" } };
const WORD_PROBLEM = Object.keys(solutions).find((problem) => problem.startsWith("Lia")) ?? "";

function defineTypedScenario(name: string, problem: string): void {
  defineScenario(name, {
    route: { name: "Homework" },
    async prepare(page) {
      await page.getByRole("textbox").fill(problem);
      await pressButton(page, "Solve");
      await waitForButton(page, "Edit problem");
    },
  });
}

async function answerQuestion(page: Page): Promise<void> {
  await page.getByRole("radio").first().click();
  await page.getByRole("button", { name: /Next question|See score/ }).click();
}

defineScenario("camera", {
  route: CAMERA_ROUTE,
  settings: { cameraScene: "worksheet" },
  prepare: (page) => waitForButton(page, "Type a problem"),
});

defineScenario("solution", {
  route: PHOTO_ROUTE,
  prepare: (page) => waitForText(page, "Checked"),
});

defineScenario("loading", {
  route: PHOTO_ROUTE,
  settings: { latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").last().waitFor(),
});

defineScenario("no-text", {
  route: PHOTO_ROUTE,
  settings: { lensResult: "empty" },
  prepare: (page) => waitForText(page, "No problem found"),
});

defineScenario("error", {
  route: { name: "Homework" },
  settings: { forcedErrorStatus: 500 },
  async prepare(page) {
    await pressButton(page, "1/2 + 2/3");
    await waitForButton(page, "Retry");
  },
});

defineScenario("editing", {
  route: CAMERA_ROUTE,
  settings: { cameraScene: "worksheet" },
  async prepare(page) {
    await pressButton(page, "Take photo");
    await pressButton(page, "Edit problem");
  },
});

defineScenario("unclear", {
  route: CAMERA_ROUTE,
  settings: { cameraScene: "worksheet", lensResult: "unclear" },
  async prepare(page) {
    await pressButton(page, "Take photo");
    await waitForButton(page, "Solve");
  },
});

defineScenario("typing", {
  route: { name: "Homework" },
  prepare: (page) => page.getByRole("textbox").waitFor(),
});

defineTypedScenario("fractions", "1/2 + 2/3");
defineTypedScenario("physics", "V = 12 V, R = 4 Ω, I = ?");
defineTypedScenario("word-problem", WORD_PROBLEM);
defineTypedScenario("division-by-zero", "1/0");
defineTypedScenario("out-of-reach", "Why do clouds show the weather to come?");

defineScenario("results-card", {
  route: { name: "Results", params: { query: "70 °F → °C" } },
  prepare: (page) => waitForButton(page, "Show steps"),
});

defineScenario("results-card-steps", {
  route: { name: "Results", params: { query: "1/2 + 2/3" } },
  prepare: (page) => pressButton(page, "Show steps"),
});

defineScenario("quiz", {
  route: QUIZ_ROUTE,
  prepare: (page) => page.getByRole("radio").first().waitFor(),
});

defineScenario("quiz-loading", {
  route: QUIZ_ROUTE,
  settings: { latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").last().waitFor(),
});

defineScenario("quiz-offline", {
  route: QUIZ_ROUTE,
  settings: { isOffline: true },
  prepare: (page) => waitForButton(page, "Retry"),
});

defineScenario("quiz-answered", {
  route: { name: "Quiz", params: { problem: "x^2 - 5x = 6" } },
  prepare: (page) => page.getByRole("radio").first().click(),
});

defineScenario("quiz-score", {
  route: QUIZ_ROUTE,
  async prepare(page) {
    const { length } = solutions["1/2 + 2/3"].quiz;
    for (let index = 0; index < length; index += 1) await answerQuestion(page);
  },
});
