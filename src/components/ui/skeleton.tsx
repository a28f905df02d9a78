import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { twMerge } from "tailwind-merge";

const PULSE_DURATION_MS = 800;

/** One block of a `SkeletonGroup`. `className` gives its size. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={twMerge("rounded-lg bg-muted/15", className)} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  className?: string;
}

/** Pulses its blocks, and is announced as "Loading". */
export function SkeletonGroup({ children, className }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t("loading")} className={className}>
        {children}
      </View>
    </Animated.View>
  );
}
