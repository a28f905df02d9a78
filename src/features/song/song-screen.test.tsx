import { createFakeControls } from "@dev/fakes/controls";
import { createFakeMicrophone } from "@dev/fakes/microphone";
import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { createRecorder } from "@/platform/recorder";
import { useHistoryStore } from "@/stores/history";

function renderSong(options = {}) {
  return renderApp({ route: { name: "Song" }, ...options });
}

async function renderWithMicrophone() {
  const microphone = createFakeMicrophone(createFakeControls());
  const app = await renderSong({ services: { recorder: createRecorder(microphone) } });
  return { ...app, microphone };
}

const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

async function recordHum() {
  await pressButton("Hum");
  await advanceSeconds(10);
}

test("acceptance check 8: a confidence of 0.3 shows the no-match message", async () => {
  await renderSong({ settings: { isSongUnknown: true } });

  await recordHum();

  expect(await screen.findByText("No match — try humming longer")).toBeOnTheScreen();
});

test("only candidates with a confidence of 0.5 or more are listed, with percentages", async () => {
  await renderSong();

  await recordHum();

  expect(await screen.findByText("92% match")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /The Water Is Wide.*53%/ })).toBeOnTheScreen();
  expect(screen.queryByText("Lullaby")).toBeNull();
});

test.each([
  ["Hum", "hum", 10],
  ["Listen nearby", "nearby", 12],
])("%s sends a %s clip after %i s", async (label, sourceType, seconds) => {
  const { services } = await renderSong();
  await pressButton(label);

  await advanceSeconds(seconds - 1);
  expect(screen.getByText("1 second left")).toBeOnTheScreen();
  await advanceSeconds(1);

  expect(services.api.identifySong).toHaveBeenCalledWith(
    expect.objectContaining({ sourceType }),
    expect.anything(),
  );
});

test("switching the source restarts the countdown", async () => {
  await renderSong();
  await pressButton("Hum");
  await advanceSeconds(4);

  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Listen nearby" })));
  await advanceSeconds(1);

  expect(screen.getByText("11 seconds left")).toBeOnTheScreen();
});

test("pressing a candidate searches its title", async () => {
  const { services } = await renderSong();
  await recordHum();

  await pressButton(/^Scarborough Fair/);

  expect(jest.mocked(services.api.search).mock.lastCall?.[0].query).toBe("Scarborough Fair");
});

test("the best match enters the history", async () => {
  await renderSong();

  await recordHum();

  expect(useHistoryStore.getState().entries).toMatchObject([
    { query: "Greensleeves", inputType: "hum" },
  ]);
});

test.each(["Cancel", "Back"])("%s releases the microphone and sends nothing", async (label) => {
  const { services, microphone } = await renderWithMicrophone();
  await pressButton("Hum");
  await advanceSeconds(2);

  await pressButton(label);
  await advanceSeconds(10);

  expect(microphone.isOpen).toBe(false);
  expect(services.api.identifySong).not.toHaveBeenCalled();
});

test("a match that arrives after Cancel is dropped", async () => {
  await renderSong({ settings: { latencyMs: 3000 } });
  await recordHum();

  await pressButton("Cancel");
  await advanceSeconds(3);

  expect(screen.queryByText("Greensleeves")).toBeNull();
  expect(useHistoryStore.getState().entries).toEqual([]);
});

test("an interruption ends the recording and says so", async () => {
  const { changeSettings } = await renderSong();
  await pressButton("Hum");

  await changeSettings({ isMicrophoneBusy: true });
  await advanceSeconds(10);

  expect(screen.getByText("Recording stopped")).toBeOnTheScreen();
});

test("a silent recording points to the microphone", async () => {
  await renderSong({ settings: { isMicrophoneSilent: true, isSongUnknown: true } });

  await recordHum();

  expect(await screen.findByText("Couldn’t hear anything")).toBeOnTheScreen();
});

test("Retry after a server error needs no new recording", async () => {
  const { changeSettings } = await renderSong();
  await changeSettings({ forcedErrorStatus: 500 });
  await recordHum();
  await changeSettings({ forcedErrorStatus: 0 });

  await pressButton("Retry");

  expect(screen.getByText("Greensleeves")).toBeOnTheScreen();
});

test("a denied microphone offers the system settings", async () => {
  const { services } = await renderSong({ settings: { isMicrophoneDenied: true } });

  await pressButton("Open settings");

  expect(services.links.openSettings).toHaveBeenCalled();
});
