import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useWindowClass } from "@/hooks/use-window-class";

// The ring is drawn in a 100 by 100 view box.
const RING = { cx: 50, cy: 50, r: 37.5, strokeWidth: 2.5, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SPINNER_FRACTION = 0.25;
const MAX_HALO_GROWTH = 0.1;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  /** The part of the ring that will be filled one second from now, or "spinning". */
  progress: number | "spinning";
}

function Ring({ progress }: RingProps): ReactElement {
  const colors = useColors();
  const fraction = useSharedValue(0);
  const turns = useSharedValue(0);

  useEffect(() => {
    // With reduced motion the ring advances in steps, and the spinner stands still.
    const timing = { duration: 1000, easing: Easing.linear, reduceMotion: ReduceMotion.System };
    if (progress === "spinning") {
      fraction.set(withTiming(SPINNER_FRACTION, { duration: MOTION_DURATION_MS }));
      turns.set(withRepeat(withTiming(1, timing), -1));
    } else {
      fraction.set(progress === 0 ? 0 : withTiming(progress, timing));
      turns.set(0);
    }
  }, [fraction, progress, turns]);

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * turns.get() - 90}deg` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle {...RING} stroke={colors.primary} strokeOpacity={0.18} />
        <AnimatedCircle
          {...RING}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
      </Svg>
    </Animated.View>
  );
}

interface RecordDiscProps extends RingProps {
  /** The halo scales with the newest level. */
  levels?: SharedValue<number[]>;
}

/** The music note inside its countdown ring. */
export function RecordDisc({ progress, levels }: RecordDiscProps): ReactElement {
  const colors = useColors();
  const size = useWindowClass().isShort ? 168 : 240;
  const growth = useReducedMotion() ? 0 : MAX_HALO_GROWTH;
  const haloScale = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(1 + growth * (levels?.get()[0] ?? 0), { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const haloShape = { borderRadius: size, backgroundColor: colors["primary-tint"] };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, haloShape, haloScale]} />
      <Ring progress={progress} />
      <View className="h-[58%] w-[58%] items-center justify-center rounded-full bg-primary">
        <Icon name="music-note" size={size / 4} color="on-primary" />
      </View>
    </View>
  );
}
