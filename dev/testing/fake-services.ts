import { createRecorder } from "@/platform/recorder";
import type { Services } from "@/platform/services";

import { fakeAuthBrowser } from "../fakes/account-api";
import { createFakeApi } from "../fakes/api";
import { createFakeCamera, createFakePhotos, createFakeVideos } from "../fakes/camera";
import type { FakeControls } from "../fakes/controls";
import { createFakeNetwork, createFakePermissions } from "../fakes/devices";
import { createFakeIncomingLinks } from "../fakes/incoming-links";
import { createFakeMicrophone } from "../fakes/microphone";
import { createFakeStorages, type StoreStates } from "../fakes/storage";
import { createFakeLiveAudio } from "../fakes/voice";

function createAsyncStub(): jest.Mock<Promise<void>> {
  return jest.fn(async () => {});
}

/** Every service as a fake. Those without state are Jest stubs, on which a test can assert. */
export function createFakeServices(controls: FakeControls, stores?: StoreStates): Services {
  return {
    ...createFakeStorages(controls, stores),
    api: createFakeApi(controls),
    apiUrl: "",
    authBrowser: fakeAuthBrowser,
    camera: createFakeCamera(controls),
    clipboard: { copyText: createAsyncStub() },
    haptics: { playImpact: jest.fn(), playSelection: jest.fn() },
    incomingLinks: createFakeIncomingLinks(),
    links: { openUrl: createAsyncStub(), openSettings: createAsyncStub() },
    liveAudio: createFakeLiveAudio(controls),
    locale: {
      getLanguage: () => "en",
      getRegion: () => "US",
      uses24HourClock: () => true,
      setLayoutDirection: jest.fn(),
    },
    network: createFakeNetwork(controls),
    permissions: createFakePermissions(controls),
    photoLibrary: { saveImage: jest.fn(async () => "saved" as const) },
    photos: createFakePhotos(),
    videos: createFakeVideos(),
    widgets: { update: createAsyncStub() },
    recorder: createRecorder(createFakeMicrophone(controls)),
    speech: { speakText: createAsyncStub(), stopSpeaking: jest.fn() },
    sharing: {
      shareText: createAsyncStub(),
      shareFile: createAsyncStub(),
      shareTextFile: createAsyncStub(),
    },
  };
}
