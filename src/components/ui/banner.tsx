import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useIsTextLarge } from "@/hooks/use-font-scale";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

/** A short warning, such as the offline notice. */
export function Banner({ icon, message, action, className }: BannerProps): ReactElement {
  const isStacked = useIsTextLarge();
  return (
    <View
      role="status"
      className={twMerge(
        "rounded-lg bg-warning-tint",
        !isStacked && "flex-row items-center",
        className,
      )}
    >
      <View className="shrink grow flex-row items-center gap-2 px-3 py-2.5">
        <Icon name={icon} size={18} color="warning" />
        <Text variant="label" color="warning" className="shrink">
          {message}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 items-end justify-center px-3 active:opacity-70"
        >
          <Text variant="label" color="warning" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
