import type { ReactElement } from "react";
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useFontScale } from "@/hooks/use-font-scale";

const VARIANT_CLASSES = {
  pageTitle: "text-4xl font-bold tracking-tight",
  headline: "text-3xl font-bold",
  section: "text-2xl font-bold",
  cardTitle: "text-xl font-semibold",
  answer: "text-lg",
  body: "text-base",
  button: "text-base font-semibold",
  label: "text-sm font-semibold",
  meta: "text-sm",
  caption: "text-xs",
  overline: "text-xs font-bold uppercase tracking-wide",
};

const COLOR_CLASSES = {
  foreground: "text-foreground",
  background: "text-background",
  muted: "text-muted",
  primary: "text-primary",
  "on-primary": "text-on-primary",
  secondary: "text-secondary",
  success: "text-success",
  warning: "text-warning",
  error: "text-error",
};

/** iOS aligns text by the system language, and mirrors only an explicit alignment for Arabic. */
const ALIGNMENT_CLASS = Platform.OS === "ios" && "text-left";

type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

/** `numberOfLines` grows with the font scale, so that large text is truncated no earlier. */
export function Text({
  variant = "body",
  color = "foreground",
  numberOfLines,
  className,
  ...props
}: TextProps): ReactElement {
  const maxFontScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  const lineScale = Math.max(1, Math.min(useFontScale(), maxFontScale ?? Infinity));
  return (
    <NativeText
      numberOfLines={numberOfLines && Math.round(numberOfLines * lineScale)}
      className={twMerge(
        ALIGNMENT_CLASS,
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}

/** A run inside a `Text`, from which it inherits size and colour. */
export function Span(props: NativeTextProps): ReactElement {
  return <NativeText {...props} />;
}
