import { createFakeControls } from "@dev/fakes/controls";
import { createFakeLiveAudio } from "@dev/fakes/voice";
import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useThreadsStore } from "@/stores/threads";

const TURN_MS = 3300;
const advanceTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function renderLive(settings = {}, params = undefined) {
  const liveAudio = createFakeLiveAudio(createFakeControls(settings));
  const app = await renderApp({
    route: { name: "Live", params },
    settings,
    services: { liveAudio },
  });
  await advanceTime(100);
  return { ...app, microphone: liveAudio.microphone };
}

test("a turn shows the question, the answer without citation marks, and link cards", async () => {
  await renderLive();

  await advanceTime(TURN_MS);

  expect(screen.getByText("what is this plant")).toBeOnTheScreen();
  expect(screen.getByText(/^This looks like a monstera[^[]*$/)).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /Monstera care/ })).toBeOnTheScreen();
});

test("End opens the conversation as a thread with its links", async () => {
  const { microphone } = await renderLive();
  await advanceTime(2 * TURN_MS);

  await pressButton("End");

  const [{ messages }] = Object.values(useThreadsStore.getState().threads);
  expect(messages.map(({ links }) => links.length > 0)).toEqual([false, true, false, true]);
  expect(await screen.findByRole("button", { name: "Dictate" })).toBeOnTheScreen();
  expect(microphone.isOpen).toBe(false);
});

test("End without a question returns to Home", async () => {
  await renderLive({ liveQuestions: [] });

  await pressButton("End");

  expect(await screen.findByRole("button", { name: "Ask anything" })).toBeOnTheScreen();
});

test("with the camera off, a question has no frame", async () => {
  const { services } = await renderLive();

  await pressButton("Turn camera off");
  await advanceTime(TURN_MS);

  expect(services.api.streamAnswer.mock.calls[0][1].messages[0].imageBase64).toBeUndefined();
});

test("with the camera denied, Live works by voice", async () => {
  await renderLive({ isCameraDenied: true });

  await advanceTime(TURN_MS);

  expect(screen.getByText("what is this plant")).toBeOnTheScreen();
  expect(screen.queryByTestId("viewfinder")).toBeNull();
});

test("with the microphone denied, Live offers the settings", async () => {
  const { services } = await renderLive({ isMicrophoneDenied: true });

  await pressButton("Open settings");

  expect(services.links.openSettings).toHaveBeenCalled();
});

test("going to the background pauses capture until Resume", async () => {
  AppState.addEventListener.mockClear();
  const { microphone } = await renderLive();

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
  });
  expect(microphone.isOpen).toBe(false);
  await pressButton("Resume");

  expect(microphone.isOpen).toBe(true);
});

test("a link opens neither microphone nor camera before Start", async () => {
  const { microphone } = await renderLive({}, { isFromLink: true });
  expect(microphone.isOpen).toBe(false);
  expect(screen.queryByTestId("viewfinder")).toBeNull();

  await pressButton("Start");

  expect(microphone.isOpen).toBe(true);
});
