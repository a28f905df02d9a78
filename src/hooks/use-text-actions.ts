import { useTranslation } from "react-i18next";

import { useServices } from "@/platform/services";
import { showToast } from "@/stores/toast";

interface TextActions {
  shareText: (text: string) => void;
  copyText: (text: string) => void;
}

/** Share and copy, each with its feedback. */
export function useTextActions(): TextActions {
  const { t } = useTranslation();
  const { sharing, clipboard } = useServices();
  const reportFailure = (): void =>
    showToast({ message: t("errors.generic"), icon: "error-outline" });

  return {
    shareText(text) {
      sharing.shareText(text).catch(reportFailure);
    },
    copyText(text) {
      clipboard
        .copyText(text)
        .then(() => showToast({ message: t("copied"), icon: "check" }), reportFailure);
    },
  };
}
