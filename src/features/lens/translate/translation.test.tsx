import { act, fireEvent, screen, within } from "@testing-library/react-native";

import type { InitialRoute } from "@dev/launch-options";
import { pressButton, renderApp } from "@dev/testing/render-app";

const CAMERA: InitialRoute = { name: "Lens", params: { mode: "translate" } };
const RESULTS: InitialRoute = {
  name: "LensResults",
  params: { photoUri: "file:///menu.jpg", mode: "translate" },
};
const HIDDEN = { includeHiddenElements: true };

async function findInOverlay(text: string) {
  return within(await screen.findByTestId("text-overlay", HIDDEN)).findByText(text, HIDDEN);
}

async function pickOption(name: RegExp): Promise<void> {
  const option = await screen.findByRole("radio", { name });
  await act(async () => fireEvent.press(option));
}

test("acceptance check 7: French text in the preview gets an English overlay", async () => {
  await renderApp({ route: CAMERA, settings: { cameraScene: "menu" } });

  expect(await findInOverlay("Dish of the day")).toBeOnTheScreen();
});

test("a paused preview keeps its overlay", async () => {
  await renderApp({ route: CAMERA });
  await findInOverlay("Dish of the day");

  await pressButton("Pause translation");

  expect(screen.getByRole("button", { name: "Resume translation" })).toBeOnTheScreen();
  expect(await findInOverlay("Dish of the day")).toBeOnTheScreen();
});

test("the overlay follows the front camera's mirrored preview", async () => {
  await renderApp({ route: CAMERA });
  const [patch] = await screen.findAllByTestId("text-patch", HIDDEN);
  expect(patch).toHaveStyle({ transform: [{ rotate: "-2deg" }] });

  await pressButton("Switch camera");

  const [mirroredPatch] = await screen.findAllByTestId("text-patch", HIDDEN);
  expect(mirroredPatch).toHaveStyle({ transform: [{ rotate: "2deg" }] });
});

test("the preview says when it is offline", async () => {
  await renderApp({ route: CAMERA, settings: { isOffline: true } });

  expect(await screen.findByText("Translation needs a connection")).toBeOnTheScreen();
});

test("Original removes the overlay and shows the recognized text", async () => {
  await renderApp({ route: RESULTS });

  await pickOption(/Original/);

  expect(screen.queryByTestId("text-overlay", HIDDEN)).toBeNull();
  expect(screen.getByText("Plat du jour")).toBeOnTheScreen();
});

test("Copy copies the translation", async () => {
  const { services } = await renderApp({ route: RESULTS });

  await pressButton("Copy");

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    expect.stringContaining("Onion soup\t8 €"),
  );
});

test("Listen speaks in the target language", async () => {
  const { services } = await renderApp({ route: RESULTS });

  await pressButton("Listen");

  expect(services.speech.speakText).toHaveBeenCalledWith(expect.stringContaining("Dish"), "en");
});

test("a chosen target is used and listed as recent", async () => {
  await renderApp({ route: RESULTS });
  await pressButton("Translate to: English");

  await pickOption(/Spanish/);

  expect(await findInOverlay("Plato del día")).toBeOnTheScreen();
  await pressButton("Translate to: Spanish");
  expect(await screen.findByText("Recent")).toBeOnTheScreen();
});

test("the picker omits a target that the source has no route to", async () => {
  await renderApp({ route: RESULTS });
  await findInOverlay("Dish of the day");

  await pressButton("Translate to: English");

  expect(await screen.findByRole("radio", { name: /German.*menus only/ })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /Ukrainian/ })).toBeNull();
});

test("an undetected language is asked for, then used", async () => {
  await renderApp({ route: RESULTS, settings: { translationResult: "source_unknown" } });
  await screen.findByText("Which language is this?");

  await pressButton("Choose language");
  await pickOption(/French/);

  expect(await findInOverlay("Dish of the day")).toBeOnTheScreen();
});

test("a photo without text says so", async () => {
  await renderApp({ route: RESULTS, settings: { translationResult: "no_text" } });

  expect(await screen.findByText("No text found")).toBeOnTheScreen();
});

test("corrected text is translated at the position of the original", async () => {
  await renderApp({ route: RESULTS });
  await pressButton("Correct the text");
  const field = screen.getByLabelText("Text to translate");

  fireEvent.changeText(field, field.props.value.replace("Plat du jour", "Sortie de secours"));
  await pressButton("Translate");

  expect(await findInOverlay("Emergency exit")).toBeOnTheScreen();
});

test("a failed translation offers Retry", async () => {
  await renderApp({ route: RESULTS, settings: { forcedErrorStatus: 500 } });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
