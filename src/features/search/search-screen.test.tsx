import { profileComponent } from "@dev/testing/profile-component";
import { pressButton, renderApp, submitQuery, typeQuery } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import * as screenRoot from "@/components/ui/screen";
import * as tabNavigator from "@/navigation/tab-navigator";

import * as searchBox from "./search-box";
import * as suggestionList from "./suggestion-list";

function changeText(text) {
  fireEvent.changeText(screen.getByPlaceholderText("Ask anything"), text);
}

function finishDebounce() {
  return act(() => jest.advanceTimersByTimeAsync(500));
}

afterEach(() => jest.restoreAllMocks());

test("fast typing sends one suggestions request", async () => {
  const { services } = await renderApp({ route: { name: "Search" } });

  ["fi", "fix", "fix z"].forEach(changeText);

  await screen.findByRole("button", { name: "fix zipper pull" });
  expect(services.api.suggest).toHaveBeenCalledTimes(1);
});

test("one character sends no suggestions request", async () => {
  const { services } = await renderApp({ route: { name: "Search" } });

  changeText("f");
  await finishDebounce();

  expect(services.api.suggest).not.toHaveBeenCalled();
});

test("a late suggestions response does not replace a newer one", async () => {
  let resolveFirst;
  const suggest = ({ query }) =>
    query === "fi"
      ? new Promise((resolve) => (resolveFirst = resolve))
      : Promise.resolve(["fix it"]);
  await renderApp({ route: { name: "Search" }, api: { suggest } });
  changeText("fi");
  await finishDebounce();
  changeText("fix");
  await screen.findByRole("button", { name: "fix it" });

  resolveFirst(["fig jam"]);
  await finishDebounce();

  expect(screen.queryByRole("button", { name: "fig jam" })).toBeNull();
});

test("a keystroke renders only the search box and the suggestions", async () => {
  const onTabsRender = profileComponent(tabNavigator, "TabNavigator");
  const onBoxRender = profileComponent(searchBox, "SearchBox");
  const onSuggestionsRender = profileComponent(suggestionList, "SuggestionList");
  const renderScreenRoot = jest.spyOn(screenRoot, "Screen");
  await renderApp();
  await typeQuery("f");
  await finishDebounce();
  expect(onTabsRender).toHaveBeenCalled();
  expect(renderScreenRoot).toHaveBeenCalled();
  jest.clearAllMocks();

  changeText("fix z");
  await screen.findByRole("button", { name: "fix zipper pull" });

  expect(onBoxRender).toHaveBeenCalledTimes(1);
  expect(onSuggestionsRender).toHaveBeenCalled();
  expect(onTabsRender).not.toHaveBeenCalled();
  expect(renderScreenRoot).not.toHaveBeenCalled();
});

test.each([
  { name: "whitespace", text: " \n " },
  { name: "2,001 characters", text: "a".repeat(2001) },
])("$name cannot be submitted", async ({ text }) => {
  await renderApp();

  await typeQuery(text);

  expect(screen.getByRole("button", { name: "Search" })).toBeDisabled();
});

test("a submitted query is trimmed and keeps its symbols", async () => {
  const { services } = await renderApp();

  await submitQuery("  C++ & AT&T #1 ");

  expect(services.api.search.mock.calls[0][0]).toMatchObject({ query: "C++ & AT&T #1" });
});

test("deleting a history suggestion deletes each of its entries", async () => {
  const entries = ["Rain", "rain"].map((query) => ({
    id: query,
    query,
    inputType: "text",
    createdAt: 1,
  }));
  await renderApp({ route: { name: "Search" }, stores: { history: { entries } } });

  await pressButton("Delete “Rain” from history");

  expect(screen.queryByRole("button", { name: /rain/i })).toBeNull();
});
