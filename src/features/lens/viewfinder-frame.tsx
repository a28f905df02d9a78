import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

const CORNER_SIZE = 44;
const CORNER_PATH = "M3 41V23A20 20 0 0 1 23 3H41";
const CORNERS = [
  { left: 0, top: 0 },
  { right: 0, top: 0, transform: [{ rotate: "90deg" }] },
  { right: 0, bottom: 0, transform: [{ rotate: "180deg" }] },
  { left: 0, bottom: 0, transform: [{ rotate: "270deg" }] },
];

/** Four corners that show where to put the subject. Their outline keeps them visible on paper. */
export function ViewfinderFrame(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none max-h-96 flex-1" style={{ direction: "ltr" }}>
      {CORNERS.map((style, index) => (
        <View key={index} className="absolute" style={style}>
          <Svg width={CORNER_SIZE} height={CORNER_SIZE} fill="none" strokeLinecap="round">
            <Path d={CORNER_PATH} stroke="black" strokeOpacity={0.25} strokeWidth={5.5} />
            <Path d={CORNER_PATH} stroke="white" strokeWidth={3} />
          </Svg>
        </View>
      ))}
    </View>
  );
}
