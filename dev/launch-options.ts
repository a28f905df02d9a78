import type { InitialState } from "@react-navigation/native";
import { Platform } from "react-native";

import type { RouteName, RouteParams } from "@/navigation/routes";

import type { FakeSettings } from "./fakes/controls";
import type { StoreStates } from "./fakes/storage";

export type InitialRoute = {
  [Name in RouteName]: { name: Name; params?: RouteParams<Name> };
}[RouteName];

/** The starting point of a test or a screenshot on the fake API. */
export interface LaunchOptions {
  route?: InitialRoute;
  settings?: Partial<FakeSettings>;
  stores?: StoreStates;
}

declare global {
  /** Set by the screenshot harness before the page loads. */
  var launchOptions: LaunchOptions | undefined;
}

export function readLaunchOptions(): LaunchOptions | undefined {
  return Platform.OS === "web" ? globalThis.launchOptions : undefined;
}

/** Returns the navigation state in which `route` is open and Back leads to Home. */
export function createInitialState(route: InitialRoute | undefined): InitialState | undefined {
  if (!route || route.name === "Home") return undefined;
  if (route.name === "AiMode" || route.name === "Lens") {
    return { routes: [{ name: "Tabs", state: { routes: [route] } }] };
  }
  if (route.name === "Results") {
    const homeTab = { name: "HomeTab", state: { routes: [{ name: "Home" }, route] } };
    return { routes: [{ name: "Tabs", state: { routes: [homeTab] } }] };
  }
  return { routes: [{ name: "Tabs" }, route] };
}
