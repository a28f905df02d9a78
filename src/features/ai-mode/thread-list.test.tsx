import { act, screen, waitFor } from "@testing-library/react-native";

import type { ServerMessage } from "@/api/ai-mode-api";
import { deleteRecentHistory } from "@/stores/history-deletion";
import { useSettingsStore } from "@/stores/settings";
import { clearAccountData } from "@/stores/user-data";
import { FAKE_USER } from "@dev/fakes/account-api";
import { STEPS_ANSWER } from "@dev/fakes/answers";
import { createFakeThread, createThreadStores } from "@dev/fakes/threads";
import { listAnswerRequests, listMessages, sendMessage, waitForAnswer } from "@dev/testing/ai-mode";
import { pressButton, renderApp } from "@dev/testing/render-app";

const EMPTY = { name: "AiMode" } as const;
const ASKED = { name: "AiMode", params: { prompt: "fix zipper" } } as const;
const HOUR_MS = 60 * 60 * 1000;

const OTHER_DEVICE_MESSAGES = (["user", "assistant"] as const).map((role): ServerMessage => ({
  id: role,
  threadId: "remote",
  role,
  text: `${role} text`,
  links: [],
  status: "done",
  createdAt: "2026-01-02T10:00:00Z",
}));

async function deleteZipperThread(): Promise<void> {
  await pressButton("Threads");
  await pressButton("Delete Fix zipper");
  await pressButton("Delete");
}

test("an anonymous thread reopens after a restart", async () => {
  const { restart } = await renderApp({ route: ASKED });
  await waitForAnswer();

  await restart(EMPTY);
  await pressButton("Threads");
  await pressButton(/^Fix zipper/);

  expect(screen.getByText(/Move the slider/)).toBeOnTheScreen();
});

test("a deleted thread stays deleted after a restart", async () => {
  const { restart } = await renderApp({ route: ASKED });
  await waitForAnswer();

  await deleteZipperThread();
  await restart(EMPTY);

  expect(listMessages()).toEqual([]);
});

test("a corrupt thread does not affect the others", async () => {
  const stores = createThreadStores(
    ["good", "bad"].map((id) => createFakeThread(id, [[id, STEPS_ANSWER]])),
  );

  await renderApp({ route: EMPTY, stores: { ...stores, "thread.bad": { messages: 1 } } });

  expect(listMessages().map(({ id }) => id)).toEqual(["good-question-0", "good-answer-0"]);
});

test("with save history off a thread is labelled and never saved", async () => {
  const { restart } = await renderApp({ route: EMPTY });
  await act(async () => useSettingsStore.setState({ saveHistory: false }));
  await sendMessage("fix zipper");
  await waitForAnswer();
  expect(screen.getByText(/^Temporary thread/)).toBeOnTheScreen();

  await restart(EMPTY);

  expect(listMessages()).toEqual([]);
});

test("deleting the last 15 minutes keeps the older turns of a thread", async () => {
  const thread = createFakeThread("old", [["fix zipper", STEPS_ANSWER]], Date.now() - HOUR_MS);
  await renderApp({
    route: { name: "AiMode", params: { threadId: "old" } },
    stores: createThreadStores([thread]),
  });
  await sendMessage("what tools?");

  await act(async () => deleteRecentHistory());

  expect(listMessages()).toEqual(thread.messages);
});

describe("signed in", () => {
  test("a thread of another device is listed and opens", async () => {
    const settings = { isSignedIn: true, accountMessages: OTHER_DEVICE_MESSAGES };
    await renderApp({ route: EMPTY, settings });

    await pressButton("Threads");
    await pressButton(/^User text/);

    expect(await screen.findByText("assistant text")).toBeOnTheScreen();
  });

  test("a thread that another device deleted disappears", async () => {
    const { changeSettings } = await renderApp({ route: ASKED, settings: { isSignedIn: true } });
    await waitForAnswer();
    await changeSettings({ accountMessages: [] });

    await pressButton("Threads");

    expect(await screen.findByText("No threads yet")).toBeOnTheScreen();
  });

  test("stored messages are sent as context only", async () => {
    const { services } = await renderApp({ route: ASKED, settings: { isSignedIn: true } });
    await waitForAnswer();

    await sendMessage("what tools?");

    const flags = listAnswerRequests(services)[1]?.messages.map(({ isStored }) => isStored);
    expect(flags).toEqual([true, true, undefined]);
  });

  test("a thread from before sign-in stays on the device", async () => {
    const { services } = await renderApp({
      route: { name: "AiMode", params: { threadId: "old" } },
      settings: { isSignedIn: true },
      stores: createThreadStores([createFakeThread("old", [["fix zipper", STEPS_ANSWER]])]),
    });

    await sendMessage("what tools?");

    expect(listAnswerRequests(services)[0]?.deviceOnly).toBe(true);
  });

  test("an offline deletion reaches the server after reconnecting", async () => {
    const app = await renderApp({ route: ASKED, settings: { isSignedIn: true } });
    await waitForAnswer();
    await app.changeSettings({ isOffline: true });
    await deleteZipperThread();

    await app.changeSettings({ isOffline: false });

    await waitFor(() => expect(app.services.api.deleteThread).toHaveBeenCalledTimes(1));
    expect(await screen.findByText("No threads yet")).toBeOnTheScreen();
  });

  test("the end of the session removes the account's threads", async () => {
    await renderApp({ route: ASKED, settings: { isSignedIn: true } });
    await waitForAnswer();

    act(() => clearAccountData(FAKE_USER.id));

    expect(listMessages()).toEqual([]);
  });
});
