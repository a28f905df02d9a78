import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const BACKGROUND_CLASSES = {
  primary: "bg-primary-tint",
  secondary: "bg-secondary-tint",
  success: "bg-success/10",
  warning: "bg-warning-tint",
  foreground: "bg-background",
};

interface BadgeProps {
  label: string;
  color?: keyof typeof BACKGROUND_CLASSES;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, color = "primary", icon, className }: BadgeProps): ReactElement {
  return (
    <View
      className={twMerge(
        "max-w-full flex-row items-center gap-1 self-start rounded-2xl px-2.5 py-1",
        BACKGROUND_CLASSES[color],
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
