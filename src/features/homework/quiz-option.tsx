import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { MathText } from "@/components/solution/math-text";
import { Icon } from "@/components/ui/icon";

const STATES = {
  open: { className: "border-border bg-surface", icon: "radio-button-unchecked", color: "muted" },
  right: { className: "border-success bg-success/10", icon: "check-circle", color: "success" },
  wrong: { className: "border-error bg-error/10", icon: "cancel", color: "error" },
  other: { className: "border-border", icon: "radio-button-unchecked", color: "border" },
} as const;

export type OptionState = keyof typeof STATES;

interface QuizOptionProps {
  option: string;
  state: OptionState;
  isChosen: boolean;
  onPress: () => void;
}

export function QuizOption({ option, state, isChosen, onPress }: QuizOptionProps): ReactElement {
  const { t } = useTranslation("homework");
  const { className, icon, color } = STATES[state];
  return (
    <Pressable
      role="radio"
      aria-checked={isChosen}
      aria-label={state === "right" ? `${option}, ${t("quiz.rightAnswer")}` : option}
      disabled={state !== "open"}
      onPress={() => onPress()}
      className={twMerge(
        "min-h-14 flex-row items-center gap-3 rounded-xl border px-4 py-2 active:opacity-70",
        className,
      )}
    >
      <Icon name={icon} color={color} />
      <View className="pointer-events-none flex-1 items-start">
        <MathText math={option} />
      </View>
    </Pressable>
  );
}
