import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { useIsTextLarge } from "@/hooks/use-font-scale";

import { Text } from "./text";

interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const isStacked = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      className={twMerge(
        "rounded-xl border border-border bg-surface p-1",
        !isStacked && "flex-row",
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={twMerge(
              "min-h-10 justify-center rounded-lg px-2 active:opacity-70",
              isStacked ? "py-1.5" : "flex-1",
              isSelected && "bg-primary",
            )}
          >
            <Text
              variant="label"
              color={isSelected ? "on-primary" : "muted"}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
