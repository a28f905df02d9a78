import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/constants/theme";
import { hideToast, useToastStore } from "@/stores/toast";

import { createHostStack } from "./host-stack";
import { Icon } from "./icon";
import { SlideIn } from "./slide-in";
import { Text } from "./text";

const useIsTopmostHost = createHostStack();

/** Draws the toast of `showToast`. The app and each modal have one host. */
export function ToastHost(): ReactElement | null {
  const isTopmost = useIsTopmostHost();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (isTopmost ? state.toast : null));

  if (!toast) return null;
  const { message, icon, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={{
        position: "absolute",
        start: 20,
        end: 20,
        bottom: insets.bottom + TAB_BAR_HEIGHT + 16,
      }}
    >
      <SlideIn key={message}>
        <View
          role="alert"
          className="min-h-12 flex-row items-center gap-2 rounded-xl bg-foreground px-4"
        >
          {icon && <Icon name={icon} size={18} color="background" />}
          <Text color="background" className="flex-1 py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              className="-me-2 min-h-11 justify-center px-2 active:opacity-70"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="button" color="background" className="underline">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </SlideIn>
    </KeyboardStickyView>
  );
}
