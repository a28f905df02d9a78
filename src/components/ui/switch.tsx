import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { twMerge } from "tailwind-merge";

import { MOTION_DURATION_MS } from "@/constants/theme";

const THUMB_TRAVEL = 20;

interface SwitchProps {
  /** The accessibility label. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled = false }: SwitchProps): ReactElement {
  const { i18n } = useTranslation();
  const travel = i18n.dir() === "rtl" ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={twMerge("p-2 active:opacity-70", disabled && "opacity-40")}
    >
      <View
        className={twMerge(
          "w-[50px] flex-row rounded-full p-[3px]",
          value ? "bg-primary" : "bg-muted/70",
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
