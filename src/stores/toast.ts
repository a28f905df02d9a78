import { create } from "zustand";

import type { IconName } from "@/components/ui/icon";

export interface Toast {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts. The last one belongs to the topmost modal and draws the toast. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
