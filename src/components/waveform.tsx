import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { LEVEL_INTERVAL_MS } from "@/platform/recorder";

const LEVEL_COUNT = 18;
const BAR_WIDTH = 3;
const MIN_BAR_HEIGHT = 4;
const SILENT_LEVELS: number[] = Array.from({ length: LEVEL_COUNT }, () => 0);
const BAR_OFFSETS = Array.from(
  { length: 2 * LEVEL_COUNT - 1 },
  (_, index) => index - LEVEL_COUNT + 1,
);

export interface LevelHistory {
  /** The latest levels from 0 to 1, newest first. */
  levels: SharedValue<number[]>;
  addLevel: (level: number) => void;
  clearLevels: () => void;
}

/** Keeps the levels for a `Waveform` outside React state, so that adding one renders nothing. */
export function useLevelHistory(): LevelHistory {
  const levels = useSharedValue(SILENT_LEVELS);
  return {
    levels,
    addLevel: (level) => levels.set([level, ...levels.get().slice(0, -1)]),
    clearLevels: () => levels.set(SILENT_LEVELS),
  };
}

interface BarProps {
  levels: SharedValue<number[]>;
  /** The bar's signed distance from the centre, in bars. */
  offset: number;
  maxHeight: number;
  color: string;
}

function Bar({ levels, offset, maxHeight, color }: BarProps): ReactElement {
  const age = Math.abs(offset);
  const taper = Math.cos(((age / LEVEL_COUNT) * Math.PI) / 2);
  // Neighbouring bars differ, so that a steady tone does not draw a solid shape.
  const variation = 0.78 + 0.22 * Math.cos(offset * 2.4);
  const range = (maxHeight - MIN_BAR_HEIGHT) * taper * variation;
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(MIN_BAR_HEIGHT + range * (levels.get()[age] ?? 0), {
      duration: LEVEL_INTERVAL_MS,
    }),
  }));
  return (
    <Animated.View
      style={[{ width: BAR_WIDTH, borderRadius: BAR_WIDTH, backgroundColor: color }, animatedStyle]}
    />
  );
}

interface WaveformProps {
  levels: SharedValue<number[]>;
  height?: number;
  color?: ColorName;
}

/** Decorative bars in which each new level starts at the centre and travels outwards. */
export function Waveform({ levels, height = 56, color = "primary" }: WaveformProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-1" style={{ height }}>
      {BAR_OFFSETS.map((offset) => (
        <Bar
          key={offset}
          levels={levels}
          offset={offset}
          maxHeight={height}
          color={colors[color]}
        />
      ))}
    </View>
  );
}
