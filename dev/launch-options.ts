import type { InitialState } from "@react-navigation/native";
import { Platform } from "react-native";

import { createRouteState, type Destination } from "@/navigation/route-state";

import type { FakeSettings } from "./fakes/controls";
import type { StoreStates } from "./fakes/storage";

export type InitialRoute = Destination;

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

export function createInitialState(route: InitialRoute | undefined): InitialState | undefined {
  return route && createRouteState(route);
}
