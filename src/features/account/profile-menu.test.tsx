import { FAKE_TOKEN, FAKE_USER } from "@dev/fakes/account-api";
import { createHttpError } from "@dev/fakes/errors";
import { pressButton, renderApp, submitQuery } from "@dev/testing/render-app";
import { act, fireEvent, screen } from "@testing-library/react-native";

const deviceEntry = { id: "1", query: "device query", inputType: "text", createdAt: 1 };
const accountEntry = {
  id: "2",
  query: "account query",
  inputType: "text",
  createdAt: "2026-01-01T00:00:00Z",
  deviceOnly: false,
};

async function openMenu(settings = {}, options = {}) {
  const app = await renderApp({
    settings: { accountHistory: [accountEntry], ...settings },
    stores: { history: { entries: [deviceEntry] } },
    ...options,
  });
  await pressButton("Profile and privacy");
  return app;
}

async function pressSignIn() {
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Sign in" }).at(-1)));
}

describe("sign-in", () => {
  test("the token is kept in secure storage", async () => {
    const { services } = await openMenu();

    await pressSignIn();

    await screen.findByText(FAKE_USER.email);
    expect(await services.secureStorage.getItem("querent.session")).toContain(FAKE_TOKEN);
    expect(await services.storage.getItem("querent.session")).toBeNull();
  });

  test("anonymous history is not uploaded", async () => {
    const { services } = await openMenu();

    await pressSignIn();

    await screen.findByText(FAKE_USER.email);
    expect((await services.api.listHistory()).entries).toEqual([accountEntry]);
  });

  test("an account with save history off turns it off on the device", async () => {
    await openMenu({ accountSavesHistory: false });

    await pressSignIn();

    expect(screen.getByRole("switch", { name: "Save history" })).not.toBeChecked();
  });

  test("a cancelled prompt creates no session", async () => {
    const authBrowser = { authorize: async () => null };
    const { services } = await openMenu({}, { services: { authBrowser } });

    await pressSignIn();

    expect(services.api.createSession).not.toHaveBeenCalled();
  });

  test("a 401 offers sign-in and still answers the typed query", async () => {
    const { services } = await renderApp({ settings: { isSignedIn: true } });
    services.api.search.mockRejectedValueOnce(createHttpError(401));

    await submitQuery("fix zipper");
    await screen.findByText("You’ve been signed out");
    await pressButton("Cancel");

    expect(await screen.findByText("Overview")).toBeOnTheScreen();
  });
});

describe("sign-out", () => {
  test("the account's history leaves the device, and anonymous history stays", async () => {
    const { services } = await openMenu({ isSignedIn: true });
    expect(await services.storage.getItem("querent.history")).toContain("account query");

    await pressButton("Sign out");

    const { state } = JSON.parse(await services.storage.getItem("querent.history"));
    expect(state.entries).toEqual([deviceEntry]);
  });

  test("done offline, it revokes the token once back online", async () => {
    const { services, changeSettings } = await openMenu({ isSignedIn: true, isOffline: true });
    await pressButton("Sign out");

    await changeSettings({ isOffline: false });

    expect(services.api.deleteSession.mock.calls).toEqual([[FAKE_TOKEN]]);
    expect(await services.secureStorage.getItem("querent.session")).not.toContain(FAKE_TOKEN);
  });
});

describe("account deletion", () => {
  async function confirmDeletion() {
    await pressButton("Delete account");
    const confirmButton = screen.getAllByRole("button", { name: "Delete account" }).at(-1);
    await act(async () => fireEvent.press(confirmButton));
  }

  test("it ends the session", async () => {
    const { services } = await openMenu({ isSignedIn: true });

    await confirmDeletion();

    expect(await screen.findByText("Not signed in")).toBeOnTheScreen();
    expect(services.api.deleteUser).toHaveBeenCalledTimes(1);
  });

  test("a failure is shown and keeps the session", async () => {
    const deleteUser = () => Promise.reject(createHttpError(500));
    await openMenu({ isSignedIn: true }, { api: { deleteUser } });

    await confirmDeletion();

    expect(await screen.findByText(/The server couldn’t answer/)).toBeOnTheScreen();
    expect(screen.getByText(FAKE_USER.email)).toBeOnTheScreen();
  });
});

test("the export contains the account's and the device's history", async () => {
  const { services } = await openMenu({ isSignedIn: true });

  await pressButton("Export my data");

  const { account, device } = JSON.parse(services.sharing.shareTextFile.mock.calls[0][0]);
  expect([account.data.history, device.history]).toEqual([[accountEntry], [deviceEntry]]);
});

test("the Interests row shows how many interests are followed", async () => {
  await openMenu({ isSignedIn: true, followedInterests: ["Hiking", "Music"] });

  expect(await screen.findByRole("button", { name: "Interests, 2" })).toBeOnTheScreen();
});

test("choosing a language translates the interface", async () => {
  await openMenu();
  await pressButton("Language, English");

  fireEvent.changeText(screen.getByPlaceholderText("Search languages"), "espanol");
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: /^Spanish/ })));

  expect(await screen.findByRole("button", { name: "Idioma, Español" })).toBeOnTheScreen();
});

test("choosing a region updates the account", async () => {
  const { services } = await openMenu({ isSignedIn: true });
  await pressButton("Region, United States");

  fireEvent.changeText(screen.getByPlaceholderText("Search regions"), "japan");
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "Japan" })));

  expect(services.api.updateUser).toHaveBeenCalledWith({ region: "JP" });
});
