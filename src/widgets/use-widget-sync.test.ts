import { renderApp } from "@dev/testing/render-app";
import { act } from "@testing-library/react-native";

import { useSettingsStore } from "@/stores/settings";

test("a hidden feature is removed from the widgets", async () => {
  const { services } = await renderApp({ settings: { regionBlockedFeatures: ["song"] } });

  expect(services.widgets.update).toHaveBeenLastCalledWith({
    language: "en",
    hiddenFeatures: ["song"],
  });
});

test("a change of language updates the widgets", async () => {
  const { services } = await renderApp();

  await act(async () => useSettingsStore.setState({ language: "fr" }));

  expect(services.widgets.update.mock.lastCall[0].language).toBe("fr");
});
