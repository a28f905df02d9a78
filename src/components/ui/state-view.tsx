import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useIsTextLarge } from "@/hooks/use-font-scale";

import { Button, type ButtonProps } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Renders without its own scroll view, for use inside a list or a sheet. */
  inline?: boolean;
  children?: ReactNode;
}

/** An empty, error or permission state: what happened, and the next action. */
export function StateView({
  icon,
  title,
  message,
  action,
  secondaryAction,
  inline = false,
  children,
}: StateViewProps): ReactElement {
  // Large text needs the height, to keep the action in view.
  const hasIcon = !useIsTextLarge();
  const content = (
    <View className="w-full max-w-sm gap-3 self-center py-6">
      {hasIcon && (
        <View className="mb-2 h-24 w-24 items-center justify-center self-center rounded-full bg-primary-tint">
          <Icon name={icon} size={48} color="primary" />
        </View>
      )}
      <Text role="heading" variant="section" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="mb-2 text-center">
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="outline" {...secondaryAction} />}
      {children}
    </View>
  );
  if (inline) return content;
  return <ScrollView contentContainerClassName="grow justify-center px-8">{content}</ScrollView>;
}
