import { useEffect, useId } from "react";
import { create } from "zustand";

/**
 * Returns a hook that tells whether its component is the most recently mounted of those that call
 * it. That one belongs to the topmost modal, and is the only one that the user can see.
 */
export function createHostStack(): () => boolean {
  const useHostIds = create<string[]>(() => []);

  return function useIsTopmostHost() {
    const hostId = useId();
    useEffect(() => {
      useHostIds.setState((hostIds) => [...hostIds, hostId], true);
      return () => useHostIds.setState((hostIds) => hostIds.filter((id) => id !== hostId), true);
    }, [hostId]);
    return useHostIds((hostIds) => hostIds.at(-1) === hostId);
  };
}
