import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { MOTION_DURATION_MS } from "@/constants/theme";

/** Larger than any card, so that an expanded one takes the height of its content. */
const UNBOUNDED_HEIGHT = 10_000;

interface CollapsibleProps {
  isCollapsed: boolean;
  children: ReactNode;
}

/** Shrinks and fades its children, and unmounts them once they are invisible. */
export function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactElement | null {
  const [hasCollapsed, setHasCollapsed] = useState(isCollapsed);
  const contentHeight = useSharedValue(0);
  const expansion = useSharedValue(isCollapsed ? 0 : 1);

  useEffect(() => {
    expansion.set(withTiming(isCollapsed ? 0 : 1, { duration: MOTION_DURATION_MS }));
    if (isCollapsed === hasCollapsed) return;
    const timer = setTimeout(() => setHasCollapsed(isCollapsed), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCollapsed, hasCollapsed, expansion]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: expansion.get(),
    maxHeight: expansion.get() < 1 ? expansion.get() * contentHeight.get() : UNBOUNDED_HEIGHT,
  }));

  if (isCollapsed && hasCollapsed) return null;
  return (
    <Animated.View style={[{ overflow: "hidden" }, animatedStyle]}>
      <View onLayout={(event) => contentHeight.set(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </Animated.View>
  );
}
