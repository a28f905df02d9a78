import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { twMerge } from "tailwind-merge";

import type { ChoiceProps } from "./segmented-control";
import { Text } from "./text";

/** Underlined tabs within a screen. They share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View className="border-b border-border">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                className={twMerge(
                  "min-h-11 grow items-center justify-center border-b-2 px-3 active:opacity-70",
                  isSelected ? "border-primary" : "border-transparent",
                )}
              >
                <Text variant="label" color={isSelected ? "primary" : "muted"}>
                  {option.label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
