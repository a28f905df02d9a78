import { useEffect, useId, type ReactElement } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/constants/theme";
import { hideToast, registerToastHost, useToastStore } from "@/stores/toast";

import { Icon } from "./icon";
import { SlideIn } from "./slide-in";
import { Text } from "./text";

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

/** Draws the toast of `showToast`. The app and each modal have one host. */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, icon, action } = toast;
  return (
    <View className="absolute inset-x-5" style={{ bottom: insets.bottom + TAB_BAR_HEIGHT + 16 }}>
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
    </View>
  );
}
