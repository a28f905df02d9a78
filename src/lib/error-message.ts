import { t as translate, type TFunction } from "i18next";

import { ApiError } from "@/api/api-error";
import { showToast } from "@/stores/toast";

/** Explains a failed request in the user's words. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t("errors.generic");
  if (error.kind === "unreachable") return t("offline.message");
  if (error.kind === "timeout") return t("errors.timeout");
  const status = error.problem?.status ?? 0;
  if (status === 429) return t("errors.rateLimited");
  return status >= 500 ? t("errors.server") : t("errors.generic");
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error, translate), icon: "error-outline" });
}
