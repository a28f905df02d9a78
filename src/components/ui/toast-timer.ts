import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { hideToast, useToastStore } from "@/stores/toast";

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 6000;

/** Announces each toast once and hides it on time, however often its host changes. */
export function ToastTimer(): null {
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);
  return null;
}
