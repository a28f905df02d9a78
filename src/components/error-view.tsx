import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isUnreachable } from "@/api/api-error";
import { getErrorMessage } from "@/lib/error-message";

import { StateView } from "./ui/state-view";

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
  inline?: boolean;
}

/** The retry notice for a failed request. */
export function ErrorView({ error, onRetry, inline }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isUnreachable(error);
  return (
    <StateView
      inline={inline}
      icon={isOffline ? "cloud-off" : "error-outline"}
      title={isOffline ? t("offline.title") : t("errors.title")}
      message={getErrorMessage(error, t)}
      action={{ label: t("actions.retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
