import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/ui/button";
import { StateView } from "@/components/ui/state-view";
import { useServices } from "@/platform/services";

interface CameraUnavailableProps {
  cause: "denied" | "failed";
  onRetry: () => void;
  onOpenGallery: () => void;
}

/** Says why there is no preview, and offers the gallery instead. */
export function CameraUnavailable({
  cause,
  onRetry,
  onOpenGallery,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation(["lens", "common"]);
  const { links } = useServices();
  const action: ButtonProps =
    cause === "denied"
      ? { label: t("common:actions.openSettings"), onPress: () => void links.openSettings() }
      : { label: t("common:actions.retry"), icon: "refresh", onPress: onRetry };
  return (
    <StateView
      icon="no-photography"
      title={t(`${cause}.title`)}
      message={t(`${cause}.message`)}
      action={action}
      secondaryAction={{ label: t("choosePhoto"), icon: "photo-library", onPress: onOpenGallery }}
    />
  );
}
