import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";

import { deviceCamera, type CameraHandle } from "./camera";

jest.mock("./photos", () => ({ renderPhoto: async () => ({ uri: "file:///photo.jpg" }) }));

function renderViewfinder() {
  const ref = createRef<CameraHandle>();
  render(<deviceCamera.Viewfinder ref={ref} />);
  const reportReady = () => fireEvent(screen.UNSAFE_getByType(CameraView), "cameraReady");
  return { ref, reportReady };
}

afterEach(() => jest.restoreAllMocks());

test("there is no handle until the camera is ready", () => {
  const { ref, reportReady } = renderViewfinder();
  expect(ref.current).toBeNull();

  reportReady();

  expect(ref.current).not.toBeNull();
});

test("a photo waits for the frame in progress", async () => {
  const takePicture = jest
    .spyOn(CameraView.prototype, "takePictureAsync")
    .mockReturnValue(new Promise(() => {}));
  const { ref, reportReady } = renderViewfinder();
  reportReady();

  await act(async () => {
    void ref.current?.takeFrame();
    void ref.current?.takePhoto();
  });

  expect(takePicture.mock.calls).toEqual([[expect.objectContaining({ shutterSound: false })]]);
});

test("the full-size picture is released", async () => {
  const release = jest.fn();
  jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue({ release });
  const { ref, reportReady } = renderViewfinder();
  reportReady();

  await ref.current?.takePhoto();

  expect(release).toHaveBeenCalled();
});
