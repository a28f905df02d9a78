import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

const CORNER_CLASSES = [
  "start-0 top-0 rounded-ss-[20px] border-s-[3px] border-t-[3px]",
  "end-0 top-0 rounded-se-[20px] border-e-[3px] border-t-[3px]",
  "bottom-0 start-0 rounded-es-[20px] border-b-[3px] border-s-[3px]",
  "bottom-0 end-0 rounded-ee-[20px] border-b-[3px] border-e-[3px]",
];

/** Four corners that show where to put the subject. */
export function ViewfinderFrame(): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none max-h-96 flex-1">
      {CORNER_CLASSES.map((className) => (
        <View key={className} className={twMerge("absolute h-10 w-10 border-white", className)} />
      ))}
    </View>
  );
}
