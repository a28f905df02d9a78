import { createFakeControls } from "@dev/fakes/controls";
import { createFakeMicrophone } from "@dev/fakes/microphone";
import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createRecorder } from "@/platform/recorder";

const advanceTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function speakQuestion(buttonName = "Search by voice") {
  await pressButton(buttonName);
  await advanceTime(3000);
}

test("a spoken question is searched with inputType voice after silence", async () => {
  const { services } = await renderApp();

  await speakQuestion();

  expect(services.api.search.mock.lastCall[0]).toMatchObject({
    query: "fix zipper",
    inputType: "voice",
  });
});

test("dictation appends to the typed message without sending it", async () => {
  await renderApp({ route: { name: "AiMode" } });
  await screen.findByRole("button", { name: "Dictate" });
  fireEvent.changeText(screen.getByDisplayValue(""), "how to");

  await speakQuestion("Dictate");

  expect(screen.getByDisplayValue("how to fix zipper")).toBeOnTheScreen();
});

test("dictation fills the words of Lens", async () => {
  await renderApp({ route: { name: "Lens" }, settings: { voiceTranscript: "blue" } });

  await speakQuestion("Dictate");

  expect(screen.getByDisplayValue("blue")).toBeOnTheScreen();
});

test("a tap on the microphone ends the utterance early", async () => {
  const { services } = await renderApp();
  await pressButton("Search by voice");
  await advanceTime(500);

  await pressButton("Finish speaking");

  expect(services.api.transcribeAudio).toHaveBeenCalledTimes(1);
});

test("an empty transcript is not searched", async () => {
  await renderApp({ settings: { voiceTranscript: "" } });

  await speakQuestion();

  expect(screen.getByText("Didn’t catch that")).toBeOnTheScreen();
});

test("Cancel releases the microphone", async () => {
  const microphone = createFakeMicrophone(createFakeControls());
  await renderApp({ services: { recorder: createRecorder(microphone) } });
  await pressButton("Search by voice");
  await screen.findByText("Listening…");

  await pressButton("Cancel");

  expect(microphone.isOpen).toBe(false);
});

test("Retry sends the same recording again", async () => {
  const { services, changeSettings } = await renderApp();
  await pressButton("Search by voice");
  await changeSettings({ forcedErrorStatus: 500 });
  await advanceTime(3000);
  await changeSettings({ forcedErrorStatus: 0 });

  await pressButton("Retry");

  const [[first], [second]] = services.api.transcribeAudio.mock.calls;
  expect(second.audio).toBe(first.audio);
});

test("a denied microphone offers the settings", async () => {
  const { services } = await renderApp({ settings: { isMicrophoneDenied: true } });
  await pressButton("Search by voice");

  await pressButton("Open settings");

  expect(services.links.openSettings).toHaveBeenCalled();
});

test("the button is hidden when the server cannot transcribe", async () => {
  await renderApp({ settings: { unconfiguredFeatures: ["voice"] } });

  await screen.findByRole("button", { name: "Live" });

  expect(screen.queryByRole("button", { name: "Search by voice" })).toBeNull();
});
