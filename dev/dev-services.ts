import { Linking, NativeModules, Platform } from "react-native";

import { createHttpApi } from "@/api/search-api";
import { createDeviceServices } from "@/platform/device-services";
import { deviceLinks, type Links } from "@/platform/links";
import { createRecorder } from "@/platform/recorder";
import type { Services } from "@/platform/services";
import { getSessionToken } from "@/stores/session";

import { createBrowserStandIns } from "./browser-stand-ins";
import { registerDevWidgets } from "./dev-widgets";
import { fakeAuthBrowser } from "./fakes/account-api";
import { createFakeApi } from "./fakes/api";
import { createFakeCamera } from "./fakes/camera";
import type { FakeControls } from "./fakes/controls";
import { createFakeNetwork, createFakePermissions } from "./fakes/devices";
import { createFakeMicrophone } from "./fakes/microphone";
import { createFakeStorages, type StoreStates } from "./fakes/storage";
import { createFakeLiveAudio, createFakeSpeech } from "./fakes/voice";
import { createDevLiveAudio } from "./live-audio";

const isBrowser = Platform.OS === "web";
// A development build has no `hostUri` in its configuration, but knows where its bundle came from.
const metroOrigin = isBrowser
  ? window.location.origin
  : new URL(NativeModules.SourceCode.getConstants().scriptURL).origin;

/** Opens the fixture sites, whose hosts do not resolve, through Metro; in a browser, in a new tab. */
const fixtureLinks: Links = {
  ...deviceLinks,
  openUrl: (url) =>
    Linking.openURL(url.replace(/^https?:\/\/([^/]+\.example)(?=\/|$)/, `${metroOrigin}/sites/$1`)),
};

/** The device's services with the dev server, which Metro forwards to. */
export function createDevServices(): Services {
  const apiUrl = `${metroOrigin}/api`;
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    apiUrl,
    api: createHttpApi(apiUrl, getSessionToken),
    links: fixtureLinks,
    liveAudio: createDevLiveAudio(),
    widgets: registerDevWidgets(deviceServices),
    ...(isBrowser && createBrowserStandIns()),
  };
}

/** The device's services with the fake API. The stores start anew at each launch, as it does. */
export function createFakeApiServices(controls: FakeControls, stores?: StoreStates): Services {
  const services = createDevServices();
  return {
    ...services,
    ...createFakeStorages(controls, stores),
    authBrowser: fakeAuthBrowser,
    apiUrl: "",
    api: createFakeApi(controls),
    camera: createFakeCamera(controls, services.camera),
    liveAudio: createFakeLiveAudio(controls),
    network: createFakeNetwork(controls),
    permissions: createFakePermissions(controls, services.permissions),
    recorder: createRecorder(createFakeMicrophone(controls)),
    speech: createFakeSpeech(controls, services.speech),
  };
}
