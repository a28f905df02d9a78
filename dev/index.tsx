import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ReactElement } from "react";

import { App } from "@/app";

import { DevPanel } from "./dev-panel";
import { createDevServices, createFakeApiServices } from "./dev-services";
import { exposeDisplayVariants } from "./display-variant";
import { createFakeControls } from "./fakes/controls";
import { createInitialState, readLaunchOptions } from "./launch-options";

const launchOptions = readLaunchOptions();
const usesFakeApi = process.env.EXPO_PUBLIC_FAKE_API === "1" || launchOptions !== undefined;
const controls = createFakeControls(launchOptions?.settings);
const services = usesFakeApi
  ? createFakeApiServices(controls, launchOptions?.stores)
  : createDevServices();
if (launchOptions) exposeDisplayVariants();

function DevApp(): ReactElement {
  return (
    <App services={services} initialNavigationState={createInitialState(launchOptions?.route)}>
      {usesFakeApi && !launchOptions && <DevPanel controls={controls} />}
    </App>
  );
}

// In the browser, the sign-in popup returns to this bundle and only hands over its URL.
if (maybeCompleteAuthSession().type !== "success") registerRootComponent(DevApp);
