import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput as NativeTextInput, View, type TextInputProps } from "react-native";
import { twMerge } from "tailwind-merge";

import { useColors, useColorSchemeName } from "@/hooks/use-colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface InputProps extends TextInputProps {
  /** The accessibility label, and the default placeholder. */
  label: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame, for the search box and the message input. */
export function TextInput({ label, className, ...props }: InputProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  const scheme = useColorSchemeName();
  // Unlike a `Text`, an input does not follow the layout direction.
  const alignmentClass = i18n.dir() === "rtl" && "text-right";
  return (
    <NativeTextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      className={twMerge(
        "min-w-0 py-2.5 text-[16px] text-foreground outline-none",
        alignmentClass,
        className,
      )}
      {...props}
    />
  );
}

interface TextFieldProps extends InputProps {
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
}

/** A framed input. `className` applies to the frame. */
export function TextField({
  icon,
  trailing,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  return (
    <View className="gap-1">
      <View
        className={twMerge(
          "min-h-12 flex-row items-center gap-2 rounded-lg border bg-surface px-3",
          error ? "border-error" : "border-border",
          className,
        )}
      >
        {icon && <Icon name={icon} />}
        <TextInput className="flex-1" {...props} />
        {trailing}
      </View>
      {error !== undefined && (
        <Text role="alert" variant="meta" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}
