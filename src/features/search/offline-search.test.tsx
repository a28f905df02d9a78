import { FAKE_TOKEN, FAKE_USER } from "@dev/fakes/account-api";
import { createHttpError } from "@dev/fakes/errors";
import { WEATHER_PAGE } from "@dev/fakes/pages";
import { pressButton, renderApp, submitQuery } from "@dev/testing/render-app";
import { act, screen } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";

const QUEUED_MESSAGE = "Offline — will search when connected";

async function queueQuery(query) {
  await submitQuery(query);
  await screen.findByRole("heading", { name: QUEUED_MESSAGE });
  await pressButton("Back");
}

function listSearchedQueries(services) {
  return services.api.search.mock.calls.map(([request]) => request.query);
}

test("acceptance check 11: an offline search is queued and runs once back online", async () => {
  const { services, changeSettings } = await renderApp({ settings: { isOffline: true } });
  await submitQuery("weather");
  expect(await screen.findByRole("heading", { name: QUEUED_MESSAGE })).toBeOnTheScreen();

  await changeSettings({ isOffline: false });

  expect(await screen.findByText(WEATHER_PAGE.title)).toBeOnTheScreen();
  expect(listSearchedQueries(services)).toEqual(["weather"]);
});

test("queued searches survive a restart and replay in order", async () => {
  const { services, changeSettings, restart } = await renderApp({ settings: { isOffline: true } });
  await queueQuery("weather");
  await queueQuery("egg");

  await restart();
  await changeSettings({ isOffline: false });

  expect(listSearchedQueries(services)).toEqual(["weather", "egg"]);
});

test("opening a replayed search shows its stored results and removes it from Home", async () => {
  const { services, changeSettings } = await renderApp({ settings: { isOffline: true } });
  await queueQuery("weather");
  await changeSettings({ isOffline: false });

  await pressButton("weather, Results are ready");
  await screen.findByText(WEATHER_PAGE.title);
  await pressButton("Back");

  expect(services.api.search).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Queued searches")).toBeNull();
});

test("a cancelled search is never sent", async () => {
  const { services, changeSettings } = await renderApp({ settings: { isOffline: true } });
  await submitQuery("weather");

  await pressButton("Cancel search");
  await changeSettings({ isOffline: false });

  expect(services.api.search).not.toHaveBeenCalled();
});

test("a bulk deletion removes a queued search", async () => {
  const { services, changeSettings } = await renderApp({ settings: { isOffline: true } });
  await queueQuery("weather");

  await pressButton("Profile and privacy");
  await pressButton("Delete last 15 minutes");
  await changeSettings({ isOffline: false });

  expect(services.api.search).not.toHaveBeenCalled();
});

test("an unreachable server queues the search and replays it with the same entryId", async () => {
  const { services } = await renderApp({ settings: { isSignedIn: true } });
  services.api.search.mockRejectedValueOnce(new ApiError("unreachable"));
  await submitQuery("weather");
  await screen.findByRole("heading", { name: QUEUED_MESSAGE });

  await act(() => jest.advanceTimersByTimeAsync(5000));

  await screen.findByText(WEATHER_PAGE.title);
  const entryIds = services.api.search.mock.calls.map(([request]) => request.entryId);
  expect(entryIds).toEqual([expect.any(String), entryIds[0]]);
});

test("a replay that gets a 500 offers a retry and does not block the next search", async () => {
  const { services, changeSettings } = await renderApp({ settings: { isOffline: true } });
  await queueQuery("weather");
  await queueQuery("egg");
  services.api.search.mockRejectedValueOnce(createHttpError(500));

  await changeSettings({ isOffline: false });

  expect(screen.getByRole("button", { name: /^weather, Couldn’t search/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "egg, Results are ready" })).toBeOnTheScreen();
});

test("a search queued anonymously stays out of an account that signs in later", async () => {
  const { services, changeSettings, restart } = await renderApp({ settings: { isOffline: true } });
  await queueQuery("weather");
  const state = { session: { token: FAKE_TOKEN, user: FAKE_USER } };
  await services.secureStorage.setItem("querent.session", JSON.stringify({ state, version: 1 }));

  await restart();
  await changeSettings({ isOffline: false });

  expect(listSearchedQueries(services)).toEqual(["weather"]);
  expect((await services.api.listHistory()).entries).toEqual([]);
});

test("the AI mode button is disabled offline", async () => {
  await renderApp({ settings: { isOffline: true } });

  expect(screen.getByRole("button", { name: "AI mode" })).toBeDisabled();
});
