import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { Region } from "@/platform/photos";

import { dragRegion, type DragTarget } from "./crop-region";

const HANDLE_SIZE = 44;
/** The change of each edge for one step of a screen reader's adjustment. */
const ADJUSTMENT_FRACTION = 0.05;
const SCRIM_WIDTH = 2000;

const CORNERS = [
  { x: "min", y: "min" },
  { x: "max", y: "min" },
  { x: "min", y: "max" },
  { x: "max", y: "max" },
] as const;

interface CropFrameProps {
  region: SharedValue<Region>;
  /** The size at which the photo is drawn. */
  width: number;
  height: number;
}

/** A movable rectangle with a handle at each corner, over a photo. */
export function CropFrame({ region, width, height }: CropFrameProps): ReactElement {
  const { t } = useTranslation("lens");
  const frameStyle = useAnimatedStyle(() => {
    const current = region.get();
    return {
      left: current.x * width,
      top: current.y * height,
      width: current.width * width,
      height: current.height * height,
    };
  });

  function createDrag(target: { x: DragTarget; y: DragTarget }): PanGesture {
    return Gesture.Pan()
      .withTestId(`crop-${target.x}-${target.y}`)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        region.set(dragRegion(region.get(), target, { x: changeX / width, y: changeY / height })),
      );
  }

  function growRegion(step: number): void {
    const grown = dragRegion(region.get(), CORNERS[0], { x: -step, y: -step });
    region.set(dragRegion(grown, CORNERS[3], { x: step, y: step }));
  }

  return (
    <>
      <View className="pointer-events-none absolute inset-0 overflow-hidden rounded-xl">
        <Animated.View style={[styles.frame, frameStyle]}>
          <View style={styles.scrim} />
        </Animated.View>
      </View>
      <Animated.View style={[styles.frame, frameStyle]}>
        <GestureDetector gesture={createDrag({ x: "both", y: "both" })}>
          <View
            accessible
            accessibilityLabel={t("crop.area")}
            role="group"
            accessibilityActions={[
              { name: "grow", label: t("crop.grow") },
              { name: "shrink", label: t("crop.shrink") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              growRegion(
                nativeEvent.actionName === "grow" ? ADJUSTMENT_FRACTION : -ADJUSTMENT_FRACTION,
              )
            }
            className="flex-1 border-2 border-white"
          />
        </GestureDetector>
        {CORNERS.map((corner) => {
          const position: ViewStyle = {
            [corner.x === "min" ? "left" : "right"]: -HANDLE_SIZE / 2,
            [corner.y === "min" ? "top" : "bottom"]: -HANDLE_SIZE / 2,
          };
          return (
            <GestureDetector key={corner.x + corner.y} gesture={createDrag(corner)}>
              <View
                collapsable={false}
                testID={`crop-handle-${corner.x}-${corner.y}`}
                style={[styles.handle, position]}
              >
                <View className="h-5 w-5 rounded-full border-[3px] border-white bg-primary" />
              </View>
            </GestureDetector>
          );
        })}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute" },
  // A border wider than any photo dims everything outside the frame.
  scrim: {
    position: "absolute",
    inset: -SCRIM_WIDTH,
    borderWidth: SCRIM_WIDTH,
    borderColor: "rgba(15, 23, 42, 0.55)",
  },
  handle: {
    position: "absolute",
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
