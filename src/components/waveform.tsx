import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { LEVEL_INTERVAL_MS } from "@/platform/recorder";

const LEVEL_COUNT = 18;
const BAR_COUNT = 2 * LEVEL_COUNT - 1;
const BAR_WIDTH = 3;
const BAR_SPACING = 7;
const SILENT_LEVELS: number[] = Array.from({ length: LEVEL_COUNT }, () => 0);

const AnimatedPath = Animated.createAnimatedComponent(Path);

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

/** Returns an SVG path with one vertical line per bar, whose round caps add `BAR_WIDTH`. */
function drawBars(levels: number[], height: number): string {
  "worklet";
  let path = "";
  for (let index = 0; index < BAR_COUNT; index++) {
    const offset = index - (LEVEL_COUNT - 1);
    const age = Math.abs(offset);
    const taper = Math.cos(((age / LEVEL_COUNT) * Math.PI) / 2);
    // Neighbouring bars differ, so that a steady tone does not draw a solid shape.
    const variation = 0.78 + 0.22 * Math.cos(offset * 2.4);
    const length = 1 + (height - BAR_WIDTH - 1) * taper * variation * (levels[age] ?? 0);
    path += `M${(index + 0.5) * BAR_SPACING} ${(height - length) / 2}v${length}`;
  }
  return path;
}

interface WaveformProps {
  levels: SharedValue<number[]>;
  height?: number;
  color?: ColorName;
}

/** Decorative bars in which each new level starts at the centre and travels outwards. */
export function Waveform({ levels, height = 56, color = "primary" }: WaveformProps): ReactElement {
  const colors = useColors();
  const shownLevels = useDerivedValue(() =>
    withTiming(levels.get(), { duration: LEVEL_INTERVAL_MS }),
  );
  const pathProps = useAnimatedProps(() => ({ d: drawBars(shownLevels.get(), height) }));
  return (
    <View aria-hidden>
      <Svg width={BAR_COUNT * BAR_SPACING} height={height}>
        <AnimatedPath
          stroke={colors[color]}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
          animatedProps={pathProps}
        />
      </Svg>
    </View>
  );
}
