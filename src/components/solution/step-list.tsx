import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { SolutionStep } from "@/api/types";

import { Text } from "../ui/text";
import { MathText } from "./math-text";

export function StepList({ steps }: { steps: SolutionStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map(({ rule, math }, index) => (
        <View
          key={index}
          role="listitem"
          className={twMerge(
            "flex-row items-start gap-3 py-3",
            index > 0 && "border-t border-border",
          )}
        >
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-primary-tint px-1">
            <Text
              variant="caption"
              color="primary"
              maxFontSizeMultiplier={1.3}
              className="font-bold"
            >
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 items-start gap-1">
            <Text color="muted">{rule}</Text>
            {math !== "" && <MathText math={math} />}
          </View>
        </View>
      ))}
    </View>
  );
}
