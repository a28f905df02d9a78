import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon } from "@/components/ui/icon";
import { getInitial } from "@/components/ui/monogram";
import { Text } from "@/components/ui/text";
import { useUser } from "@/stores/session";

export function Avatar({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const user = useUser();
  return (
    <View
      aria-hidden
      className={twMerge(
        "items-center justify-center rounded-full",
        isLarge ? "h-14 w-14" : "h-10 w-10",
        user ? "bg-primary" : "bg-primary-tint",
      )}
    >
      {user ? (
        <Text variant={isLarge ? "section" : "button"} color="on-primary" allowFontScaling={false}>
          {getInitial(user.displayName)}
        </Text>
      ) : (
        <Icon name="person" size={isLarge ? 32 : 24} color="primary" />
      )}
    </View>
  );
}
