import { createContext, use, type ReactNode } from "react";

import { createHostStack } from "./host-stack";

/** A dialog that can open at any time, whatever is on the screen. */
export const AppDialogContext = createContext<ReactNode>(null);

const useIsTopmostHost = createHostStack();

/**
 * Draws the dialog of `AppDialogContext`. The app and each sheet have a host and the newest one
 * draws, because iOS presents a modal over another one only as its child.
 */
export function DialogHost(): ReactNode {
  const dialog = use(AppDialogContext);
  return useIsTopmostHost() ? dialog : null;
}
