import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors } from "@/hooks/use-colors";
import { useIsTextLarge } from "@/hooks/use-font-scale";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  tonal: { className: "bg-primary-tint", color: "primary" },
  outline: { className: "border border-border", color: "foreground" },
  text: { className: "px-3", color: "primary" },
  destructive: { className: "bg-error", color: "on-primary" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
  loading = false,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={twMerge(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-[32px] px-5 py-2 active:opacity-70",
        variantClassName,
        disabled && "opacity-40",
        className,
      )}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !loading && !isTextLarge && <Icon name={icon} size={18} color={color} />}
      <Text variant="button" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
