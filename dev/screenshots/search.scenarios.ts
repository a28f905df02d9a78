import type { SearchResponse } from "@/api/web-search-api";

import type { InitialRoute, LaunchOptions } from "../launch-options";
import { LONG_NAME, LONG_TEXT } from "./long-content";
import { defineScenario } from "./scenario";

function createResultsRoute(query: string): InitialRoute {
  return { name: "Results", params: { query } };
}

/** Opens Results with `response`, as a search that was queued offline and has since run. */
function createAnsweredSearch(query: string, response: SearchResponse): LaunchOptions {
  const params = { entryId: "1", query, inputType: "text" } as const;
  const search = { ...params, createdAt: 0, status: "ready", response };
  return {
    route: { name: "Results", params },
    stores: { "queued-searches": { searches: [search] } },
  };
}

const longResult = {
  id: "page",
  title: LONG_TEXT,
  snippet: LONG_TEXT,
  source: LONG_NAME,
  url: "http://repair-society.outdoor-equipment.example/",
  imageUrl: "/missing.jpg",
  spamScore: 0,
  isVerifiedBusiness: false,
};
const eggResult = {
  ...longResult,
  title: "How long to boil an egg",
  snippet: "Boil an egg for 6 minutes for a runny yolk.",
  source: "Simmer",
};
const longBusiness = {
  ...longResult,
  id: "business",
  isVerifiedBusiness: true,
  phone: "+44 20 7946 0958",
  business: { name: LONG_NAME, address: LONG_NAME, hasPhone: true },
};

defineScenario("home", {
  prepare: (page) => page.getByRole("button", { name: "Song" }).waitFor(),
});

defineScenario("home-search-only", {
  settings: { regionBlockedFeatures: ["ai_mode", "feed", "lens", "live", "song", "voice"] },
  prepare: (page) => page.getByRole("button", { name: "Ask anything" }).waitFor(),
});

defineScenario("attach", {
  prepare: (page) => page.getByRole("button", { name: "Add a photo or video" }).click(),
});

defineScenario("typing-empty", {
  route: { name: "Search" },
  prepare: (page) => page.getByRole("textbox").waitFor(),
});

defineScenario("typing", {
  route: { name: "Search" },
  stores: {
    history: {
      entries: ["fix zipper on tent", "fix zoom echo"].map((query) => ({
        id: query,
        query,
        inputType: "text",
        createdAt: 0,
      })),
    },
  },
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

defineScenario("typing-too-long", {
  route: { name: "Search" },
  prepare: (page) => page.getByRole("textbox").fill(`${LONG_TEXT}. `.repeat(11)),
});

defineScenario("results-missing-word", {
  ...createAnsweredSearch("ostrich egg", { results: [eggResult], missingWords: ["ostrich"] }),
  prepare: (page) => page.getByRole("link").first().waitFor(),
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

defineScenario("results-long", {
  ...createAnsweredSearch(LONG_TEXT, { results: [longResult, longBusiness] }),
  prepare: (page) => page.getByText("Verified").waitFor(),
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

defineScenario("queued", {
  settings: { isOffline: true },
  route: { name: "Results", params: { query: "weather" } },
  prepare: (page) => page.getByRole("button", { name: "Cancel search" }).waitFor(),
});

defineScenario("queued-home", {
  settings: { isOffline: true },
  route: { name: "Results", params: { query: "weather" } },
  async prepare(page) {
    await page.getByRole("button", { name: "Cancel search" }).waitFor();
    await page.getByRole("button", { name: "Back" }).click();
    await page.getByText("Waiting for a connection").waitFor();
  },
});
