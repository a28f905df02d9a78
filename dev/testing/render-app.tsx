import { act, fireEvent, render, screen } from "@testing-library/react-native";

import type { SearchApi } from "@/api/search-api";
import { App } from "@/app";
import type { Services } from "@/platform/services";
import { hideToast } from "@/stores/toast";

import { createFakeControls, type FakeSettings } from "../fakes/controls";
import { createInitialState, type InitialRoute, type LaunchOptions } from "../launch-options";
import { createFakeServices } from "./fake-services";

interface RenderOptions extends LaunchOptions {
  /** Replaces methods of the fake API. */
  api?: Partial<SearchApi>;
  /** Replaces whole fake services. */
  services?: Partial<Services>;
}

interface RenderedApp {
  /** Each method of `services.api` is a Jest spy. */
  services: Services;
  changeSettings: (settings: Partial<FakeSettings>) => Promise<void>;
  /** Launches the app again with the same storage and the same fake server. */
  restart: (route?: InitialRoute) => Promise<void>;
}

/**
 * Launches the whole app on fakes, through the same props as the dev entry point. Timers are fake:
 * `findBy` queries and `waitFor` advance them.
 */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: Date.now() });
  const controls = createFakeControls(options.settings);
  const services = { ...createFakeServices(controls, options.stores), ...options.services };
  Object.assign(services.api, options.api);
  for (const name of Object.keys(services.api)) jest.spyOn(services.api, name as keyof SearchApi);

  async function launchApp(route?: InitialRoute): Promise<void> {
    hideToast();
    render(<App services={services} initialNavigationState={createInitialState(route)} />);
    await act(async () => {});
  }

  await launchApp(options.route);
  return {
    services,
    changeSettings: (settings) => act(async () => controls.setState(settings)),
    async restart(route) {
      screen.unmount();
      await launchApp(route);
    },
  };
}

/** Waits for the button with the accessible name `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

/** Opens the search box from Home and types `text`. */
export async function typeQuery(text: string): Promise<void> {
  await pressButton("Ask anything");
  fireEvent.changeText(screen.getByPlaceholderText("Ask anything"), text);
}

export async function submitQuery(text: string): Promise<void> {
  await typeQuery(text);
  await pressButton("Search");
}
