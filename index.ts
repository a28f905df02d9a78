import { registerRootComponent } from "expo";
import { createElement, type ReactElement } from "react";

import { createHttpApi } from "@/api/search-api";
import { App } from "@/app";
import { parseApiUrl } from "@/lib/api-url";
import { createDeviceServices } from "@/platform/device-services";
import { deviceLiveAudio } from "@/platform/live-audio";
import type { Services } from "@/platform/services";
import { getSessionToken } from "@/stores/session";
import { registerDeviceWidgets } from "@/widgets/device-widgets";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const deviceServices = createDeviceServices();

const services: Services = {
  ...deviceServices,
  apiUrl,
  api: createHttpApi(apiUrl, getSessionToken),
  liveAudio: deviceLiveAudio,
  widgets: registerDeviceWidgets(deviceServices),
};

registerRootComponent((): ReactElement => createElement(App, { services }));
