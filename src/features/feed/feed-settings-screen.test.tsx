import { pressButton, renderApp } from "@dev/testing/render-app";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

function renderSettings() {
  return renderApp({ route: { name: "FeedSettings" }, settings: { isSignedIn: true } });
}

async function toggleHiking(): Promise<void> {
  const toggle = await screen.findByRole("switch", { name: "Follow Hiking" });
  await act(async () => fireEvent.press(toggle));
}

test("unfollowing an interest removes its cards from Home", async () => {
  await renderSettings();

  await toggleHiking();
  await pressButton("Back");

  await screen.findByText(/^Monstera care/);
  await waitFor(() => expect(screen.queryByText(/^Why ridge walks/)).not.toBeOnTheScreen());
});

test("a toggle changed offline shows at once and is sent later", async () => {
  const { services, changeSettings } = await renderSettings();
  await screen.findByRole("switch", { name: "Follow Hiking" });
  await changeSettings({ isOffline: true });

  await toggleHiking();

  expect(screen.getByRole("switch", { name: "Follow Hiking" })).not.toBeChecked();
  await changeSettings({ isOffline: false });
  await waitFor(() => expect(services.api.updateInterest).toHaveBeenCalledWith("Hiking", false));
});

test("the filter ignores case and accents", async () => {
  await renderSettings();

  fireEvent.changeText(await screen.findByPlaceholderText("Find an interest"), "MÚS");

  expect(screen.getByRole("switch")).toHaveAccessibleName("Follow Music");
});
