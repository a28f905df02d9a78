import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, screen } from "@testing-library/react-native";

import { showToast } from "@/stores/toast";

test("opening a sheet does not restart a toast's timeout", async () => {
  await renderApp();
  await act(async () => showToast({ message: "Saved" }));
  await act(() => jest.advanceTimersByTimeAsync(3000));
  await pressButton("Profile and privacy");
  expect(screen.getByText("Saved")).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(screen.queryByText("Saved")).toBeNull();
});
