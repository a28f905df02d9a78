import { createFeedCards } from "@dev/fakes/feed-cards";
import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "@/api/api-error";
import type { Services } from "@/platform/services";

const RIDGE_TITLE = "Why ridge walks are best in the last hour of daylight";
const RIDGE_URL = "http://trailnotes.example/ridge-walks-at-golden-hour";
const SIGNED_IN = { isSignedIn: true };

async function chooseFromRidgeMenu(action: string): Promise<void> {
  await pressButton(`More options for ${RIDGE_TITLE}`);
  await pressButton(action);
}

async function getHikingWeight({ api }: Services): Promise<number | undefined> {
  return (await api.listInterests()).find(({ name }) => name === "Hiking")?.weight;
}

test("a dismissal removes the card and lowers its interest's weight to 0.9", async () => {
  const { services } = await renderApp({ settings: SIGNED_IN });

  await chooseFromRidgeMenu("Not interested");

  await waitFor(() => expect(screen.queryByText(RIDGE_TITLE)).not.toBeOnTheScreen());
  expect(await getHikingWeight(services)).toBe(0.9);
});

test("undo restores the card and the weight", async () => {
  const { services } = await renderApp({ settings: SIGNED_IN });
  await chooseFromRidgeMenu("Not interested");
  await waitFor(() => expect(screen.queryByText(RIDGE_TITLE)).not.toBeOnTheScreen());

  await pressButton("Undo");

  expect(screen.getByText(RIDGE_TITLE)).toBeOnTheScreen();
  expect(await getHikingWeight(services)).toBe(1);
});

test("a dismissal made offline is replayed once after a restart", async () => {
  const { services, changeSettings, restart } = await renderApp({ settings: SIGNED_IN });
  await screen.findByText(RIDGE_TITLE);
  await changeSettings({ isOffline: true });
  await chooseFromRidgeMenu("Not interested");
  await restart();

  await changeSettings({ isOffline: false });

  await waitFor(() => expect(services.api.dismissCard).toHaveBeenCalledTimes(1));
});

test("the cached feed shows at launch before any request returns", async () => {
  const { changeSettings, restart } = await renderApp({ settings: SIGNED_IN });
  await screen.findByText(RIDGE_TITLE);
  await changeSettings({ latencyMs: 29_000 });

  await restart();

  expect(screen.getByText(RIDGE_TITLE)).toBeOnTheScreen();
});

test("the end of the list requests the next page", async () => {
  const { services } = await renderApp();
  await screen.findByText(RIDGE_TITLE);

  await act(async () => fireEvent(screen.getByTestId("feed"), "endReached"));

  expect(await screen.findByText("You’re all caught up")).toBeOnTheScreen();
  expect(services.api.getFeed).toHaveBeenCalledTimes(2);
});

test("500 cards mount a bounded number of rows", async () => {
  const [card] = createFeedCards();
  const cards = Array.from({ length: 500 }, (_, index) => ({ ...card!, id: `${index}` }));
  await renderApp({ api: { getFeed: async () => ({ cards }) } });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getAllByText(RIDGE_TITLE).length).toBeLessThan(20);
});

test("a failed pull to refresh keeps the cards and says so", async () => {
  const { changeSettings } = await renderApp();
  await screen.findByText(RIDGE_TITLE);
  await changeSettings({ forcedErrorStatus: 500 });

  await act(async () => screen.getByTestId("feed").props.refreshControl.props.onRefresh());

  expect(await screen.findByText("Couldn’t refresh your feed")).toBeOnTheScreen();
  expect(screen.getByText(RIDGE_TITLE)).toBeOnTheScreen();
});

test("a failed first load offers a retry", async () => {
  const { services } = await renderApp({
    api: { getFeed: () => Promise.reject(new ApiError("timeout")) },
  });

  await pressButton("Retry");

  expect(services.api.getFeed).toHaveBeenCalledTimes(2);
});

test("picking 3 interests fills an empty feed", async () => {
  await renderApp({ settings: { ...SIGNED_IN, followedInterests: [] } });
  for (const name of ["Hiking", "Music", "Travel"]) {
    fireEvent.press(await screen.findByRole("checkbox", { name }));
  }

  await pressButton("Show my feed");

  expect(await screen.findByText(RIDGE_TITLE)).toBeOnTheScreen();
});

test("the invitation signs an anonymous user in", async () => {
  await renderApp();

  await pressButton("Choose your interests");

  expect(await screen.findByRole("heading", { name: "For you" })).toBeOnTheScreen();
});

test("pressing a card opens its link", async () => {
  const { services } = await renderApp();

  fireEvent.press(await screen.findByText(RIDGE_TITLE));

  expect(services.links.openUrl).toHaveBeenCalledWith(RIDGE_URL);
});

test("share sends the title and the link", async () => {
  const { services } = await renderApp();

  await chooseFromRidgeMenu("Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(`${RIDGE_TITLE}\n${RIDGE_URL}`);
});

test("the explanation names the followed interest", async () => {
  await renderApp({ settings: SIGNED_IN });

  await chooseFromRidgeMenu("Why this card?");

  expect(screen.getByText(/^You follow Hiking/)).toBeOnTheScreen();
});

test("Home requests no feed where its flag excludes the region", async () => {
  const { services } = await renderApp({ settings: { regionBlockedFeatures: ["feed"] } });

  expect(services.api.getFeed).not.toHaveBeenCalled();
});
