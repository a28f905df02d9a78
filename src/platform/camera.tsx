import { CameraView } from "expo-camera";
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";

import { renderPhoto, type Photo, type PhotoOptions } from "./photos";

/** Enough to read signs and recognize objects, at a quarter of the pixels of a photo. */
const FRAME_MAX_EDGE = 1024;

export type CameraFacing = "back" | "front";

/** The front camera's preview is mirrored, and its pictures are not. */
export interface CameraHandle {
  takePhoto(): Promise<Photo>;
  /** Takes a smaller picture without the shutter sound. */
  takeFrame(): Promise<Photo>;
}

export interface CameraProps {
  /** Null until the camera is ready: Android never answers a capture that starts earlier. */
  ref?: Ref<CameraHandle | null>;
  facing?: CameraFacing;
  isTorchOn?: boolean;
  /** From 0 to 1, the device's maximum. */
  zoom?: number;
  onError?: () => void;
}

export interface Camera {
  /** Fills its parent, and holds the camera while it is mounted. Screens use `CameraPreview`. */
  Viewfinder: ComponentType<CameraProps>;
}

function createHandle(view: CameraView): CameraHandle {
  let lastCapture: Promise<unknown> = Promise.resolve();

  async function takePicture(shutterSound: boolean, options?: PhotoOptions): Promise<Photo> {
    // The camera takes one picture at a time, and the shutter may be pressed during a frame.
    // With `pictureRef`, the full-size picture is never written to the cache directory.
    const capture = lastCapture.then(() =>
      view.takePictureAsync({ pictureRef: true, quality: 0.9, shutterSound }),
    );
    lastCapture = capture.catch(() => undefined);
    const picture = await capture;
    try {
      return await renderPhoto(picture, options);
    } finally {
      // The browser's picture is a plain object.
      picture.release?.();
    }
  }

  return {
    takePhoto: () => takePicture(true),
    takeFrame: () => takePicture(false, { maxEdge: FRAME_MAX_EDGE }),
  };
}

function Viewfinder({ ref, facing, isTorchOn, zoom, onError }: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle<CameraHandle | null, CameraHandle | null>(
    ref,
    () => (isReady && viewRef.current ? createHandle(viewRef.current) : null),
    [isReady],
  );
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      enableTorch={isTorchOn}
      zoom={zoom}
      animateShutter={false}
      onCameraReady={() => setIsReady(true)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = { Viewfinder };
