import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isUnreachable } from "@/api/api-error";
import { getErrorMessage } from "@/lib/error-message";
import { selectIsOnline, useConnectivityStore } from "@/stores/connectivity";

import { StateView, type StateViewProps } from "./ui/state-view";

interface SearchFailureProps extends Pick<StateViewProps, "inline" | "secondaryAction"> {
  error: unknown;
  onRetry: () => void;
}

/** A failed search with a photo, a problem or a clip. An offline one repeats on reconnection. */
export function SearchFailure({ error, onRetry, ...props }: SearchFailureProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isUnreachable(error);
  const retrySearch = useEffectEvent(() => onRetry());

  useEffect(() => {
    if (!isOffline) return;
    return useConnectivityStore.subscribe((state, previous) => {
      if (selectIsOnline(state) && !selectIsOnline(previous)) retrySearch();
    });
  }, [isOffline]);

  return (
    <StateView
      icon={isOffline ? "cloud-off" : "error-outline"}
      title={t(isOffline ? "offline.queued" : "errors.title")}
      message={isOffline ? t("offline.keepOpen") : getErrorMessage(error, t)}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
      {...props}
    />
  );
}
