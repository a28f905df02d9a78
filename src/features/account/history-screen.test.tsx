import { createHttpError } from "@dev/fakes/errors";
import { pressButton, renderApp, submitQuery } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

const MINUTE_MS = 60_000;
const NOON = new Date(2026, 5, 10, 12);
const ENTRY_AGES_MINUTES = { zipper: 1, rain: 5, shoes: 9, yesterday: 24 * 60 };

const deviceEntries = Object.entries(ENTRY_AGES_MINUTES).map(([query, ageMinutes]) => ({
  id: query,
  query,
  inputType: "text",
  createdAt: NOON.getTime() - ageMinutes * MINUTE_MS,
}));
const accountHistory = deviceEntries.map((entry) => ({
  ...entry,
  createdAt: new Date(entry.createdAt).toISOString(),
  deviceOnly: false,
}));

const ANONYMOUS = { route: { name: "History" }, stores: { history: { entries: deviceEntries } } };
const SIGNED_IN = { route: { name: "History" }, settings: { isSignedIn: true, accountHistory } };

function listShownQueries() {
  return screen
    .queryAllByRole("button", { name: /^Delete “/ })
    .map((button) => /“(.*)”/.exec(button.props.accessibilityLabel)[1]);
}

async function listServerQueries(services) {
  return (await services.api.listHistory()).entries.map((entry) => entry.query);
}

beforeEach(() => jest.useFakeTimers({ now: NOON }));

test.each([
  { name: "on the device", options: ANONYMOUS },
  { name: "in an account", options: SIGNED_IN },
])(
  "acceptance check 9: deleting 15 minutes $name leaves yesterday's entry",
  async ({ options }) => {
    await renderApp(options);

    await pressButton("Delete last 15 minutes");

    expect(listShownQueries()).toEqual(["yesterday"]);
  },
);

test("entries are grouped by local day", async () => {
  await renderApp(ANONYMOUS);

  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});

test("5,000 entries mount a bounded number of rows", async () => {
  const entries = Array.from({ length: 5000 }, (_, index) => ({
    id: `${index}`,
    query: `query ${index}`,
    inputType: "text",
    createdAt: NOON.getTime() - index * MINUTE_MS,
  }));
  await renderApp({ route: { name: "History" }, stores: { history: { entries } } });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getAllByText(/^query /).length).toBeLessThan(50);
});

test("delete all asks first, then empties the device and the server", async () => {
  const { services } = await renderApp(SIGNED_IN);

  await pressButton("Delete all");
  expect(services.api.deleteHistory).not.toHaveBeenCalled();
  await pressButton("Delete all history");

  expect(await screen.findByText("No searches yet")).toBeOnTheScreen();
  expect(await listServerQueries(services)).toEqual([]);
});

test("a swipe deletes the entry on the server", async () => {
  const { services } = await renderApp(SIGNED_IN);

  await act(async () => screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpen());

  expect(await listServerQueries(services)).toEqual(["rain", "shoes", "yesterday"]);
});

test("tapping an entry repeats its search", async () => {
  await renderApp(ANONYMOUS);

  await pressButton(/^zipper,/);

  expect(await screen.findByText("Overview")).toBeOnTheScreen();
});

test("the filter ignores case", async () => {
  await renderApp(ANONYMOUS);

  fireEvent.changeText(screen.getByPlaceholderText("Search your history"), "RAIN");

  expect(listShownQueries()).toEqual(["rain"]);
});

test("a failed first sync offers a retry, and does not claim that the history is empty", async () => {
  await renderApp({ ...SIGNED_IN, settings: { ...SIGNED_IN.settings, forcedErrorStatus: 500 } });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText("No searches yet")).toBeNull();
});

test("a deletion made offline keeps its bounds, so a later search survives", async () => {
  const { services, changeSettings, restart } = await renderApp(SIGNED_IN);
  await changeSettings({ isOffline: true });
  await pressButton("Delete last 15 minutes");
  jest.setSystemTime(NOON.getTime() + 60 * MINUTE_MS);
  const laterEntry = {
    ...accountHistory[0],
    id: "later",
    query: "later",
    createdAt: new Date().toISOString(),
  };

  await restart({ name: "History" });
  await changeSettings({ isOffline: false, accountHistory: [laterEntry, ...accountHistory] });

  await screen.findByText("later");
  expect(await listServerQueries(services)).toEqual(["later", "yesterday"]);
});

test("a deletion that gets a 500 is retried, and a sync meanwhile restores nothing", async () => {
  const { services, restart } = await renderApp(SIGNED_IN);
  services.api.deleteHistoryEntry
    .mockRejectedValueOnce(createHttpError(500))
    .mockRejectedValueOnce(createHttpError(500));
  await pressButton("Delete “rain”");

  await restart({ name: "History" });
  expect(listShownQueries()).not.toContain("rain");
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await listServerQueries(services)).not.toContain("rain");
});

test("a sync response that predates a deletion does not restore the entry", async () => {
  const { services, restart } = await renderApp(SIGNED_IN);
  const resolvers = [];
  services.api.listHistory.mockImplementation(
    () => new Promise((resolve) => resolvers.push(resolve)),
  );
  await restart({ name: "History" });
  const staleResolvers = [...resolvers];
  await pressButton("Delete “rain”");

  await act(async () => staleResolvers.forEach((resolve) => resolve({ entries: accountHistory })));

  expect(listShownQueries()).toEqual(["zipper", "shoes", "yesterday"]);
});

test("with save history off, no entry is written on the device or the server", async () => {
  const { services } = await renderApp({ settings: { isSignedIn: true } });
  await pressButton("Profile and privacy");
  await act(async () => fireEvent.press(screen.getByRole("switch", { name: "Save history" })));
  await pressButton("Done");

  await submitQuery("fix zipper");
  await screen.findByText("Overview");

  expect(await services.storage.getItem("querent.history")).not.toContain("zipper");
  expect(await listServerQueries(services)).toEqual([]);
});
