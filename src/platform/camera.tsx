import { CameraView } from "expo-camera";
import {
  useImperativeHandle,
  useRef,
  type ComponentType,
  type ReactElement,
  type Ref,
} from "react";
import { StyleSheet } from "react-native";

import { devicePhotos, type Photo } from "./photos";

export type CameraFacing = "back" | "front";

export interface CaptureOptions {
  maxEdge?: number;
  /** For frames that are sampled without a press of the shutter. */
  isSilent?: boolean;
}

export interface CameraHandle {
  /** Rejects before `onReady`. */
  takePhoto(options?: CaptureOptions): Promise<Photo>;
}

export interface CameraProps {
  ref?: Ref<CameraHandle>;
  facing?: CameraFacing;
  isTorchOn?: boolean;
  /** From 0 to 1, the device's maximum. */
  zoom?: number;
  onReady?: () => void;
  onError?: () => void;
}

export interface Camera {
  /** Fills its parent, and holds the camera while it is mounted. Screens use `CameraPreview`. */
  Viewfinder: ComponentType<CameraProps>;
}

function Viewfinder({ ref, facing, isTorchOn, zoom, onReady, onError }: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const lastCaptureRef = useRef<Promise<unknown>>(Promise.resolve());
  useImperativeHandle(ref, () => ({
    async takePhoto({ maxEdge, isSilent = false } = {}) {
      // The camera takes one picture at a time, and the shutter may be pressed during a sampled frame.
      const capture = lastCaptureRef.current.then(() => {
        if (!viewRef.current) throw new Error("takePhoto was called on an unmounted camera");
        return viewRef.current.takePictureAsync({ quality: 0.9, shutterSound: !isSilent });
      });
      lastCaptureRef.current = capture.catch(() => undefined);
      const picture = await capture;
      return devicePhotos.preparePhoto(picture.uri, { maxEdge });
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      enableTorch={isTorchOn}
      zoom={zoom}
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: Camera = { Viewfinder };
