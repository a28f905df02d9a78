import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { ChoiceScrollView } from "./choice-scroll-view";
import type { ChoiceProps } from "./segmented-control";
import { Text } from "./text";

/** Underlined tabs across the screen. They share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View className="border-b border-border bg-background">
      <ChoiceScrollView
        selectedIndex={options.findIndex((option) => option.value === value)}
        choiceCount={options.length}
        contentContainerClassName="grow px-3"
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
                  "min-h-11 grow items-center justify-center border-b-2 px-2 active:opacity-70",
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
      </ChoiceScrollView>
    </View>
  );
}
