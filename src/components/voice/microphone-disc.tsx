import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { useColors } from "@/hooks/use-colors";
import { LEVEL_INTERVAL_MS } from "@/platform/recorder";

import { Icon } from "../ui/icon";

const HALO_SIZE = 112;
const MAX_HALO_GROWTH = 0.28;

interface MicrophoneDiscProps {
  levels: SharedValue<number[]>;
  /** The accessibility label. */
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

/** The round button whose halo follows the voice. */
export function MicrophoneDisc({
  levels,
  label,
  isBusy,
  onPress,
}: MicrophoneDiscProps): ReactElement {
  const colors = useColors();
  const growth = useReducedMotion() ? 0 : MAX_HALO_GROWTH;
  const haloStyle = useAnimatedStyle(() => {
    const scale = 1 + growth * (levels.get()[0] ?? 0);
    return { transform: [{ scale: withTiming(scale, { duration: LEVEL_INTERVAL_MS }) }] };
  });
  return (
    <View className="h-36 w-36 items-center justify-center">
      <Animated.View
        style={[
          {
            position: "absolute",
            width: HALO_SIZE,
            height: HALO_SIZE,
            borderRadius: HALO_SIZE / 2,
            backgroundColor: colors["primary-tint"],
          },
          haloStyle,
        ]}
      />
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onPress()}
        className="h-20 w-20 items-center justify-center rounded-full bg-primary active:opacity-70"
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size="large" color={colors["on-primary"]} />
        ) : (
          <Icon name="mic" size={40} color="on-primary" />
        )}
      </Pressable>
    </View>
  );
}
