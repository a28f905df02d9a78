import { Image } from "expo-image";
import { useEffect, useImperativeHandle, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import type { Camera, CameraProps } from "@/platform/camera";
import type { Photo, Photos } from "@/platform/photos";
import type { Videos } from "@/platform/videos";

import type { FakeControls } from "./controls";
import { getImageUrl } from "./images";

function createPhoto(assetModule: number, width: number, height: number): Photo {
  return { uri: getImageUrl(assetModule), width, height };
}

/** What the fake camera can show, by the `cameraScene` setting. */
export const SCENES = {
  shoe: createPhoto(require("../sites/images/tempo-racer-scarlet.jpg"), 720, 720),
  plant: createPhoto(require("../sites/images/monstera.jpg"), 960, 600),
  bird: createPhoto(require("../sites/images/robin.jpg"), 960, 600),
  worksheet: createPhoto(require("./worksheet.jpg"), 720, 960),
  menu: createPhoto(require("./french-menu.jpg"), 960, 1280),
};

/** Shows the scene that `controls` name. Without one it shows `device`, or else the shoe. */
export function createFakeCamera(controls: FakeControls, device?: Camera): Camera {
  function SceneViewfinder({ ref, facing, photo }: CameraProps & { photo: Photo }): ReactElement {
    useImperativeHandle(
      ref,
      () => ({ takePhoto: async () => photo, takeFrame: async () => photo }),
      [photo],
    );
    return (
      <Image
        testID="viewfinder"
        source={photo.uri}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, facing === "front" && { transform: [{ scaleX: -1 }] }]}
      />
    );
  }

  function Viewfinder(props: CameraProps): ReactElement {
    const scene = useStore(controls, (settings) => settings.cameraScene);
    const { onError } = props;
    useEffect(() => {
      if (controls.getState().isCameraBusy) onError?.();
    }, [onError]);
    if (!scene && device) return <device.Viewfinder {...props} />;
    return <SceneViewfinder {...props} photo={SCENES[scene ?? "shoe"]} />;
  }

  return { Viewfinder };
}

export const PICKED_PHOTO: Photo = { uri: "file:///picked.jpg", width: 1600, height: 1200 };

export function createFakePhotos(): Photos {
  return {
    pickPhoto: async () => PICKED_PHOTO,
    preparePhoto: async (uri, options) => ({
      ...PICKED_PHOTO,
      uri: options?.region ? `${uri}#cropped` : uri,
    }),
    readBase64: async (uri) => `base64:${uri}`,
    openFile: async (uri) => ({ uri, name: "photo.jpg", type: "image/jpeg" }),
  };
}

export function createFakeVideos(): Videos {
  return {
    pickVideo: async () => ({ uri: "file:///picked.mp4", durationMs: 12_000 }),
    extractFrame: async (uri, timeMs) => `${uri}#${timeMs}`,
  };
}
