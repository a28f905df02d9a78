import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** The buttons below a scrolling screen. They stack when they do not fit, so give each `grow`. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 border-t border-border px-5 py-2.5">{children}</View>
  );
}
