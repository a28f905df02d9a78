import { useEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/constants/theme";

interface SlideInProps {
  children: ReactNode;
  /** How far below its final position the content starts, in points. */
  distance?: number;
  style?: StyleProp<ViewStyle>;
}

/** Slides its children up when it mounts. Reanimated skips the motion when it is reduced. */
export function SlideIn({ children, distance = 16, style }: SlideInProps): ReactElement {
  const offset = useSharedValue(distance);
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
