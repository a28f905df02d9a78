import type { ReactElement } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Text } from "../ui/text";
import { layOutMath, type MathRun } from "./math-layout";

const SIZE_CLASSES = {
  medium: { line: "text-xl font-normal", small: "text-base", exponent: "text-xs" },
  large: { line: "text-2xl", small: "text-xl", exponent: "text-sm" },
  answer: {
    line: "text-3xl font-bold",
    small: "text-2xl font-bold",
    exponent: "text-base font-bold",
  },
};

/** Maths runs from left to right in every interface language. */
const LEFT_TO_RIGHT = { direction: "ltr" } as const;

type Size = keyof typeof SIZE_CLASSES;

function Run({ run, size }: { run: MathRun; size: Size }): ReactElement {
  const classes = SIZE_CLASSES[size];
  if (run.kind === "fraction") {
    return (
      <View className="mx-0.5 max-w-full">
        <Text className={twMerge(classes.small, "px-0.5 text-center")}>{run.numerator}</Text>
        <View className="h-px bg-foreground" />
        <Text className={twMerge(classes.small, "px-0.5 text-center")}>{run.denominator}</Text>
      </View>
    );
  }
  const className = run.kind === "exponent" ? twMerge(classes.exponent, "pb-2.5") : classes.line;
  return <Text className={twMerge(className, "max-w-full")}>{run.text}</Text>;
}

function MathLine({ line, size }: { line: string; size: Size }): ReactElement {
  const runs = layOutMath(line);
  if (!runs) {
    return (
      <Text selectable className={twMerge(SIZE_CLASSES[size].line, "max-w-full")}>
        {line}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={line}
      className="max-w-full flex-row flex-wrap items-center"
      style={LEFT_TO_RIGHT}
    >
      {runs.map((run, index) => (
        <Run key={index} run={run} size={size} />
      ))}
    </View>
  );
}

/** Typesets the solver's notation with stacked fractions, one line per equation. */
export function MathText({ math, size = "medium" }: { math: string; size?: Size }): ReactElement {
  return (
    <View className="max-w-full items-start gap-1">
      {math.split("\n").map((line, index) => (
        <MathLine key={index} line={line} size={size} />
      ))}
    </View>
  );
}
