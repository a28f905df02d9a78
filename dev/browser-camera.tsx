import type { ReactElement } from "react";

import { deviceCamera, type Camera, type CameraProps } from "@/platform/camera";

/** expo-camera mirrors a webcam in either direction. A phone mirrors only its front camera. */
function Viewfinder(props: CameraProps): ReactElement {
  const scale = props.facing === "front" ? -1 : 1;
  return (
    <>
      <style>{`video { transform: scaleX(${scale}) !important }`}</style>
      <deviceCamera.Viewfinder {...props} />
    </>
  );
}

export const browserCamera: Camera = { Viewfinder };
