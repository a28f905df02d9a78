import { deviceClipboard } from "@/platform/clipboard";
import { deviceLocale } from "@/platform/locale";
import type { Network } from "@/platform/network";
import { createRecorder } from "@/platform/recorder";
import { devicePhotos } from "@/platform/photos";
import type { Services } from "@/platform/services";
import { deviceStorage } from "@/platform/storage";
import { showToast } from "@/stores/toast";

import { browserCamera } from "./browser-camera";
import { browserVideos } from "./browser-videos";
import { browserMicrophone } from "./browser-microphone";

const browserNetwork: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState);
    window.addEventListener("offline", reportState);
    reportState();
    return () => {
      window.removeEventListener("online", reportState);
      window.removeEventListener("offline", reportState);
    };
  },
};

function downloadFile(uri: string, fileName = "querent"): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** Replacements for the capabilities that the browser preview lacks. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    camera: browserCamera,
    locale: {
      ...deviceLocale,
      setLayoutDirection(direction) {
        document.documentElement.dir = direction;
      },
    },
    network: browserNetwork,
    photoLibrary: {
      async saveImage(uri) {
        downloadFile(uri);
        return "saved";
      },
    },
    recorder: createRecorder(browserMicrophone),
    photos: { ...devicePhotos, openFile: async (uri) => (await fetch(uri)).blob() },
    secureStorage: deviceStorage,
    videos: browserVideos,
    sharing: {
      async shareText(text) {
        await deviceClipboard.copyText(text);
        showToast({ message: "The preview has no share sheet, so this was copied." });
      },
      async shareFile(uri) {
        downloadFile(uri);
      },
      async shareTextFile(text, fileName, mimeType) {
        downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
      },
    },
  };
}
