import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { App } from "@/app";

import { DevPanel } from "./dev-panel";
import { createDevServices, createFakeApiServices } from "./dev-services";
import { createFakeControls } from "./fakes/controls";
import { createInitialState, readLaunchOptions } from "./launch-options";

const launchOptions = readLaunchOptions();
const usesFakeApi = process.env.EXPO_PUBLIC_FAKE_API === "1" || launchOptions !== undefined;
const controls = createFakeControls(launchOptions?.settings);
const services = usesFakeApi
  ? createFakeApiServices(controls, launchOptions?.stores)
  : createDevServices();

function DevApp(): ReactElement {
  return (
    <App services={services} initialNavigationState={createInitialState(launchOptions?.route)}>
      {usesFakeApi && !launchOptions && <DevPanel controls={controls} />}
    </App>
  );
}

registerRootComponent(DevApp);
