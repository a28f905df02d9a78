import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOnline } from "@/stores/connectivity";

interface PromptListProps {
  prompts: string[];
  icon: IconName;
  onSend: (prompt: string) => void;
}

/** Questions that are sent with one tap: examples and related questions. */
export function PromptList({ prompts, icon, onSend }: PromptListProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className={isOnline ? undefined : "opacity-40"}>
      {prompts.map((prompt, index) => (
        <Pressable
          key={prompt}
          role="button"
          aria-label={prompt}
          disabled={!isOnline}
          onPress={() => onSend(prompt)}
          className={twMerge(
            "min-h-12 flex-row items-center gap-3 px-1 py-3 active:opacity-60",
            index > 0 && "border-t border-border",
          )}
        >
          <Icon name={icon} size={20} color="secondary" />
          <Text className="shrink">{prompt}</Text>
        </Pressable>
      ))}
    </View>
  );
}
