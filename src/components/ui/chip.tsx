import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  outline: { className: "border-border bg-surface", color: "foreground", iconColor: "primary" },
  ai: { className: "bg-secondary-tint", color: "secondary", iconColor: "secondary" },
  destructive: { className: "border-border bg-surface", color: "error", iconColor: "error" },
  scrim: { className: "bg-background/[0.72]", color: "foreground", iconColor: "foreground" },
  filled: { className: "bg-primary", color: "on-primary", iconColor: "on-primary" },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Drawn before the label, such as a `SiteIcon`. */
  leading?: ReactNode;
  /** Makes the chip a checkbox, which is filled while selected. */
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point touch target, so wrapped rows need no vertical gap. */
export function Chip({
  label,
  onPress,
  variant = "outline",
  icon,
  trailingIcon,
  leading,
  selected,
  disabled = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { className, color, iconColor } = VARIANTS[selected ? "filled" : variant];
  return (
    <Pressable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge("max-w-full shrink py-1 active:opacity-70", disabled && "opacity-40")}
    >
      <View
        className={twMerge(
          "min-h-9 flex-row items-center gap-1.5 rounded-3xl border border-transparent px-3.5 py-1",
          className,
        )}
      >
        {leading}
        {icon && <Icon name={icon} size={17} color={iconColor} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Pressable>
  );
}
