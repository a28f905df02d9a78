import { useTranslation } from "react-i18next";

import type { Photo } from "@/platform/photos";
import { useServices } from "@/platform/services";
import { showToast } from "@/stores/toast";

/** Returns a function that opens the gallery. It resolves to null on cancellation or after a toast. */
export function usePickPhoto(): () => Promise<Photo | null> {
  const { t } = useTranslation("lens");
  const { photos } = useServices();
  return () =>
    photos.pickPhoto().catch(() => {
      showToast({ message: t("errors.photo"), icon: "error-outline" });
      return null;
    });
}
