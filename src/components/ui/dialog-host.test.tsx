import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { expireSession } from "@/stores/session";

test("a dialog that opens over a sheet is a child of the sheet's modal", async () => {
  await renderApp({ settings: { isSignedIn: true } });
  await pressButton(/^Profile and privacy/);
  const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);

  await act(async () => expireSession());

  expect(within(sheet).getByText("You’ve been signed out")).toBeOnTheScreen();
});
