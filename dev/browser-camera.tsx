import { useImperativeHandle, useState, type ReactElement } from "react";

import { deviceCamera, type Camera, type CameraHandle, type CameraProps } from "@/platform/camera";

/**
 * Makes a webcam behave like a phone's camera. In a browser, expo-camera reports that it is ready
 * before it has a frame to capture, and mirrors the preview in either direction.
 */
function Viewfinder({ ref, ...props }: CameraProps): ReactElement {
  const [handle, setHandle] = useState<CameraHandle | null>(null);
  const [hasFrame, setHasFrame] = useState(false);
  useImperativeHandle<CameraHandle | null, CameraHandle | null>(
    ref,
    () => (hasFrame ? handle : null),
    [handle, hasFrame],
  );
  const scale = props.facing === "front" ? -1 : 1;
  return (
    <div style={{ display: "contents" }} onCanPlayThroughCapture={() => setHasFrame(true)}>
      <style>{`video { transform: scaleX(${scale}) !important }`}</style>
      <deviceCamera.Viewfinder {...props} ref={setHandle} />
    </div>
  );
}

export const browserCamera: Camera = { Viewfinder };
