import { createContext, use } from "react";

import type { SearchApi } from "@/api/search-api";

import type { AuthBrowser } from "./auth-browser";
import type { Camera } from "./camera";
import type { Clipboard } from "./clipboard";
import type { Haptics } from "./haptics";
import type { IncomingLinks } from "./incoming-links";
import type { Links } from "./links";
import type { LiveAudio } from "./live-audio";
import type { Locale } from "./locale";
import type { Network } from "./network";
import type { Permissions } from "./permissions";
import type { PhotoLibrary } from "./photo-library";
import type { Photos } from "./photos";
import type { Recorder } from "./recorder";
import type { Sharing } from "./sharing";
import type { Speech } from "./speech";
import type { KeyValueStorage } from "./storage";
import type { Videos } from "./videos";
import type { Widgets } from "./widgets";

/** Everything outside JavaScript that the app uses. An entry point hands it to `App`. */
export interface Services {
  api: SearchApi;
  /** The address to which image paths in API responses are relative. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  camera: Camera;
  clipboard: Clipboard;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  links: Links;
  liveAudio: LiveAudio;
  locale: Locale;
  network: Network;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  photos: Photos;
  recorder: Recorder;
  secureStorage: KeyValueStorage;
  sharing: Sharing;
  speech: Speech;
  storage: KeyValueStorage;
  videos: Videos;
  widgets: Widgets;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside <App>");
  return services;
}
