import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  icon: IconName;
  message: string;
  className?: string;
}

/** A one-line warning, such as the offline notice. */
export function Banner({ icon, message, className }: BannerProps): ReactElement {
  return (
    <View
      role="status"
      className={twMerge(
        "flex-row items-center gap-2 rounded-lg bg-warning-tint px-3 py-2.5",
        className,
      )}
    >
      <Icon name={icon} size={18} color="warning" />
      <Text variant="label" color="warning" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
