import { act, fireEvent, screen } from "@testing-library/react-native";

import type { LensResultsParams } from "@/navigation/routes";
import { useHistoryStore } from "@/stores/history";

import { RED_SHOE } from "@dev/fakes/lens-matches";
import type { InitialRoute } from "@dev/launch-options";
import { pressButton, renderApp } from "@dev/testing/render-app";

function createRoute(params?: Partial<LensResultsParams>): InitialRoute {
  return {
    name: "LensResults",
    params: { photoUri: "file:///photo.jpg", mode: "search", ...params },
  };
}

async function submitWords(words: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Add words"), words);
  await act(async () => fireEvent(screen.getByLabelText("Add words"), "submitEditing"));
}

test("a task shows the web overview first", async () => {
  await renderApp({ route: createRoute() });

  await submitWords("how to clean");

  expect(await screen.findByRole("heading", { name: "Overview" })).toBeOnTheScreen();
});

test("source pages mark the oldest", async () => {
  await renderApp({ route: createRoute() });

  fireEvent.press(await screen.findByRole("tab", { name: "Source pages" }));

  expect(await screen.findByRole("link", { name: /Tempo Racer.*Oldest/ })).toBeOnTheScreen();
});

test("a spam match is hidden", async () => {
  const matches = [{ ...RED_SHOE, matchType: "visual" as const, spamScore: 0.9 }];

  await renderApp({
    route: createRoute(),
    api: { analyzePhoto: async () => ({ captureId: "1", labels: [], matches }) },
  });

  expect(await screen.findByText("No similar images")).toBeOnTheScreen();
});

test("a QR code shows its link and opens it only on request", async () => {
  const { services } = await renderApp({ route: createRoute(), settings: { lensResult: "qr" } });
  await screen.findByText("http://simmer.example/french-onion-soup");
  expect(services.links.openUrl).not.toHaveBeenCalled();

  await pressButton("Open link");

  expect(services.links.openUrl).toHaveBeenCalledWith("http://simmer.example/french-onion-soup");
});

test("Identify names a confident subject and cites an overview", async () => {
  await renderApp({ route: createRoute({ mode: "identify" }), settings: { cameraScene: "bird" } });

  expect(await screen.findByRole("heading", { name: "European Robin" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Overview" })).toBeOnTheScreen();
});

test("Identify lists alternatives in place of a low-confidence name", async () => {
  await renderApp({ route: createRoute({ mode: "identify" }), settings: { cameraScene: "plant" } });

  expect(await screen.findByRole("heading", { name: "Not sure" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Pot, 41%" })).toBeOnTheScreen();
});

test("a crop searches again with the cropped photo", async () => {
  const { services } = await renderApp({ route: createRoute() });
  await pressButton("Search part of the photo");

  await pressButton("Search this area");

  expect(jest.mocked(services.api.analyzePhoto).mock.lastCall?.[0].image).toMatchObject({
    uri: "file:///photo.jpg#cropped",
  });
});

test("Retry repeats a failed search", async () => {
  const { changeSettings } = await renderApp({ route: createRoute({ addedWords: "blue" }) });
  await changeSettings({ forcedErrorStatus: 500 });
  await submitWords("red");
  await screen.findByText("Something went wrong");
  await changeSettings({ forcedErrorStatus: 0 });

  await pressButton("Retry");

  expect(await screen.findByText("Running shoe · 91%")).toBeOnTheScreen();
});

test("an offline search runs when the connection returns", async () => {
  const app = await renderApp({ route: createRoute(), settings: { isOffline: true } });
  await screen.findByText("Offline — will search when connected");

  await app.changeSettings({ isOffline: false });

  expect(await screen.findByText("Running shoe · 91%", {}, { timeout: 6000 })).toBeOnTheScreen();
});

test("a search enters History with its subject and words", async () => {
  await renderApp({ route: createRoute({ addedWords: "blue" }) });

  await screen.findByText("Running shoe · 91%");

  expect(useHistoryStore.getState().entries).toMatchObject([
    { query: "Running shoe blue", inputType: "image" },
  ]);
});

test("a transformed photo is shared in place of the original", async () => {
  const { services } = await renderApp({
    route: createRoute(),
    api: { transformPhoto: async ({ effect }) => `file:///${effect}.jpg` },
  });
  await pressButton("Transform photo");
  fireEvent.press(screen.getByRole("checkbox", { name: "Sketch" }));
  await screen.findByRole("button", { name: "Share or save", disabled: false });

  await pressButton("Share or save");

  expect(services.sharing.shareFile).toHaveBeenCalledWith("file:///sketch.jpg", "image/jpeg");
});

test("a described change sends the photo and shares the edited image", async () => {
  const generateImage = async () => ({ mediaType: "image/png", imageBase64: "edited" });
  const { services } = await renderApp({ route: createRoute(), api: { generateImage } });
  await pressButton("Transform photo");
  fireEvent.changeText(screen.getByLabelText("Describe a change"), " add snow ");

  await pressButton("Apply change");
  await screen.findByRole("button", { name: "Share or save", disabled: false });
  await pressButton("Share or save");

  expect(jest.mocked(services.api.generateImage).mock.lastCall?.[0]).toMatchObject({
    prompt: "add snow",
    imageBase64: "base64:file:///photo.jpg",
  });
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    "data:image/png;base64,edited",
    "image/jpeg",
  );
});

test("without image creation, only the effects are offered", async () => {
  await renderApp({ route: createRoute(), settings: { unconfiguredFeatures: ["image_create"] } });

  await pressButton("Transform photo");

  expect(screen.getByRole("checkbox", { name: "Sketch" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Describe a change")).toBeNull();
});

test("the transform button is absent outside its regions", async () => {
  await renderApp({
    route: createRoute(),
    settings: { regionBlockedFeatures: ["photo_transform"] },
  });

  await screen.findByText("Running shoe · 91%");

  expect(screen.queryByRole("button", { name: "Transform photo" })).toBeNull();
});
