import { createFakeIncomingLinks } from "@dev/fakes/incoming-links";
import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

const HOME_BUTTON = { name: "Profile and privacy" };

async function openCold(url, { services, ...options } = {}) {
  const incomingLinks = createFakeIncomingLinks(url);
  return renderApp({ ...options, services: { ...services, incomingLinks } });
}

/** Sends `url` to an app that shows another screen. */
async function openWarm(url, options = {}) {
  const app = await renderApp({ route: { name: "RegionPicker" }, ...options });
  await act(async () => app.services.incomingLinks.sendUrl(url));
  return app;
}

let backListeners;

beforeEach(() => {
  backListeners = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

const pressSystemBack = () =>
  act(async () => [...backListeners].findLast((listener) => listener()));

const LINKS = [
  ["querent://search", () => screen.findByPlaceholderText("Ask anything")],
  ["querent://search?q=fix%20zipper", () => screen.findByText("Overview")],
  ["querent://ai-mode", () => screen.findByText("What do you want to know?")],
  ["querent://lens", () => screen.findByRole("radio", { name: "Search", checked: true })],
  ["querent://lens?mode=shop", () => screen.findByRole("radio", { name: "Shop", checked: true })],
  ["querent://song", () => screen.findByText("What’s this song?")],
  ["querent://live", () => screen.findByRole("button", { name: "Start" })],
  ["querent://history", () => screen.findByRole("heading", { name: "History" })],
];

describe.each([
  ["cold", openCold],
  ["warm", openWarm],
])("%s start", (_name, openLink) => {
  test.each(LINKS)("%s opens its screen", async (url, findContent) => {
    await openLink(url);

    expect(await findContent()).toBeOnTheScreen();
  });

  test.each(LINKS)("Back from %s leads to Home", async (url, findContent) => {
    await openLink(url);
    await findContent();

    await pressSystemBack();

    expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen();
  });

  test("the search link focuses the input", async () => {
    await openLink("querent://search");

    expect(await screen.findByPlaceholderText("Ask anything")).toHaveProp("autoFocus", true);
  });

  test("the symbols of a query reach the server", async () => {
    const { services } = await openLink("querent://search?q=C%2B%2B%20%26%20C%23");

    expect(services.api.search.mock.calls[0][0].query).toBe("C++ & C#");
  });

  test("an unknown link opens Home", async () => {
    await openLink("querent://unknown");

    expect(await screen.findByRole("button", HOME_BUTTON)).toBeOnTheScreen();
  });

  test.each([
    ["querent://ai-mode", "ai_mode"],
    ["querent://lens", "lens"],
    ["querent://lens?mode=translate", "translate"],
    ["querent://song", "song"],
    ["querent://live", "live"],
  ])("%s says when its feature is hidden", async (url, feature) => {
    await openLink(url, { settings: { regionBlockedFeatures: [feature] } });

    expect(await screen.findByText("Not available in your region")).toBeOnTheScreen();
  });

  test.each(["querent://song", "querent://live"])("%s starts no recording", async (url) => {
    const recorder = { start: jest.fn() };
    await openLink(url, { services: { recorder } });

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(recorder.start).not.toHaveBeenCalled();
  });

  test("the translation link sends no camera frame before a tap", async () => {
    const { services } = await openLink("querent://lens?mode=translate");

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(screen.getByRole("button", { name: /^Resume/ })).toBeOnTheScreen();
    expect(services.api.analyzePhoto).not.toHaveBeenCalled();
  });
});

test("the sign-in redirect leaves the current screen open", async () => {
  await openWarm("querent://auth?code=1", { route: { name: "Song" } });

  expect(screen.getByText("What’s this song?")).toBeOnTheScreen();
});

test("a link closes an open sheet", async () => {
  const { services } = await renderApp();
  await pressButton(HOME_BUTTON.name);
  await screen.findByText("Appearance");

  await act(async () => services.incomingLinks.sendUrl("querent://song"));

  expect(screen.queryByText("Appearance", { includeHiddenElements: true })).toBeNull();
});
