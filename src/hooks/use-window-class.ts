import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Whether the window is small for its text: a small phone, or any phone at a large font scale. */
export function useWindowClass(): { isNarrow: boolean; isShort: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
