import { deviceAuthBrowser } from "./auth-browser";
import { deviceCamera } from "./camera";
import { deviceClipboard } from "./clipboard";
import { deviceHaptics } from "./haptics";
import { deviceIncomingLinks } from "./incoming-links";
import { deviceLinks } from "./links";
import { deviceLocale } from "./locale";
import { deviceMicrophone, prepareAudioSession } from "./microphone";
import { createDeviceNetwork } from "./network";
import { devicePermissions } from "./permissions";
import { devicePhotoLibrary } from "./photo-library";
import { devicePhotos } from "./photos";
import { createRecorder } from "./recorder";
import type { Services } from "./services";
import { deviceSharing } from "./sharing";
import { deviceSpeech } from "./speech";
import { deviceSecureStorage, deviceStorage } from "./storage";
import { deviceVideos } from "./videos";

/**
 * The services that both entry points share. One whose library throws on import without its
 * native module is omitted here and added by each entry point.
 */
export type DeviceServices = Omit<Services, "api" | "apiUrl" | "liveAudio" | "widgets">;

export function createDeviceServices(): DeviceServices {
  prepareAudioSession();
  return {
    authBrowser: deviceAuthBrowser,
    camera: deviceCamera,
    clipboard: deviceClipboard,
    haptics: deviceHaptics,
    incomingLinks: deviceIncomingLinks,
    links: deviceLinks,
    locale: deviceLocale,
    network: createDeviceNetwork(),
    permissions: devicePermissions,
    photoLibrary: devicePhotoLibrary,
    photos: devicePhotos,
    recorder: createRecorder(deviceMicrophone),
    secureStorage: deviceSecureStorage,
    sharing: deviceSharing,
    speech: deviceSpeech,
    storage: deviceStorage,
    videos: deviceVideos,
  };
}
