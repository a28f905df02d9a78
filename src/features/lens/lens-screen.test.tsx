import { act, fireEvent, screen } from "@testing-library/react-native";
import { useImperativeHandle, type ReactElement } from "react";
import { AppState, View, type AppStateStatus } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Camera, CameraProps } from "@/platform/camera";

import { pressButton, renderApp } from "@dev/testing/render-app";

const route = { name: "Lens" } as const;

const failCapture = () => Promise.reject(new Error("capture failed"));

/** A camera that exposes its props and can take no photo. */
const stubCamera: Camera = {
  Viewfinder({ ref, ...props }: CameraProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: failCapture, takeFrame: failCapture }), []);
    return <View testID="viewfinder" {...props} />;
  },
};

async function changeAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockClear();
});

test("acceptance check 5: a denied camera shows an explanation and opens the settings", async () => {
  const { services } = await renderApp({ route, settings: { isCameraDenied: true } });

  await pressButton("Open settings");

  expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  expect(services.links.openSettings).toHaveBeenCalled();
});

test("the gallery works while the camera is denied", async () => {
  await renderApp({ route, settings: { isCameraDenied: true } });

  await pressButton("Choose a photo");

  expect(await screen.findByText("Running shoe · 91%")).toBeOnTheScreen();
});

test("access granted in the settings starts the camera on return", async () => {
  const { changeSettings } = await renderApp({ route, settings: { isCameraDenied: true } });
  await changeSettings({ isCameraDenied: false });

  await changeAppState("active");

  expect(await screen.findByTestId("viewfinder")).toBeOnTheScreen();
});

test("acceptance check 6: a capture with the word blue sends both and shows products", async () => {
  const { services } = await renderApp({ route });
  fireEvent.changeText(await screen.findByLabelText("Add words"), "blue");

  await pressButton("Take photo");

  expect(
    await screen.findByRole("link", { name: "Road Runner, cobalt, $64, Pace, In stock" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Shopping" })).toBeSelected();
  expect(services.api.analyzePhoto).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: "search",
      addedWords: "blue",
      image: expect.objectContaining({ type: "image/jpeg" }),
    }),
    expect.anything(),
  );
});

test("the selected mode is sent with the capture", async () => {
  const { services } = await renderApp({ route });
  fireEvent.press(await screen.findByRole("radio", { name: "Shop" }));

  await pressButton("Take photo");

  expect(jest.mocked(services.api.analyzePhoto).mock.calls[0]?.[0].mode).toBe("shop");
});

test("the camera is unmounted while the app is in the background", async () => {
  await renderApp({ route });
  await screen.findByTestId("viewfinder");

  await changeAppState("background");

  expect(screen.queryByTestId("viewfinder")).toBeNull();
});

test("the camera is unmounted behind Lens Results", async () => {
  await renderApp({ route });

  await pressButton("Take photo");

  expect(screen.queryByTestId("viewfinder", { includeHiddenElements: true })).toBeNull();
});

test("switching to the front camera turns the torch off", async () => {
  await renderApp({ route, services: { camera: stubCamera } });
  await pressButton("Turn torch on");
  expect(screen.getByTestId("viewfinder")).toHaveProp("isTorchOn", true);

  await pressButton("Switch camera");

  expect(screen.getByTestId("viewfinder").props).toMatchObject({
    facing: "front",
    isTorchOn: false,
  });
});

test("a pinch zooms in", async () => {
  await renderApp({ route, services: { camera: stubCamera } });
  await screen.findByTestId("viewfinder");

  await act(async () =>
    fireGestureHandler(getByGestureTestId("zoom"), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ]),
  );

  expect(screen.getByTestId("viewfinder")).toHaveProp("zoom", 0.25);
});

test("a failed capture shows a notice", async () => {
  await renderApp({ route, services: { camera: stubCamera } });

  await pressButton("Take photo");

  expect(await screen.findByText(/photo couldn’t be taken/)).toBeOnTheScreen();
});

test("a camera that fails to start offers the gallery", async () => {
  await renderApp({ route, services: { camera: stubCamera } });

  fireEvent(await screen.findByTestId("viewfinder"), "error");

  expect(screen.getByRole("button", { name: "Choose a photo" })).toBeOnTheScreen();
});

test("Identify has no chip when the server lacks the model", async () => {
  await renderApp({ route, settings: { unconfiguredFeatures: ["identify"] } });

  await screen.findByRole("radio", { name: "Shop" });

  expect(screen.queryByRole("radio", { name: "Identify" })).toBeNull();
});

test("a link to a mode that the region lacks says so", async () => {
  await renderApp({
    route: { name: "Lens", params: { mode: "identify" } },
    settings: { regionBlockedFeatures: ["identify"] },
  });

  expect(await screen.findByText("Not available in your region")).toBeOnTheScreen();
});
