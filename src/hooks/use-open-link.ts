import { useTranslation } from "react-i18next";

import { isWebUrl } from "@/lib/urls";
import { useServices } from "@/platform/services";
import { showToast } from "@/stores/toast";

/** Returns a function that opens an http or https URL, and refuses every other scheme. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();
  const reportFailure = (): void => showToast({ message: t("errors.link"), icon: "error-outline" });

  return (url) => {
    if (isWebUrl(url)) links.openUrl(url).catch(reportFailure);
    else reportFailure();
  };
}
