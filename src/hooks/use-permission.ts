import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import type { PermissionName, PermissionStatus } from "@/platform/permissions";
import { useServices } from "@/platform/services";

interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
}

/** Tracks a permission, and checks it again when the user returns from the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      const current = await permissions.getStatus(name);
      // Android allows a second prompt after a refusal. Staying denied prevents a prompt loop.
      setStatus((previous) =>
        previous === "denied" && current === "undetermined" ? previous : current,
      );
    }
    void refreshStatus();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshStatus();
    });
    return () => subscription.remove();
  }, [name, permissions]);

  const request = useCallback(async () => {
    const result = await permissions.request(name);
    setStatus(result);
    return result;
  }, [name, permissions]);

  return { status, request };
}
