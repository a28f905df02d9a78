import type { ReactElement } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

/** A hint or a status over the camera preview. */
export function CameraPill({ text }: { text: string }): ReactElement {
  return (
    <View className="shrink rounded-[18px] bg-background/[0.72] px-3.5 py-2">
      <Text role="status" variant="label" maxFontSizeMultiplier={1.5} className="text-center">
        {text}
      </Text>
    </View>
  );
}
