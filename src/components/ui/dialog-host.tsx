import { createContext, use, useEffect, useId, type ReactNode } from "react";
import { create } from "zustand";

/** A dialog that can open at any time, whatever is on the screen. */
export const AppDialogContext = createContext<ReactNode>(null);

const useHostStore = create(() => ({ hostIds: [] as string[] }));

/**
 * Draws the dialog of `AppDialogContext`. The app and each sheet have a host and the newest one
 * draws, because iOS presents a modal over another one only as its child.
 */
export function DialogHost(): ReactNode {
  const hostId = useId();
  const dialog = use(AppDialogContext);
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return isTopmost ? dialog : null;
}
