import type { InitialRoute } from "../launch-options";
import { defineScenario } from "./scenario";

function createResultsRoute(query: string): InitialRoute {
  return { name: "Results", params: { query } };
}

defineScenario("home", {
  prepare: (page) => page.getByRole("button", { name: "Song" }).waitFor(),
});

defineScenario("typing", {
  route: { name: "Search" },
  async prepare(page) {
    await page.getByRole("textbox").fill("fix z");
    await page.getByRole("button", { name: "fix zipper pull", exact: true }).waitFor();
  },
});

defineScenario("typing-long", {
  route: { name: "Search" },
  prepare: (page) =>
    page
      .getByRole("textbox")
      .fill("my winter jacket has a zipper that splits open below the slider, how do I fix it?"),
});

defineScenario("results", {
  route: createResultsRoute("fix zipper"),
  prepare: (page) => page.getByText("Overview").waitFor(),
});

defineScenario("results-steps", {
  route: createResultsRoute("how long to boil an egg"),
  prepare: (page) => page.getByText("Overview").waitFor(),
});

defineScenario("results-businesses", {
  route: createResultsRoute("zipper"),
  prepare: (page) => page.getByText("14 Mill Lane").scrollIntoViewIfNeeded(),
});

defineScenario("citation", {
  route: createResultsRoute("fix zipper"),
  async prepare(page) {
    await page.getByRole("button", { name: "Source 2: Trail Notes" }).click();
    await page.getByRole("button", { name: "Open page" }).waitFor();
  },
});

defineScenario("loading", {
  route: createResultsRoute("fix zipper"),
  settings: { latencyMs: 29_000 },
  prepare: (page) => page.getByRole("progressbar").last().waitFor(),
});

defineScenario("no-results", {
  route: createResultsRoute("ziper"),
  prepare: (page) => page.getByText("No results").waitFor(),
});

defineScenario("error", {
  route: createResultsRoute("fix zipper"),
  settings: { forcedErrorStatus: 500 },
  prepare: (page) => page.getByRole("button", { name: "Retry" }).waitFor(),
});
