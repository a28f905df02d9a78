import type { RefreshControlProps } from "react-native";

import { useColors } from "./use-colors";

/** The colour props of a `RefreshControl`, for both platforms. */
export function useRefreshColors(): Partial<RefreshControlProps> {
  const { primary, surface } = useColors();
  return { tintColor: primary, colors: [primary], progressBackgroundColor: surface };
}
