import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { pressButton, renderApp } from "@dev/testing/render-app";

async function attachPhoto(): Promise<void> {
  await pressButton("Add a photo or video");
  await pressButton("Choose a photo");
}

async function submitText(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByPlaceholderText("Ask anything"), text);
  await pressButton("Search");
}

test("a photo and a query are sent in one search", async () => {
  const { services } = await renderApp();
  await attachPhoto();

  await submitText("fix zipper");

  expect(services.api.search).toHaveBeenCalledWith(
    expect.objectContaining({
      query: "fix zipper",
      inputType: "image",
      imageBase64: "base64:file:///picked.jpg",
    }),
    expect.anything(),
  );
});

test("a photo without a query opens Lens Results", async () => {
  await renderApp();
  await attachPhoto();

  await pressButton("Search");

  expect(await screen.findByRole("tab", { name: "Visual matches" })).toBeOnTheScreen();
});

test("the picked frame of a video is sent with the query", async () => {
  const { services } = await renderApp();
  await pressButton("Add a photo or video");
  await pressButton("Choose a video");
  await pressButton("Frame at 0:03");

  await submitText("fix zipper");

  expect(services.api.search).toHaveBeenCalledWith(
    expect.objectContaining({ inputType: "video", imageBase64: "base64:file:///picked.mp4#3000" }),
    expect.anything(),
  );
});

test("a removed photo is not sent", async () => {
  const { services } = await renderApp();
  await attachPhoto();
  await pressButton("Remove photo");

  await submitText("fix zipper");

  expect(jest.mocked(services.api.search).mock.calls[0]?.[0].imageBase64).toBeUndefined();
});

test("a search queued offline is replayed with its photo", async () => {
  const { services, changeSettings } = await renderApp();
  await changeSettings({ isOffline: true });
  await attachPhoto();
  await submitText("fix zipper");

  await changeSettings({ isOffline: false });

  await waitFor(() =>
    expect(services.api.search).toHaveBeenCalledWith(
      expect.objectContaining({ imageBase64: "base64:file:///picked.jpg" }),
    ),
  );
});
