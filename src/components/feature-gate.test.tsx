import { createHttpError } from "@dev/fakes/errors";
import { pressButton, renderApp, submitQuery } from "@dev/testing/render-app";
import { screen, waitFor } from "@testing-library/react-native";

test.each([
  { setting: "regionBlockedFeatures", message: "Not available in your region" },
  { setting: "unconfiguredFeatures", message: "Not set up on this server" },
])("a screen in $setting says “$message”", async ({ setting, message }) => {
  await renderApp({ route: { name: "Lens" }, settings: { [setting]: ["lens"] } });

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test("a hidden feature's screen leads to Home", async () => {
  await renderApp({ route: { name: "Lens" }, settings: { regionBlockedFeatures: ["lens"] } });

  await pressButton("Go to Home");

  expect(screen.getByRole("button", { name: "Ask anything" })).toBeOnTheScreen();
});

test("a 403 hides the button of a feature that the server has withdrawn", async () => {
  const search = () => Promise.reject(createHttpError(403, "feature_not_allowed"));
  const { changeSettings } = await renderApp({ api: { search } });
  await changeSettings({ regionBlockedFeatures: ["lens"] });
  expect(screen.getByRole("button", { name: "Search with your camera" })).toBeOnTheScreen();

  await submitQuery("zipper");

  await waitFor(() =>
    expect(screen.queryByRole("button", { name: "Search with your camera" })).toBeNull(),
  );
});

test("a first launch without a connection says so in place of a gated screen", async () => {
  const flags = { flags: null, isSignInConfigured: true };

  await renderApp({ route: { name: "Lens" }, settings: { isOffline: true }, stores: { flags } });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});
