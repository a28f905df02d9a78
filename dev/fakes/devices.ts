import type { Network } from "@/platform/network";
import type { PermissionName, Permissions, PermissionStatus } from "@/platform/permissions";

import type { FakeControls } from "./controls";

export function createFakeNetwork(controls: FakeControls): Network {
  return {
    subscribe(listener) {
      listener(!controls.getState().isOffline);
      return controls.subscribe((settings, previous) => {
        if (settings.isOffline !== previous.isOffline) listener(!settings.isOffline);
      });
    },
  };
}

/** Denies what `controls` deny. Otherwise `device` decides, and without one, access is granted. */
export function createFakePermissions(controls: FakeControls, device?: Permissions): Permissions {
  async function resolveStatus(
    name: PermissionName,
    method: keyof Permissions,
  ): Promise<PermissionStatus> {
    const { isCameraDenied, isMicrophoneDenied } = controls.getState();
    if (name === "camera" ? isCameraDenied : isMicrophoneDenied) return "denied";
    return device ? device[method](name) : "granted";
  }
  return {
    getStatus: (name) => resolveStatus(name, "getStatus"),
    request: (name) => resolveStatus(name, "request"),
  };
}
