import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { twMerge } from "tailwind-merge";

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={twMerge(
        "overflow-hidden rounded-xl border border-border bg-surface p-4",
        className,
      )}
      {...props}
    />
  );
}
