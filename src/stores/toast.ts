import { create } from "zustand";

import type { IconName } from "@/components/ui/icon";

interface Toast {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
