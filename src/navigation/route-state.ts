import type { PartialState, NavigationState } from "@react-navigation/native";

import type { RouteName, RouteParams } from "./routes";

/** A screen with its params. */
export type Destination = {
  [Name in RouteName]: { name: Name; params?: RouteParams<Name> };
}[RouteName];

/** Returns the navigation state in which `destination` is open and Back leads to Home. */
export function createRouteState(destination: Destination): PartialState<NavigationState> {
  switch (destination.name) {
    case "Home":
      return { routes: [{ name: "Tabs" }] };
    case "AiMode":
    case "Lens":
      return { routes: [{ name: "Tabs", state: { routes: [destination] } }] };
    case "Results": {
      const homeTab = { name: "HomeTab", state: { routes: [{ name: "Home" }, destination] } };
      return { routes: [{ name: "Tabs", state: { routes: [homeTab] } }] };
    }
    default:
      return { routes: [{ name: "Tabs" }, destination] };
  }
}
