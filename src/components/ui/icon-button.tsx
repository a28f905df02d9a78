import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ColorName } from "@/constants/theme";

import { Icon, type IconName } from "./icon";

const VARIANTS = {
  plain: { className: "active:bg-muted/15", color: "muted" },
  filled: { className: "bg-primary", color: "on-primary" },
  surface: { className: "bg-surface", color: "foreground" },
  /** For controls over a camera preview. */
  scrim: { className: "bg-background/[0.72]", color: "foreground" },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  iconSize?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = VARIANTS[variant].color,
  iconSize,
  disabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={twMerge(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-70",
        VARIANTS[variant].className,
        disabled && "opacity-40",
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
