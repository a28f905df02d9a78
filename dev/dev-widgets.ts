import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import type { DeviceServices } from "@/platform/device-services";
import type { Widgets } from "@/platform/widgets";

/** Returns the real widgets in a development build. Expo Go and the browser have none. */
export function registerDevWidgets(deviceServices: DeviceServices): Widgets {
  if (Platform.OS === "web" || isRunningInExpoGo()) return { update: async () => {} };
  // The import throws without the native module, and Android's task must register synchronously.
  const { registerDeviceWidgets } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require("@/widgets/device-widgets") as typeof import("@/widgets/device-widgets");
  return registerDeviceWidgets(deviceServices);
}
