import { createHttpError } from "@dev/fakes/errors";
import * as pages from "@dev/fakes/pages";
import { pressButton, renderApp, submitQuery } from "@dev/testing/render-app";
import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

function renderResults(query, options = {}) {
  return renderApp({ route: { name: "Results", params: { query } }, ...options });
}

function createOverview(text, citations) {
  return { id: "1", query: "zipper", text, citations, generatedAt: "2026-01-01T00:00:00Z" };
}

test("acceptance check 1: a typed search shows a cited overview and links", async () => {
  await renderApp({ stores: { flags: { flags: null, isSignInConfigured: true } } });

  await submitQuery("fix zipper");

  expect(await screen.findByText("Overview")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Source 2: Trail Notes" })).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /mendit\.example/ })).toBeOnTheScreen();
});

test("acceptance check 3: an item with spamScore 0.9 is not shown", async () => {
  const search = async () => ({ results: [pages.SPAM_PAGE, pages.SLIDER_PAGE] });
  await renderResults("zipper", { api: { search } });

  await screen.findByText(pages.SLIDER_PAGE.title);

  expect(screen.queryByText(pages.SPAM_PAGE.title)).toBeNull();
});

test("acceptance check 4: an unverified number is replaced by a label", async () => {
  await renderResults("zipper");

  expect(await screen.findByText("unverified contact")).toBeOnTheScreen();
  expect(screen.queryByText(/555 0143/)).toBeNull();
});

test("a verified number starts a call", async () => {
  const { services } = await renderResults("zipper");

  await pressButton("Call +1 202 555 0188");

  expect(services.links.openUrl).toHaveBeenCalledWith("tel:+12025550188");
});

test("the citation sheet hides an unverified number", async () => {
  const overview = createOverview("We fix any zipper. [1]", [pages.UNVERIFIED_BUSINESS]);
  await renderResults("zipper", { api: { search: async () => ({ overview, results: [] }) } });

  await pressButton("Source 1: Quick Stitch");

  expect(screen.getByText(/while you wait/)).toBeOnTheScreen();
  expect(screen.queryByText(/555 0143/)).toBeNull();
});

test("the citation sheet opens the cited page", async () => {
  const { services } = await renderResults("fix zipper");

  await pressButton("Source 2: Trail Notes");
  await pressButton("Open page");

  expect(services.links.openUrl).toHaveBeenCalledWith(pages.TENT_ZIPPER_PAGE.url);
});

test("a link with a scheme other than http or https does not open", async () => {
  const results = [{ ...pages.SLIDER_PAGE, url: "javascript:alert(1)" }];
  const { services } = await renderResults("zipper", {
    api: { search: async () => ({ results }) },
  });

  fireEvent.press(await screen.findByRole("link"));

  expect(services.links.openUrl).not.toHaveBeenCalled();
  expect(screen.getByText("This link can’t be opened")).toBeOnTheScreen();
});

test("a shared overview lists its sources", async () => {
  const { services } = await renderResults("fix zipper");

  await pressButton("Share overview");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`[2] ${pages.TENT_ZIPPER_PAGE.url}`),
  );
});

test("a server error shows a notice whose Retry repeats the search", async () => {
  const { changeSettings } = await renderResults("zipper", {
    settings: { forcedErrorStatus: 500 },
  });
  await screen.findByText("Something went wrong");

  await changeSettings({ forcedErrorStatus: 0 });
  await pressButton("Retry");

  expect(await screen.findByText("Overview")).toBeOnTheScreen();
});

test("no results describes the index and offers example queries", async () => {
  await renderResults("quasar");

  expect(await screen.findByText(/has indexed 8 pages/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "how long to boil an egg" })).toBeOnTheScreen();
});

test("the spelling correction starts a new search", async () => {
  await renderResults("ziper");

  await pressButton("Did you mean zipper");

  expect(await screen.findByText("Overview")).toBeOnTheScreen();
});

test("a word that no result contains is named above the links", async () => {
  const search = async () => ({ results: [pages.EGG_PAGE], missingWords: ["ostrich"] });
  await renderResults("ostrich egg", { api: { search } });

  expect(await screen.findByText("Not found: ostrich")).toBeOnTheScreen();
});

describe("paging", () => {
  const firstPage = { results: [pages.SLIDER_PAGE], nextOffset: 1 };

  test("the next page is appended without repeated links", async () => {
    const secondPage = { results: [pages.SLIDER_PAGE, pages.EGG_PAGE] };
    const search = async ({ offset }) => (offset === 1 ? secondPage : firstPage);
    await renderResults("zipper", { api: { search } });
    await screen.findByText(pages.SLIDER_PAGE.title);

    fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), "endReached");

    await screen.findByText(pages.EGG_PAGE.title);
    expect(screen.getAllByRole("link")).toHaveLength(2);
  });

  test("a failed page keeps the loaded links", async () => {
    const search = ({ offset }) =>
      offset ? Promise.reject(createHttpError(500)) : Promise.resolve(firstPage);
    await renderResults("zipper", { api: { search } });
    await screen.findByText(pages.SLIDER_PAGE.title);

    fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), "endReached");

    await screen.findByRole("button", { name: "Couldn’t load more. Retry" });
    expect(screen.getByText(pages.SLIDER_PAGE.title)).toBeOnTheScreen();
  });
});
